import { buildFeed } from '../fixtures/buildFeed';
import { buildTrip } from '../fixtures/buildRecords';
import type { FeedShapePoint } from '../fixtures/feedTypes';
import { L1, N1, T1 } from '../fixtures/sampleTrips';
import { startTestServer } from './testServer';

describe('status and predictions', () => {
  test.each([
    ['09:59:59', 'scheduled'],
    ['10:00:00', 'running'],
    ['12:00:00', 'completed'],
  ])('at %s the status is %s', async (time, status) => {
    const server = await startTestServer({ now: `2027-01-15T${time}Z` });
    expect((await server.fetchLiveTrip()).status).toBe(status);
  });

  test('keeps a late trip running after its scheduled end', async () => {
    const server = await startTestServer({ now: '2027-01-15T12:04:00Z' });
    server.setTripSwitches('T1', { delaySeconds: 300 });
    expect((await server.fetchLiveTrip()).status).toBe('running');
  });

  test('shifts the predictions by a negative delay', async () => {
    const server = await startTestServer();
    server.setTripSwitches('T1', { delaySeconds: -61 });
    expect((await server.fetchLiveTrip()).expected[1]).toEqual({
      stopId: 'B',
      expectedArrival: '2027-01-15T10:58:59.000Z',
      expectedDeparture: '2027-01-15T10:58:59.000Z',
    });
  });

  test('predicts both calls at a repeated stop', async () => {
    const server = await startTestServer({ feed: buildFeed({ trips: [L1] }) });
    const { expected } = await server.fetchLiveTrip('L1');
    expect(expected.map(({ stopId }) => stopId)).toEqual([
      'A',
      'B',
      'C',
      'B',
      'D',
    ]);
  });

  test('sends neither predictions nor a vehicle for a cancelled trip', async () => {
    const server = await startTestServer();
    server.setTripSwitches('T1', { isCancelled: true });
    expect(await server.fetchLiveTrip()).toMatchObject({
      status: 'cancelled',
      vehicle: null,
      expected: [],
    });
  });

  test('prefers the switch of a trip to the switch of all trips', async () => {
    const server = await startTestServer();
    server.setSwitches({ allTrips: { isCancelled: true } });
    server.setTripSwitches('T1', { isCancelled: false });
    expect((await server.fetchLiveTrip()).status).toBe('running');
  });

  test('clears a trip switch that is set to null', async () => {
    const server = await startTestServer();
    server.setTripSwitches('T1', { status: 'completed' });
    server.setTripSwitches('T1', { status: null });
    expect((await server.fetchLiveTrip()).status).toBe('running');
  });

  test('accepts a trip id with punctuation', async () => {
    const id = '[A]#1:2/~ %';
    const server = await startTestServer({
      feed: buildFeed({ trips: [{ ...T1, id }] }),
    });
    expect((await server.fetchLiveTrip(id)).tripId).toBe(id);
  });
});

describe('refusals', () => {
  test('answers 404 for an untracked trip', async () => {
    const server = await startTestServer();
    server.setTripSwitches('T1', { isUntracked: true });
    expect(
      (await server.fetchPath('/trips/T1/live?date=2027-01-15')).status,
    ).toBe(404);
  });

  test.each([
    ['an unknown trip', '/trips/X/live?date=2027-01-15', 404],
    ['a weekday without the trip', '/trips/N1/live?date=2027-01-16', 404],
    ['a date after the validity period', '/trips/N1/live?date=2028-01-07', 404],
    ['an invalid date', '/trips/N1/live?date=2027-02-30', 400],
    ['a missing date', '/trips/N1/live', 400],
  ])('refuses %s', async (_title, path, status) => {
    const server = await startTestServer({ feed: buildFeed({ trips: [N1] }) });
    expect((await server.fetchPath(path)).status).toBe(status);
  });
});

describe('vehicle', () => {
  test('moves in a straight line without a shape', async () => {
    const server = await startTestServer({ now: '2027-01-15T10:30:00Z' });
    expect((await server.fetchLiveTrip()).vehicle).toEqual({
      lat: 52.05,
      lon: -1,
      heading: 0,
      recordedAt: '2027-01-15T10:30:00.000Z',
    });
  });

  test('follows the shape', async () => {
    const shape: FeedShapePoint[] = [
      [52, -1],
      [52, -0.5],
      [52.1, -0.5],
      [52.1, -1],
      [52.2, -1],
    ];
    const feed = buildFeed({
      trips: [T1],
      routes: [{ directions: [{ shape }] }],
    });
    const server = await startTestServer({ feed, now: '2027-01-15T10:30:00Z' });
    expect((await server.fetchLiveTrip()).vehicle).toMatchObject({
      lat: expect.closeTo(52.05, 2),
      lon: -0.5,
    });
  });

  test('follows the return pass of a shape that doubles back', async () => {
    const trip = buildTrip({ calls: ['A 10:00', 'B 10:20', 'A 10:40'] });
    const shape: FeedShapePoint[] = [
      [52, -1],
      [52.1, -1],
      [52, -1],
    ];
    const feed = buildFeed({
      trips: [trip],
      routes: [{ directions: [{ shape }] }],
    });
    const server = await startTestServer({ feed, now: '2027-01-15T10:30:00Z' });
    expect((await server.fetchLiveTrip()).vehicle).toMatchObject({
      heading: 180,
    });
  });

  test('waits at a stop until its departure', async () => {
    const trip = buildTrip({ calls: ['A 10:00', 'B 10:20/10:35', 'C 11:00'] });
    const server = await startTestServer({
      feed: buildFeed({ trips: [trip] }),
      now: '2027-01-15T10:34:00Z',
    });
    expect((await server.fetchLiveTrip()).vehicle).toMatchObject({
      lat: 52.1,
      lon: -1,
    });
  });

  test('stays where it was at an aged recordedAt', async () => {
    const server = await startTestServer({ now: '2027-01-15T10:36:00Z' });
    server.setTripSwitches('T1', { vehicleAgeSeconds: 360 });
    expect((await server.fetchLiveTrip()).vehicle).toMatchObject({
      lat: 52.05,
      recordedAt: '2027-01-15T10:30:00.000Z',
    });
  });

  test('moves to vehiclePosition', async () => {
    const server = await startTestServer();
    server.setTripSwitches('T1', { vehiclePosition: { lat: 53, lon: -2 } });
    expect((await server.fetchLiveTrip()).vehicle).toMatchObject({
      lat: 53,
      lon: -2,
      heading: null,
    });
  });

  test('moves to vehicleProgress', async () => {
    const server = await startTestServer();
    server.setTripSwitches('T1', { vehicleProgress: 1 });
    expect((await server.fetchLiveTrip()).vehicle).toMatchObject({ lat: 52.2 });
  });

  test('starts a scheduled trip when vehicleProgress is above 0', async () => {
    const server = await startTestServer({ now: '2027-01-15T09:50:00Z' });
    server.setTripSwitches('T1', { vehicleProgress: 0.5 });
    expect((await server.fetchLiveTrip()).status).toBe('running');
  });

  test.each([
    ['09:29', null],
    ['09:30', expect.objectContaining({ lat: 52, lon: -1 })],
  ])(
    'waits at the first stop for 30 minutes with isSimulated (%s)',
    async (time, vehicle) => {
      const server = await startTestServer({
        now: `2027-01-15T${time}:00Z`,
        isSimulated: true,
      });
      server.setTripSwitches('T1', { delaySeconds: 0 });
      expect(await server.fetchLiveTrip()).toMatchObject({
        status: 'scheduled',
        vehicle,
      });
    },
  );

  test('is absent from a running trip with isVehicleHidden', async () => {
    const server = await startTestServer();
    server.setTripSwitches('T1', { isVehicleHidden: true });
    expect(await server.fetchLiveTrip()).toMatchObject({
      status: 'running',
      vehicle: null,
    });
  });
});
