import { createFakeStorage } from '../../dev/fakes/fakeStorage';
import { parseFridayTime } from '../../dev/fixtures/buildLiveData';
import type { TripObservation } from '../domain/live/lastKnown';
import {
  createLastKnownStore,
  lastKnownTripsDefinition,
} from './lastKnownStore';
import { createPersistentValue } from './persistentValue';

const KEY = '2027-01-15/T1';
const NOW = parseFridayTime('11:00');
const STORED_VERSION_1 =
  '{"version":1,"data":{"2027-01-15/T1":{"isCancelled":false,"delay":{"delayMs":300000,"observedAt":1800009000000},"reachedStopCount":1,"observedAt":1800009000000,"expiresAt":1800068400000}}}';

function openStore(storage = createFakeStorage()) {
  return createLastKnownStore(
    createPersistentValue(storage.stores, lastKnownTripsDefinition),
  );
}

function buildObservation(time: string, options: Partial<TripObservation>) {
  return {
    tripInstanceKey: KEY,
    isCancelled: false,
    delayMs: null,
    reachedStopCount: null,
    observedAt: parseFridayTime(time),
    expiresAt: parseFridayTime('23:00'),
    ...options,
  };
}

test('opens format version 1', () => {
  const storage = createFakeStorage();
  storage.stores.cache.set('lastKnownTrips', STORED_VERSION_1);

  expect(openStore(storage).getValue()[KEY]?.delay).toEqual({
    delayMs: 300_000,
    observedAt: parseFridayTime('10:30'),
  });
});

test.each(['{"version":1,"data":{"a":{"delay":5}}}', '{"version":1,"data":7}'])(
  'starts empty from the corrupt value %s',
  text => {
    const storage = createFakeStorage();
    storage.stores.cache.set('lastKnownTrips', text);

    expect(openStore(storage).getValue()).toEqual({});
  },
);

test.each([
  [310_000, 1],
  [360_000, 2],
])(
  'a delay of 300000 ms and then %i ms makes %i writes',
  (delayMs, writeCount) => {
    const storage = createFakeStorage();
    const store = openStore(storage);
    store.recordObservations(
      [buildObservation('10:30', { delayMs: 300_000 })],
      NOW,
    );

    store.recordObservations([buildObservation('10:31', { delayMs })], NOW);

    expect(storage.writes).toHaveLength(writeCount);
  },
);

test('keeps the time of an unwritten observation in memory', () => {
  const store = openStore();
  store.recordObservations([buildObservation('10:30', { delayMs: 0 })], NOW);

  store.recordObservations([buildObservation('10:31', { delayMs: 0 })], NOW);

  expect(store.getValue()[KEY]?.delay?.observedAt).toBe(
    parseFridayTime('10:31'),
  );
});

test.each([
  ['10:29', true],
  ['10:31', false],
])(
  'after a contradiction at %s a 10:30 cancellation stands: %s',
  (time, isCancelled) => {
    const store = openStore();
    store.recordObservations(
      [buildObservation('10:30', { isCancelled: true })],
      NOW,
    );

    store.recordObservations([buildObservation(time, {})], NOW);

    expect(store.getValue()[KEY]?.isCancelled).toBe(isCancelled);
  },
);

test('keeps the delay when a newer response has no prediction', () => {
  const store = openStore();
  store.recordObservations(
    [buildObservation('10:30', { delayMs: 300_000 })],
    NOW,
  );

  store.recordObservations([buildObservation('10:31', {})], NOW);

  expect(store.getValue()[KEY]?.delay?.delayMs).toBe(300_000);
});

test('stores nothing for an untracked trip', () => {
  const store = openStore();

  store.recordObservations([buildObservation('10:30', {})], NOW);

  expect(store.getValue()).toEqual({});
});

test('removes an expired trip from storage', () => {
  const storage = createFakeStorage();
  const store = openStore(storage);
  store.recordObservations([buildObservation('10:30', { delayMs: 0 })], NOW);

  store.recordObservations([], parseFridayTime('23:01'));

  expect(openStore(storage).getValue()).toEqual({});
});

test('keeps a cancellation in memory when the write fails', () => {
  const storage = createFakeStorage();
  const store = openStore(storage);
  storage.failWritesAfter(0);

  store.recordObservations(
    [buildObservation('10:30', { isCancelled: true })],
    NOW,
  );

  expect(store.getValue()[KEY]?.isCancelled).toBe(true);
});
