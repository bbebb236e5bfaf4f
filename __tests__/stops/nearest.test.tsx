import { screen } from '@testing-library/react-native';
import { createPosition, type PhoneState } from '../../dev/fakes/phoneState';
import { renderApp, type RenderedApp } from '../../dev/testing/renderApp';
import {
  buildServedFeed,
  listRowLabels,
  listRowNames,
  searchStops,
  selectNearest,
} from './stopsScreen';

const feed = buildServedFeed([
  { id: 'Ayr', lat: 52.1 },
  { id: 'Bath', lat: 52.002 },
  { id: 'Crewe', lat: 52.01 },
]);
const HOME = { lat: 52, lon: -1 };
const A_TO_Z = ['Ayr', 'Bath', 'Crewe'];
const NEAREST_TO_HOME = ['Bath', 'Crewe', 'Ayr'];
const LOCATION_OFF_TEXT = 'Location is off, so stops are shown A–Z';

async function openNearest(phone: Partial<PhoneState> = {}) {
  const app = await renderApp({
    feed,
    phone: { position: createPosition(HOME), ...phone },
  });
  await selectNearest(app);
  return app;
}

async function changeInBackground(
  app: RenderedApp,
  change: Partial<PhoneState>,
) {
  await app.updatePhone({ isForeground: false });
  await app.updatePhone({ ...change, isForeground: true });
}

function pressButton(app: RenderedApp, name: string) {
  return app.press(screen.getByRole('button', { name }));
}

describe('with a position', () => {
  test('acceptance 1: Nearest sorts stops by ascending distance and shows each distance', async () => {
    await openNearest();

    expect(listRowNames()).toEqual(NEAREST_TO_HOME);
    expect(screen.getByText('222 m')).toBeVisible();
    expect(screen.getByText('1.1 km')).toBeVisible();
    expect(screen.getByText('11.1 km')).toBeVisible();
  });

  test('A–Z rows show the distance too', async () => {
    const app = await openNearest();

    await app.press(screen.getByRole('tab', { name: 'A–Z' }));

    expect(listRowLabels()[0]).toBe('Ayr, route R1, 11.1 km away');
  });

  test('Nearest is still selected after a restart', async () => {
    const app = await openNearest();

    await app.restartApp();

    expect(listRowNames()).toEqual(NEAREST_TO_HOME);
  });

  test('opens the stop order and the location answer of format version 1', async () => {
    await renderApp({
      feed,
      phone: { locationPermission: 'granted', position: createPosition(HOME) },
      prepare({ phone }) {
        const { cache } = phone.storage.stores;
        cache.set('stopOrder', '{"version":1,"data":"nearest"}');
        cache.set('locationAnswer', '{"version":1,"data":"granted"}');
      },
    });

    expect(listRowNames()).toEqual(NEAREST_TO_HOME);
  });

  test('the order follows the user within 30 seconds', async () => {
    const app = await openNearest();
    await app.updatePhone({ position: createPosition({ lat: 52.1, lon: -1 }) });

    await app.advanceTime(30_000);

    expect(listRowNames()).toEqual(['Ayr', 'Crewe', 'Bath']);
  });

  test('an approximate position is labelled', async () => {
    await openNearest({ position: createPosition(HOME, 3000) });

    expect(screen.getByText('Your location is approximate')).toBeVisible();
    expect(screen.getByText('~11.1 km')).toBeVisible();
  });

  test('no request and no storage write contains the position', async () => {
    const app = await openNearest({
      position: createPosition({ lat: 52.345678, lon: -1.876543 }),
    });

    expect(
      JSON.stringify([app.requests, app.phone.storage.writes]),
    ).not.toMatch(/52\.345|1\.876/);
  });

  test('no position is requested during 10 minutes in the background', async () => {
    const app = await openNearest();
    await app.updatePhone({ isForeground: false });

    await app.advanceTime(600_000);

    expect(app.phone.calls.positionRequestCount).toBe(1);
  });

  test('no position is requested while another tab is open', async () => {
    const app = await openNearest();
    await app.press(screen.getByRole('tab', { name: 'Favorites' }));

    await app.advanceTime(60_000);

    expect(app.phone.calls.positionRequestCount).toBe(1);
  });
});

describe('permission', () => {
  test('nothing is requested before the user chooses Nearest', async () => {
    const app = await renderApp({ feed });

    expect(app.phone.calls).toMatchObject({
      locationPromptCount: 0,
      positionRequestCount: 0,
    });
  });

  test('acceptance 2: with location denied, Nearest shows the banner and the list stays A–Z', async () => {
    await openNearest({ locationPromptAnswer: 'denied' });

    expect(screen.getByText(LOCATION_OFF_TEXT)).toBeVisible();
    expect(
      screen.getByRole('button', { name: 'Enable location' }),
    ).toBeVisible();
    expect(listRowNames()).toEqual(A_TO_Z);
  });

  test('"Enable location" opens the settings of the app', async () => {
    const app = await openNearest({ locationPromptAnswer: 'denied' });

    await pressButton(app, 'Enable location');

    expect(app.phone.calls.openedSettings).toEqual(['app']);
  });

  test('a notice appears when the settings cannot be opened', async () => {
    const app = await openNearest({
      locationPromptAnswer: 'denied',
      canOpenExternalApps: false,
    });

    await pressButton(app, 'Enable location');

    expect(screen.getByText("Couldn't open Settings")).toBeOnTheScreen();
  });

  test('a refusal that the phone reports as undetermined is not prompted again', async () => {
    const app = await openNearest({ locationPromptAnswer: 'denied' });
    await app.updatePhone({ locationPermission: 'undetermined' });
    await app.restartApp();

    await selectNearest(app);

    expect(app.phone.calls.locationPromptCount).toBe(1);
  });

  test('a grant in Settings applies on return to the app', async () => {
    const app = await openNearest({ locationPromptAnswer: 'denied' });

    await changeInBackground(app, { locationPermission: 'granted' });

    expect(listRowNames()).toEqual(NEAREST_TO_HOME);
  });

  test('a revocation in Settings removes the distances on return to the app', async () => {
    const app = await openNearest();

    await changeInBackground(app, { locationPermission: 'denied' });

    expect(listRowLabels()).toEqual([
      'Ayr, route R1',
      'Bath, route R1',
      'Crewe, route R1',
    ]);
  });

  test('an expired one-time grant shows the banner at launch, without a prompt', async () => {
    const app = await openNearest();
    await app.updatePhone({ locationPermission: 'undetermined' });

    await app.restartApp();

    expect(screen.getByText(LOCATION_OFF_TEXT)).toBeVisible();
    expect(app.phone.calls.locationPromptCount).toBe(1);
  });

  test('"Enable location" prompts after an expired one-time grant', async () => {
    const app = await openNearest();
    await changeInBackground(app, { locationPermission: 'undetermined' });

    await pressButton(app, 'Enable location');

    expect(listRowNames()).toEqual(NEAREST_TO_HOME);
  });
});

describe('without a position', () => {
  test('with location services off, "Enable location" opens their settings', async () => {
    const app = await openNearest({ position: { status: 'servicesOff' } });

    await pressButton(app, 'Enable location');

    expect(app.phone.calls.openedSettings).toEqual(['locationServices']);
  });

  test('a pending position shows a skeleton', async () => {
    await openNearest({ position: 'pending' });

    expect(screen.getByText('Finding your location…')).toBeVisible();
    expect(listRowNames()).toEqual([]);
  });

  test('a search does not wait for a pending position', async () => {
    const app = await openNearest({ position: 'pending' });

    await searchStops(app, 'ayr');

    expect(listRowNames()).toEqual(['Ayr']);
  });

  test('a position that never arrives falls back to A–Z', async () => {
    await openNearest({ position: { status: 'unavailable' } });

    expect(
      screen.getByText("Couldn't find your location, so stops are shown A–Z"),
    ).toBeVisible();
    expect(listRowNames()).toEqual(A_TO_Z);
  });

  test('Retry requests the position again', async () => {
    const app = await openNearest({ position: { status: 'unavailable' } });
    await app.updatePhone({ position: createPosition(HOME) });

    await pressButton(app, 'Retry');

    expect(listRowNames()).toEqual(NEAREST_TO_HOME);
  });

  test.each([
    [300, NEAREST_TO_HOME],
    [330, A_TO_Z],
  ])(
    'after %d seconds of failed refreshes the order is %j',
    async (seconds, expectedNames) => {
      const app = await openNearest();
      await app.updatePhone({ position: { status: 'unavailable' } });

      await app.advanceTime(seconds * 1000);

      expect(listRowNames()).toEqual(expectedNames);
    },
  );
});
