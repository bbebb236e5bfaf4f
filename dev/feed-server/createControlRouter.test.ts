import { startTestServer } from './testServer';

test('reports the time, the zone and the running trips', async () => {
  const server = await startTestServer();
  expect((await server.sendControl('GET', '/state')).body).toMatchObject({
    now: Date.parse('2027-01-15T10:30:00Z'),
    timeZone: 'Europe/London',
    activeTrips: [
      {
        tripId: 'T1',
        serviceDate: '2027-01-15',
        label: 'R1 · 10:00 to C',
        status: 'running',
      },
    ],
  });
});

test.each([
  ['08:59', 0],
  ['09:00', 1],
  ['12:00', 0],
])('at %s reports %i active trips', async (time, count) => {
  const server = await startTestServer({ now: `2027-01-15T${time}:00Z` });
  const { body } = await server.sendControl('GET', '/state');
  expect(body.activeTrips).toHaveLength(count);
});

test('sets a response switch', async () => {
  const server = await startTestServer();
  await server.sendControl('PATCH', '/switches', {
    stops: { errorStatus: 500 },
  });
  expect((await server.fetchPath('/stops')).status).toBe(500);
});

test('merges trip switches', async () => {
  const server = await startTestServer();
  await server.sendControl('PATCH', '/trips/T1', { delaySeconds: 300 });
  const { body } = await server.sendControl('PATCH', '/trips/T1', {
    vehicleAgeSeconds: 360,
  });
  expect(body.tripSwitches).toEqual({
    T1: { delaySeconds: 300, vehicleAgeSeconds: 360 },
  });
});

test('adds a post at the time of the server', async () => {
  const server = await startTestServer();
  await server.sendControl('POST', '/posts', { text: 'Road closed' });
  const response = await fetch(`${server.socialFeedUrl}/posts`);
  expect(await response.json()).toMatchObject([
    { text: 'Road closed', createdAt: '2027-01-15T10:30:00.000Z', url: null },
  ]);
});

test('runs the clock on from the time that was set', async () => {
  let baseNow = 0;
  const server = await startTestServer({ getNow: () => baseNow });
  await server.sendControl('PUT', '/clock', {
    now: '2027-01-15T12:00:00+01:00',
  });
  baseNow += 5000;
  expect((await server.fetchLiveTrip()).fetchedAt).toBe(
    '2027-01-15T11:00:05.000Z',
  );
});

test('resets every switch', async () => {
  const server = await startTestServer();
  server.setSwitches({
    departures: { errorStatus: 500 },
    removedStopIds: ['B'],
  });
  server.setTripSwitches('T1', { isCancelled: true });
  await server.sendControl('POST', '/reset');
  expect(await server.fetchDepartures('B')).toMatchObject([
    { status: 'on time' },
  ]);
});

test.each([
  ['PATCH', '/switches', { stop: {} }, 'Unknown keys: stop'],
  ['PATCH', '/switches', { stops: { isSlow: true } }, 'Unknown keys: isSlow'],
  [
    'PATCH',
    '/switches',
    { stops: { errorStatus: 200 } },
    'stops.errorStatus must be greater than or equal to 400',
  ],
  [
    'PATCH',
    '/switches',
    { removedStopIds: ['X'] },
    'stopId "X" is not in the feed',
  ],
  ['PATCH', '/switches', undefined, 'needs a body'],
  [
    'PATCH',
    '/trips/T1',
    { delaySeconds: '5' },
    'delaySeconds must be a `number`',
  ],
  [
    'PATCH',
    '/trips/T1',
    { vehiclePosition: { lat: 52 } },
    'vehiclePosition.lon is a required field',
  ],
  ['PATCH', '/trips/X', {}, 'tripId "X" is not in the feed'],
  ['POST', '/posts', {}, 'text is a required field'],
  ['PUT', '/clock', { now: 'tomorrow' }, 'now must be'],
  ['PUT', '/clock', { now: '2027-13-01T00:00:00Z' }, 'now must be'],
])('answers 400 to %s %s %j', async (method, path, body, message) => {
  const server = await startTestServer();
  expect(await server.sendControl(method, path, body)).toEqual({
    status: 400,
    body: { error: expect.stringContaining(message) },
  });
});

test('applies no part of an invalid change', async () => {
  const server = await startTestServer();
  await server.sendControl('PATCH', '/switches', {
    stops: { errorStatus: 500 },
    routes: { errorStatus: 0 },
  });
  expect((await server.fetchPath('/stops')).status).toBe(200);
});
