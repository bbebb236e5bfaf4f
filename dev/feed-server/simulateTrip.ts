import { createHash } from 'node:crypto';
import type { IsoDate } from '../../src/domain/time/calendar';
import { HOUR_MS } from '../../src/domain/time/durations';

/** How one trip runs on one service date. */
export interface TripOutcome {
  isCancelled: boolean;
  isUntracked: boolean;
  /** The delay changes linearly from the first stop to the last. */
  startDelaySeconds: number;
  endDelaySeconds: number;
}

export const ON_TIME_OUTCOME: TripOutcome = {
  isCancelled: false,
  isUntracked: false,
  startDelaySeconds: 0,
  endDelaySeconds: 0,
};

export const MAX_SIMULATED_DELAY_SECONDS = 1200;

/** A vehicle is assigned to a trip, and tracked, this long before the start. */
const TRACKING_LEAD_MS = 2 * HOUR_MS;

/** Of 100 trips: 3 cancelled, 7 untracked, 6 early, 24 late and 60 on time. */
const PERCENTILE_LIMITS = { cancelled: 3, untracked: 10, early: 16, late: 40 };

/** Derives the outcome from a hash of `tripId` and `serviceDate`, so every run agrees. */
export function simulateTrip(
  tripId: string,
  serviceDate: IsoDate,
  timeUntilStartMs: number,
): TripOutcome {
  const hash = createHash('sha256').update(`${tripId} ${serviceDate}`).digest();
  const percentile = hash.readUInt16BE(0) % 100;
  const severity = hash.readUInt8(2) / 255;
  if (percentile < PERCENTILE_LIMITS.cancelled) {
    return { ...ON_TIME_OUTCOME, isCancelled: true };
  }
  if (
    percentile < PERCENTILE_LIMITS.untracked ||
    timeUntilStartMs > TRACKING_LEAD_MS
  ) {
    return { ...ON_TIME_OUTCOME, isUntracked: true };
  }
  if (percentile < PERCENTILE_LIMITS.early) {
    return { ...ON_TIME_OUTCOME, endDelaySeconds: -180 - 120 * severity };
  }
  if (percentile < PERCENTILE_LIMITS.late) {
    // Squared, because short delays are more common than long ones.
    const delaySeconds =
      MAX_SIMULATED_DELAY_SECONDS * (0.25 + 0.75 * severity ** 2);
    return {
      ...ON_TIME_OUTCOME,
      startDelaySeconds: 0.6 * delaySeconds,
      endDelaySeconds: delaySeconds,
    };
  }
  return { ...ON_TIME_OUTCOME, endDelaySeconds: 90 * severity };
}
