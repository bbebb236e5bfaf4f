import countBy from 'lodash/countBy';
import range from 'lodash/range';
import { buildFeed } from '../fixtures/buildFeed';
import { T1 } from '../fixtures/sampleTrips';
import { startTestServer } from './testServer';

const feed = buildFeed({
  trips: range(200).map(index => ({ ...T1, id: `T${index}` })),
});

test('mixes all five departure statuses, with most trips on time', async () => {
  const server = await startTestServer({ feed, isSimulated: true });
  const counts = countBy(await server.fetchDepartures('B'), 'status');
  expect(Object.keys(counts).sort()).toEqual([
    'cancelled',
    'early',
    'late',
    'on time',
    'scheduled only',
  ]);
  expect(counts['on time']).toBeGreaterThan(100);
});

test('gives the same outcomes on another server at a later time', async () => {
  const first = await startTestServer({ feed, isSimulated: true });
  const second = await startTestServer({
    feed,
    isSimulated: true,
    now: '2027-01-15T10:45:00Z',
  });
  expect(await second.fetchDepartures('B')).toEqual(
    await first.fetchDepartures('B'),
  );
});

test('gives a live trip and its departure the same expected time', async () => {
  const server = await startTestServer({ feed, isSimulated: true });
  const departures = await server.fetchDepartures('B');
  const departure = departures.find(({ status }) => status === 'late')!;
  const liveTrip = await server.fetchLiveTrip(departure.tripId);
  expect(liveTrip.expected[1]?.expectedDeparture).toBe(departure.expected);
});

test('predicts no trip more than two hours before its start', async () => {
  const server = await startTestServer({
    feed,
    isSimulated: true,
    now: '2027-01-15T07:59:00Z',
  });
  expect(countBy(await server.fetchDepartures('A'), 'expected')).toEqual({
    null: 200,
  });
});

test('lets a switch override every simulated outcome', async () => {
  const server = await startTestServer({ feed, isSimulated: true });
  server.setSwitches({ allTrips: { delaySeconds: 300 } });
  expect(countBy(await server.fetchDepartures('B'), 'expected')).toEqual({
    '2027-01-15T11:05:00.000Z': 200,
  });
});

test('runs every trip exactly on time without isSimulated', async () => {
  const server = await startTestServer({ feed });
  expect(countBy(await server.fetchDepartures('B'), 'expected')).toEqual({
    '2027-01-15T11:00:00.000Z': 200,
  });
});
