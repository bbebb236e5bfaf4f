import { buildFeed } from '../fixtures/buildFeed';
import { buildTrip } from '../fixtures/buildRecords';
import { L1 } from '../fixtures/sampleTrips';
import { startTestServer } from './testServer';

test('lists a departure in the shape of the feed', async () => {
  const server = await startTestServer();
  expect(await server.fetchDepartures('B')).toEqual([
    {
      tripId: 'T1',
      stopId: 'B',
      routeCode: 'R1',
      destination: 'C',
      scheduled: '2027-01-15T11:00:00.000Z',
      expected: '2027-01-15T11:00:00.000Z',
      status: 'on time',
    },
  ]);
});

test.each([
  [{ delaySeconds: 120 }, 'on time'],
  [{ delaySeconds: 121 }, 'late'],
  [{ delaySeconds: -60 }, 'on time'],
  [{ delaySeconds: -61 }, 'early'],
  [{ isCancelled: true }, 'cancelled'],
  [{ isUntracked: true }, 'scheduled only'],
])('reports %j as %s', async (switches, status) => {
  const server = await startTestServer();
  server.setTripSwitches('T1', switches);
  expect(await server.fetchDepartures('B')).toMatchObject([{ status }]);
});

test('omits the last stop of a trip', async () => {
  const server = await startTestServer();
  expect(await server.fetchDepartures('C')).toEqual([]);
});

test('omits a departure that is four hours ahead', async () => {
  const server = await startTestServer({ now: '2027-01-15T07:00:00Z' });
  expect(await server.fetchDepartures('B')).toEqual([]);
});

test.each([
  ['14:31', 1],
  ['14:33', 0],
])(
  'at %s lists a departure expected at 14:30 %i times',
  async (time, count) => {
    const server = await startTestServer({ now: `2027-01-15T${time}:00Z` });
    server.setTripSwitches('T1', { delaySeconds: 3.5 * 3600 });
    expect(await server.fetchDepartures('B')).toHaveLength(count);
  },
);

test('keeps an early departure until its scheduled time', async () => {
  const server = await startTestServer({ now: '2027-01-15T11:00:00Z' });
  server.setTripSwitches('T1', { delaySeconds: -600 });
  expect(await server.fetchDepartures('B')).toMatchObject([
    { status: 'early' },
  ]);
});

test('lists both calls of a loop', async () => {
  const server = await startTestServer({
    feed: buildFeed({ trips: [L1] }),
    now: '2027-01-15T10:00:00Z',
  });
  expect(await server.fetchDepartures('B')).toMatchObject([
    { scheduled: '2027-01-15T10:20:00.000Z' },
    { scheduled: '2027-01-15T11:00:00.000Z' },
  ]);
});

test('lists a departure at 79:10 three days after its service date', async () => {
  const trip = buildTrip({
    daysOfWeek: [5],
    calls: ['A 20:00', 'B 79:10', 'C 80:00'],
  });
  const server = await startTestServer({
    feed: buildFeed({ trips: [trip] }),
    now: '2027-01-18T07:00:00Z',
  });
  expect(await server.fetchDepartures('B')).toMatchObject([
    { scheduled: '2027-01-18T07:10:00.000Z' },
  ]);
});

test('follows the clock change of the time zone', async () => {
  const server = await startTestServer({ now: '2027-03-28T09:00:00Z' });
  expect(await server.fetchDepartures('B')).toMatchObject([
    { scheduled: '2027-03-28T10:00:00.000Z' },
  ]);
});

test('answers 404 for an unknown stop', async () => {
  const server = await startTestServer();
  expect((await server.fetchPath('/stops/X/departures')).status).toBe(404);
});
