import { fireEvent, screen } from '@testing-library/react-native';
import { createPosition, type PhoneState } from '../../dev/fakes/phoneState';
import { buildFeed } from '../../dev/fixtures/buildFeed';
import { buildTrip } from '../../dev/fixtures/buildRecords';
import {
  getMapCamera,
  getMapProps,
  getMarkerElement,
  listMarkers,
  pressMapBackground,
  setMapViewport,
} from '../../dev/testing/mapQueries';
import { renderApp, type RenderedApp } from '../../dev/testing/renderApp';
import { trackRenders } from '../../dev/testing/trackRenders';

const feed = buildFeed({
  stops: [
    { id: 'Ayr', lat: 52, lon: -1 },
    { id: 'Bath', lat: 52.5, lon: -0.5 },
    { id: 'Bristol', lat: 52.51, lon: -0.5 },
    { id: 'Crewe 1', name: 'Crewe', code: 'CR1', lat: 53, lon: 0 },
    { id: 'Crewe 2', name: 'Crewe', code: 'CR2', lat: 53, lon: 0 },
    { id: 'Closed', lat: 58, lon: -1 },
  ],
  trips: [
    buildTrip({
      calls: [
        'Ayr 10:00',
        'Bath 11:00',
        'Bristol 11:10',
        'Crewe 1 12:00',
        'Crewe 2 12:05',
      ],
    }),
  ],
});
const NETWORK_CAMERA = { south: 51.88, west: -1.12, north: 53.12, east: 0.12 };
const USER_POSITION = { lat: 52.01, lon: -1.01 };
const DENIED = { locationPromptAnswer: 'denied' } as const;
const AYR_CARD = /^Ayr, Route R1 to Crewe/;

async function openMap(phone: Partial<PhoneState> = {}) {
  const app = await renderApp({
    feed,
    phone: { position: createPosition(USER_POSITION), ...phone },
  });
  await app.press(screen.getByRole('tab', { name: 'Map' }));
  return app;
}

function showAround(app: RenderedApp, lat: number, lon: number) {
  return app.perform(() =>
    setMapViewport({
      south: lat - 0.3,
      west: lon - 0.3,
      north: lat + 0.3,
      east: lon + 0.3,
    }),
  );
}

function touchMap(app: RenderedApp) {
  return app.perform(() => fireEvent(screen.getByTestId('map'), 'touchStart'));
}

function expectCameraCenter({ lat, lon }: { lat: number; lon: number }) {
  const { south, west, north, east } = getMapCamera();
  expect((south + north) / 2).toBeCloseTo(lat, 6);
  expect((west + east) / 2).toBeCloseTo(lon, 6);
}

const listMarkerLabels = () =>
  listMarkers()
    .map(marker => marker.label)
    .sort();

describe('camera and location', () => {
  test('centers on the user after the prompt', async () => {
    await openMap();

    expectCameraCenter(USER_POSITION);
  });

  test('with location denied, shows the bounds of the served stops', async () => {
    await openMap(DENIED);

    expect(getMapCamera()).toEqual(NETWORK_CAMERA);
  });

  test.each([
    ['granted', true],
    ['denied', false],
  ] as const)(
    'with permission %s, showsUserLocation is %s',
    async (locationPromptAnswer, isShown) => {
      await openMap({ locationPromptAnswer });

      expect(getMapProps().showsUserLocation).toBe(isShown);
    },
  );

  test('turns the position dot off in the background', async () => {
    const app = await openMap();

    await app.updatePhone({ isForeground: false });

    expect(getMapProps().showsUserLocation).toBe(false);
  });

  test('a late first position does not move a map that the user has touched', async () => {
    const app = await openMap({ position: 'pending' });
    await touchMap(app);

    await app.updatePhone({ position: createPosition(USER_POSITION) });

    expect(getMapCamera()).toEqual(NETWORK_CAMERA);
  });

  test('a position refresh does not move the camera', async () => {
    const app = await openMap();
    await app.updatePhone({ position: createPosition({ lat: 53, lon: 0 }) });

    await app.advanceTime(30_000);

    expectCameraCenter(USER_POSITION);
  });

  test('the recentre button returns to the user', async () => {
    const app = await openMap();
    await showAround(app, 53, 0);

    await app.press(screen.getByRole('button', { name: 'Recentre map' }));

    expectCameraCenter(USER_POSITION);
  });

  test('touching the map hides the location banner', async () => {
    const app = await openMap(DENIED);

    await touchMap(app);

    expect(screen.queryByText('Location is off')).toBeNull();
  });

  test('with location denied, the recentre button offers "Enable location"', async () => {
    const app = await openMap(DENIED);
    await touchMap(app);

    await app.press(screen.getByRole('button', { name: 'Recentre map' }));

    expect(
      screen.getByRole('button', { name: 'Enable location' }),
    ).toBeVisible();
  });

  test('a user far from the network can show all stops', async () => {
    const app = await openMap({
      position: createPosition({ lat: 25, lon: 121 }),
    });

    await app.press(screen.getByRole('button', { name: 'Show all' }));

    expect(getMapCamera()).toEqual(NETWORK_CAMERA);
  });

  test('requests no departures until the user presses a pin', async () => {
    const app = await openMap();

    expect(
      app.server.requests.filter(({ resource }) => resource === 'departures'),
    ).toEqual([]);
  });
});

describe('markers', () => {
  test('shows pins for the visible area only', async () => {
    const app = await openMap(DENIED);

    await showAround(app, 52, -1);

    expect(listMarkerLabels()).toEqual(['Ayr']);
  });

  test('a cluster zooms in on its stops', async () => {
    const app = await openMap(DENIED);
    await showAround(app, 52.5, -0.5);

    await app.press(getMarkerElement('2 stops'));

    expect(listMarkerLabels()).toEqual(['Bath', 'Bristol']);
  });

  test('a cluster of stops at one position offers a choice', async () => {
    const app = await openMap(DENIED);
    await showAround(app, 53, 0);
    await app.press(getMarkerElement('2 stops'));

    await app.press(screen.getByRole('button', { name: /^Crewe, CR1/ }));

    expect(
      screen.getByRole('button', { name: /^Crewe, CR1, Route R1.*12:00/ }),
    ).toBeVisible();
  });

  test('a pan does not re-render a pin that stays visible', async () => {
    const app = await openMap(DENIED);
    await showAround(app, 52, -1);
    const pins = trackRenders('StopMarker');

    await showAround(app, 52.05, -1.05);

    expect(pins.countRendered()).toBe(0);
  });
});

describe('stop card', () => {
  async function openCard() {
    const app = await openMap(DENIED);
    await app.press(getMarkerElement('Ayr'));
    return app;
  }

  function layOutCard(app: RenderedApp, height = 140) {
    return app.perform(() =>
      fireEvent(screen.getByTestId('mapPanel'), 'layout', {
        nativeEvent: { layout: { height } },
      }),
    );
  }

  test('shows the name and the live next departure', async () => {
    const app = await openMap(DENIED);
    app.server.setTripSwitches('T1', { delaySeconds: 300 });

    await app.press(getMarkerElement('Ayr'));

    expect(screen.getByRole('button', { name: AYR_CARD })).toHaveTextContent(
      /Ayr.*Crewe.*Late.*10:05/,
    );
  });

  test('shows the distance from the user', async () => {
    const app = await openMap();

    await app.press(getMarkerElement('Ayr'));

    expect(screen.getByText('1.3 km away')).toBeVisible();
  });

  test('opens Stop Detail', async () => {
    const app = await openCard();

    await app.press(screen.getByRole('button', { name: AYR_CARD }));

    expect(screen.getByRole('heading', { name: 'Ayr' })).toBeVisible();
  });

  test('closes on a press on the map', async () => {
    const app = await openCard();

    await app.perform(pressMapBackground);

    expect(screen.queryByRole('button', { name: AYR_CARD })).toBeNull();
  });

  test('centers its stop in the area above it', async () => {
    const app = await openCard();

    await layOutCard(app);

    expectCameraCenter({ lat: 52, lon: -1 });
  });

  test('a poll does not move the camera', async () => {
    const app = await openCard();
    await layOutCard(app);
    await showAround(app, 53, 0);
    app.server.setSwitches({ departures: { errorStatus: 500 } });

    await app.advanceTime(30_000);
    await layOutCard(app, 200);

    expectCameraCenter({ lat: 53, lon: 0 });
  });

  test("pads the map by its height, which keeps the map's logo visible", async () => {
    const app = await openCard();

    await layOutCard(app, 140);

    expect(getMapProps().padding?.bottom).toBe(140);
  });

  test('reads "No scheduled coaches" for a stop without trips', async () => {
    const app = await openMap(DENIED);
    await showAround(app, 58, -1);

    await app.press(getMarkerElement('Closed'));

    expect(screen.getByText('No scheduled coaches')).toBeVisible();
  });

  test('offline, shows the scheduled time with the banner', async () => {
    const app = await openCard();

    await app.updatePhone({ isOnline: false });

    expect(screen.getByText('Offline – scheduled times')).toBeVisible();
    expect(screen.getByText('10:00')).toBeVisible();
  });

  test('after a feed error, shows the scheduled time with Retry', async () => {
    const app = await openMap(DENIED);
    app.server.setSwitches({ departures: { errorStatus: 500 } });

    await app.press(getMarkerElement('Ayr'));

    expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();
    expect(screen.getByText('10:00')).toBeVisible();
  });

  test('closes when a timetable refresh removes its stop', async () => {
    const app = await openCard();
    app.server.setSwitches({ removedStopIds: ['Ayr'] });
    await app.updatePhone({ isForeground: false });
    await app.skipTime(25 * 3_600_000);

    await app.updatePhone({ isForeground: true });

    expect(screen.queryByRole('button', { name: AYR_CARD })).toBeNull();
  });
});
