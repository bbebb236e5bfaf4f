import { screen, within } from '@testing-library/react-native';
import {
  getMapCamera,
  getMarker,
  getMarkerElement,
  listLines,
  listMarkers,
} from '../../dev/testing/mapQueries';
import type { RenderedApp } from '../../dev/testing/renderApp';
import { trackRenders } from '../../dev/testing/trackRenders';
import { getButton } from '../../dev/testing/screenQueries';
import { MINUTE_MS } from '../../src/domain/time/durations';
import { openService, POLL_MS, showMap } from './serviceScreen';

const GREY = '#9CA3AF';
const MOVE_MS = 1000;

async function openMap(options?: Parameters<typeof openService>[0]) {
  const app = await openService(options);
  await showMap(app);
  return app;
}

async function moveVehicle(app: RenderedApp, lat: number) {
  app.server.setTripSwitches('T1', { vehiclePosition: { lat, lon: -1 } });
  await app.advanceTime(POLL_MS + MOVE_MS);
}

function getVehicleFill() {
  return getMarkerElement('Coach').findAllByProps({ testID: 'vehicle-body' })[0]
    ?.props.fill;
}

test('acceptance 7: the marker moves to a new position with the next 15 s poll', async () => {
  const app = await openMap();
  await app.advanceTime(MOVE_MS);
  app.server.setTripSwitches('T1', {
    vehiclePosition: { lat: 52.08, lon: -1 },
  });

  await app.advanceTime(POLL_MS);

  expect(getMarker('Coach').coordinates).toEqual({ lat: 52.08, lon: -1 });
});

test('acceptance 8: a position that is 6 minutes old is grey and labelled "last seen"', async () => {
  await openMap({ switches: { vehicleAgeSeconds: 360 } });
  expect(getVehicleFill()).toBe('#6B7280');
  expect(
    within(getMarkerElement('Coach')).getByText('last seen 10:24'),
  ).toBeOnTheScreen();
});

test('shows a current position without "last seen"', async () => {
  await openMap();
  expect(screen.queryByText(/last seen/)).toBeNull();
});

test('moves the marker through intermediate positions', async () => {
  const app = await openMap({
    switches: { vehiclePosition: { lat: 52.02, lon: -1 } },
  });
  app.server.setTripSwitches('T1', {
    vehiclePosition: { lat: 52.08, lon: -1 },
  });
  await app.advanceTime(POLL_MS + 450);
  expect(getMarker('Coach').coordinates.lat).toBeCloseTo(52.05, 2);
});

test('shows the stops and the coach', async () => {
  await openMap();
  expect(listMarkers().map(marker => marker.label)).toEqual([
    'A',
    'B',
    'C',
    'Coach heading',
    'Coach',
  ]);
});

test('draws the line in grey up to the coach', async () => {
  await openMap({ switches: { vehiclePosition: { lat: 52.15, lon: -1 } } });
  const greyLatitudes = listLines()
    .filter(line => line.color === GREY)
    .map(line => line.points.map(({ lat }) => Number(lat.toFixed(2))));
  expect(greyLatitudes).toEqual([
    [52, 52.1],
    [52.1, 52.15],
  ]);
});

test('draws the line in grey up to a stop at which the coach stands', async () => {
  await openMap({ switches: { vehiclePosition: { lat: 52.1, lon: -1 } } });
  const greyLine = listLines().find(line => line.color === GREY);
  expect(greyLine?.points.at(-1)?.lat).toBe(52.1);
});

test('turns the arrow to the heading', async () => {
  await openMap({
    switches: { vehiclePosition: { lat: 52.05, lon: -1, heading: 135 } },
  });
  expect(getMarker('Coach heading').rotation).toBe(135);
});

test('redraws neither the route line nor the stops when the vehicle moves', async () => {
  const app = await openMap();
  const trackers = [trackRenders('RouteLine'), trackRenders('RouteStopMarker')];
  await moveVehicle(app, 52.08);
  expect(trackers.map(tracker => tracker.countRendered())).toEqual([0, 0]);
});

test('keeps the camera when the vehicle moves', async () => {
  const app = await openMap();
  const camera = getMapCamera();
  await moveVehicle(app, 52.15);
  expect(getMapCamera()).toBe(camera);
});

test('"Find the coach" centers the camera on it', async () => {
  const app = await openMap({
    switches: { vehiclePosition: { lat: 52.02, lon: -1 } },
  });
  await app.press(getButton('Find the coach'));
  const { south, north } = getMapCamera();
  expect((south + north) / 2).toBeCloseTo(52.02);
});

test('a stop marker opens the sheet of its stop', async () => {
  const app = await openMap();
  await app.press(getMarkerElement('B'));
  expect(screen.getByRole('heading', { name: 'B' })).toBeOnTheScreen();
});

describe('on resuming 6 minutes after the last response, while the request hangs', () => {
  async function resumeWithHangingRequest() {
    const app = await openMap({ now: '2027-01-15T10:40:00Z' });
    await app.updatePhone({ isForeground: false });
    app.server.setSwitches({ liveTrip: { isHanging: true } });
    await app.skipTime(6 * MINUTE_MS);
    await app.updatePhone({ isForeground: true });
    return app;
  }

  test('shows "last seen" at once', async () => {
    await resumeWithHangingRequest();
    expect(screen.getByText('last seen 10:40')).toBeOnTheScreen();
  });

  test('shows the error after 10 s', async () => {
    const app = await resumeWithHangingRequest();
    await app.advanceTime(10_000);
    expect(screen.getByText("Couldn't load live times")).toBeOnTheScreen();
  });
});
