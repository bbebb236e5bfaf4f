import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import size from 'lodash/size';
import { boolean, number, object } from 'yup';
import {
  hasSignificantChange,
  mergeObservations,
  type LastKnownTrips,
  type TripObservation,
} from '../domain/live/lastKnown';
import type { Instant } from '../domain/time/calendar';
import type {
  PersistentValue,
  PersistentValueDefinition,
} from './persistentValue';

const lastKnownTripSchema = object({
  isCancelled: boolean().required(),
  delay: object({
    delayMs: number().required(),
    observedAt: number().required(),
  })
    .nullable()
    .defined(),
  reachedStopCount: number().required(),
  observedAt: number().required(),
  expiresAt: number().required(),
}).strict();

export const lastKnownTripsDefinition: PersistentValueDefinition<LastKnownTrips> =
  {
    storeName: 'cache',
    key: 'lastKnownTrips',
    version: 1,
    initialValue: {},
    parse: data =>
      mapValues(object().strict().required().validateSync(data), trip =>
        lastKnownTripSchema.required().validateSync(trip),
      ),
  };

/** All functions work unbound. */
export interface LastKnownStore {
  getValue(): LastKnownTrips;
  subscribe(listener: () => void): () => void;
  recordObservations(observations: TripObservation[], now: Instant): void;
  /** Writes the observation times, which `recordObservations` alone keeps in memory. */
  flush(): void;
}

/**
 * Keeps the time of the latest observation in memory, and writes `storedTrips`
 * only when a cancellation, a minute of delay or a reached stop changes.
 */
export function createLastKnownStore(
  storedTrips: PersistentValue<LastKnownTrips>,
): LastKnownStore {
  const listeners = new Set<() => void>();
  let trips = storedTrips.getValue();
  return {
    getValue: () => trips,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    recordObservations(observations, now) {
      const merged = mergeObservations(trips, observations, now);
      if (isEqual(merged, trips)) {
        return;
      }
      trips = merged;
      const stored = storedTrips.getValue();
      const needsWrite =
        size(stored) !== size(merged) ||
        observations.some(({ tripInstanceKey: key }) =>
          hasSignificantChange(stored[key], merged[key]),
        );
      if (needsWrite) {
        storedTrips.setValue(trips);
      }
      listeners.forEach(listener => listener());
    },
    flush() {
      storedTrips.setValue(trips);
    },
  };
}
