import isEqual from 'lodash/isEqual';
import memoize from 'lodash/memoize';
import pickBy from 'lodash/pickBy';
import type { Instant } from '../time/calendar';
import { isObservedLater } from './liveResponse';
import { classifyDelay } from './punctuality';

export interface LastKnownDelay {
  /** Expected minus scheduled time; negative for an early coach. */
  delayMs: number;
  observedAt: Instant;
}

/** What all live responses together last reported about one trip instance. */
export interface LastKnownTrip {
  isCancelled: boolean;
  delay: LastKnownDelay | null;
  /** The number of stops, from the first, at which the coach is known to have arrived. */
  reachedStopCount: number;
  observedAt: Instant;
  expiresAt: Instant;
}

/** Indexed by `getTripInstanceKey`. */
export type LastKnownTrips = Record<string, LastKnownTrip>;

/** What one response reports about one trip instance. Null means not reported. */
export interface TripObservation {
  tripInstanceKey: string;
  isCancelled: boolean;
  delayMs: number | null;
  reachedStopCount: number | null;
  observedAt: Instant;
  expiresAt: Instant;
}

/** Applies each observation that is not older than its trip's record, and removes expired records. */
export function mergeObservations(
  trips: LastKnownTrips,
  observations: TripObservation[],
  now: Instant,
): LastKnownTrips {
  const merged = { ...trips };
  for (const observation of observations) {
    const { tripInstanceKey, delayMs, observedAt } = observation;
    const previous = merged[tripInstanceKey];
    const isIgnored = previous
      ? isObservedLater(previous, observation, now)
      : !hasInformation(observation);
    if (isIgnored) {
      continue;
    }
    merged[tripInstanceKey] = {
      isCancelled: observation.isCancelled,
      delay:
        delayMs === null ? (previous?.delay ?? null) : { delayMs, observedAt },
      reachedStopCount:
        observation.reachedStopCount ?? previous?.reachedStopCount ?? 0,
      observedAt,
      expiresAt: observation.expiresAt,
    };
  }
  return pickBy(merged, trip => trip.expiresAt > now);
}

/** True for a change that requires a write: not one of timestamps or seconds of delay. */
export function hasSignificantChange(
  previous: LastKnownTrip | undefined,
  next: LastKnownTrip | undefined,
): boolean {
  return !isEqual(
    previous && summarizeTrip(previous),
    next && summarizeTrip(next),
  );
}

function summarizeTrip({
  isCancelled,
  delay,
  reachedStopCount,
}: LastKnownTrip) {
  const punctuality = classifyDelay(delay?.delayMs ?? null);
  return { isCancelled, punctuality, reachedStopCount };
}

/** Returns the largest and the smallest delay. Memoized, since every row asks each second. */
export const getDelayExtremesMs = memoize((trips: LastKnownTrips) => {
  const delaysMs = Object.values(trips).map(trip => trip.delay?.delayMs ?? 0);
  return [Math.max(0, ...delaysMs), Math.min(0, ...delaysMs)];
});
getDelayExtremesMs.cache = new WeakMap();

function hasInformation(observation: TripObservation): boolean {
  const { isCancelled, delayMs, reachedStopCount } = observation;
  return isCancelled || delayMs !== null || (reachedStopCount ?? 0) > 0;
}
