import { screen } from '@testing-library/react-native';
import { buildFeed } from '../../dev/fixtures/buildFeed';
import { buildTrip } from '../../dev/fixtures/buildRecords';
import { T1 } from '../../dev/fixtures/sampleTrips';
import {
  renderApp,
  type RenderAppOptions,
  type RenderedApp,
} from '../../dev/testing/renderApp';
import { storeFavorites } from '../../dev/testing/storeFavorites';
import { HOUR_MS } from '../../src/domain/time/durations';
import { createPersistentValue } from '../../src/persistence/persistentValue';
import { savedTripsDefinition } from '../../src/persistence/savedTripsDefinition';

/** The saved trip, which both feeds contain unchanged. */
const S1 = buildTrip({ id: 'S1', calls: ['B 20:00', 'C 21:00'] });

/** T1 leaves A at 10:00. */
export const OLD_FEED = buildFeed({ trips: [T1, S1] });

/** Only `/trips` differs: T1 leaves A at 10:15. */
export const NEW_FEED = {
  ...OLD_FEED,
  trips: [buildTrip({ calls: ['A 10:15', 'B 11:00', 'C 12:00'] }), S1],
};

/** Over 24 hours, and leaves T1 in the departure window. */
export const STALE_AGE_MS = 24 * HOUR_MS + 1000;

const lastCall = {
  stopId: 'C',
  name: 'C',
  scheduled: Date.parse('2027-02-01T21:00:00Z'),
};

const savedTrip = {
  tripId: 'S1',
  serviceDate: '2027-02-01',
  routeId: 'R1',
  routeCode: 'R1',
  directionLabel: 'To C',
  startsAt: Date.parse('2027-02-01T20:00:00Z'),
  lastCall,
  boarding: null,
  alighting: { ...lastCall, reminder: null },
};

/** Opens stop A at 09:50 with a favorite and a saved trip. No live data hides the cached times. */
export function openStopA(options: Partial<RenderAppOptions> = {}) {
  return renderApp({
    feed: OLD_FEED,
    path: 'stops/A',
    ...options,
    prepare(context) {
      const { stores } = context.phone.storage;
      storeFavorites(context.phone, ['A']);
      createPersistentValue(stores, savedTripsDefinition).setValue([savedTrip]);
      context.server.setSwitches({ departures: { rawBody: '[]' } });
      options.prepare?.(context);
    },
  });
}

export function restartAtStopA(app: RenderedApp) {
  return app.restartApp({ path: 'stops/A' });
}

/** Suspends the app for `durationMs` and returns it to the foreground. */
export async function resumeAfter(app: RenderedApp, durationMs: number) {
  await app.updatePhone({ isForeground: false });
  await app.skipTime(durationMs);
  await app.updatePhone({ isForeground: true });
}

/** Returns lines such as "trips 304" for the static requests since the last call, sorted. */
export function takeStaticRequests({ server }: RenderedApp): string[] {
  return server.requests
    .splice(0)
    .filter(({ path }) => ['/stops', '/routes', '/trips'].includes(path))
    .map(({ resource, status }) => `${resource} ${status}`)
    .sort();
}

export function readStore(app: RenderedApp, name: 'timetable' | 'userData') {
  const store = app.phone.storage.stores[name];
  return Object.fromEntries(
    store.getAllKeys().map(key => [key, store.getString(key)]),
  );
}

/** Returns the time that Stop Detail shows for T1; null when it shows none. */
export function getDepartureTime(): string | null {
  return screen.queryByText(/^10:(00|15)$/)?.props.children ?? null;
}
