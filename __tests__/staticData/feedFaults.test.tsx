import type { Switches } from '../../dev/feed-server/switches';
import { buildTrip } from '../../dev/fixtures/buildRecords';
import {
  getDepartureTime,
  NEW_FEED,
  openStopA,
  readStore,
  resumeAfter,
  STALE_AGE_MS,
} from './staticDataApp';

const overlongTrip = buildTrip({ id: 'T2', calls: ['A 10:00', 'B 241:00'] });

const oversizedBody = JSON.stringify(NEW_FEED.trips).padEnd(100_000_001);

const createTripsResponse = (trips: unknown) => ({
  trips: { rawBody: JSON.stringify(trips) },
});

test.each<[string, Partial<Switches>]>([
  ['one collection returns 500', { routes: { errorStatus: 500 } }],
  ['one collection returns 429', { stops: { errorStatus: 429 } }],
  ['one collection hangs', { routes: { isHanging: true } }],
  ['one collection always returns 304', { stops: { isNotModified: true } }],
  ['a body is truncated', { trips: { isTruncated: true } }],
  ['a captive portal answers', { allResources: { isCaptivePortal: true } }],
  [
    'a collection is not an array',
    createTripsResponse({ error: 'Maintenance' }),
  ],
  ['a collection is empty', createTripsResponse([])],
  [
    'a collection is mostly invalid',
    createTripsResponse([...NEW_FEED.trips, {}, {}, {}]),
  ],
  ['a body exceeds 100 MB', { trips: { rawBody: oversizedBody } }],
  [
    'a trip exceeds 240 hours',
    createTripsResponse([...NEW_FEED.trips, overlongTrip]),
  ],
])(
  'keeps the timetable, its ETags and the user data when %s',
  async (_, switches) => {
    const app = await openStopA();
    const timetableValues = readStore(app, 'timetable');
    const userData = readStore(app, 'userData');
    app.server.setFeed(NEW_FEED);
    app.server.setSwitches(switches);

    await resumeAfter(app, STALE_AGE_MS);
    await app.advanceTime(10_000, 10_000);

    expect(getDepartureTime()).toBe('10:00');
    expect(readStore(app, 'timetable')).toEqual(timetableValues);
    expect(readStore(app, 'userData')).toEqual(userData);
  },
);

test('refreshes a stale timetable when the network returns', async () => {
  const app = await openStopA();
  app.server.setFeed(NEW_FEED);
  await app.updatePhone({ isOnline: false });
  await resumeAfter(app, STALE_AGE_MS);

  await app.updatePhone({ isOnline: true });

  expect(getDepartureTime()).toBe('10:15');
});
