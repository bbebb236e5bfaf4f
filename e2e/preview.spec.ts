import type { Locator, Page } from '@playwright/test';
import { buildFeed } from '../dev/fixtures/buildFeed';
import { buildTrip } from '../dev/fixtures/buildRecords';
import type { PreviewPage } from './support/PreviewPage';
import { expect, test } from './support/test';

const STOP_PATH = 'stops/KIN';
const STOP_TITLE = { name: 'Kinross Park & Ride' };
const OFFLINE_TEXT = 'Offline – scheduled times';

async function measureScaleAt200Percent(preview: PreviewPage, text: Locator) {
  const getFontSize = () =>
    text.evaluate(element => parseFloat(getComputedStyle(element).fontSize));
  const unscaledSize = await getFontSize();
  await preview.updatePhone({ fontScale: 2 });
  return (await getFontSize()) / unscaledSize;
}

test.describe('in a phone-sized window', () => {
  test('shows the app without the panel', async ({ preview, page }) => {
    await preview.open(STOP_PATH);

    await expect(page.getByRole('heading', STOP_TITLE)).toBeVisible();
    await expect(page.getByRole('complementary')).toHaveCount(0);
  });

  test('delivers a deep link to the running app', async ({ preview, page }) => {
    await preview.open('more');

    await preview.openLink(STOP_PATH);

    await expect(page.getByRole('heading', STOP_TITLE)).toBeVisible();
  });

  test('keeps a favorite across a reload', async ({ preview, page }) => {
    await preview.open(STOP_PATH);
    await page.getByRole('button', { name: /to favorites$/ }).click();

    await preview.open('favorites');

    await expect(page.getByText('1 of 30')).toBeVisible();
  });

  test('keeps the timetable across an offline reload', async ({
    preview,
    page,
  }) => {
    await preview.open(STOP_PATH);
    await page.getByRole('heading', STOP_TITLE).waitFor();
    await preview.updatePhone({ isOnline: false });

    await preview.restartApp();

    await expect(page.getByRole('heading', STOP_TITLE)).toBeVisible();
  });

  test('mounts few rows of a covered list', async ({ preview, page }) => {
    await preview.open(STOP_PATH);
    await page.getByRole('heading', STOP_TITLE).waitFor();

    expect(await page.getByLabel(/to favorites$/).count()).toBeLessThan(40);
  });

  test('scales text by the font scale', async ({ preview, page }) => {
    await preview.open('stops');

    const text = page.getByText('Aberdeen', { exact: true });

    expect(await measureScaleAt200Percent(preview, text)).toBe(2);
  });

  test('limits the font scale to maxFontSizeMultiplier', async ({
    preview,
    page,
  }) => {
    await preview.open('stops');

    const tabLabel = page.getByRole('tab').getByText('Routes');
    const scale = await measureScaleAt200Percent(preview, tabLabel);

    expect(scale).toBeGreaterThan(1);
    expect(scale).toBeLessThan(2);
  });

  test('requests nothing from another host for a map', async ({
    preview,
    page,
  }) => {
    const hostNames = new Set<string>();
    page.on('request', request =>
      hostNames.add(new URL(request.url()).hostname),
    );

    await preview.open('map');
    await page.locator('.map-land').waitFor();

    expect([...hostNames]).toEqual(['127.0.0.1']);
  });
});

test.describe('with punctuation in a stop id', () => {
  const stopId = 'a.b#1:[2]~';
  test.use({
    feed: buildFeed({
      stops: [{ id: stopId, name: 'Market Square' }],
      trips: [buildTrip({ calls: [`${stopId} 10:00`, 'B 11:00'] })],
    }),
  });

  test('opens the encoded link path', async ({ preview, page }) => {
    await preview.open(`stops/${encodeURIComponent(stopId)}`);

    await expect(
      page.getByRole('heading', { name: 'Market Square' }),
    ).toBeVisible();
  });
});

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1280, height: 900 }, colorScheme: null });
  const getPhone = (page: Page) => page.getByTitle('Phone').contentFrame();

  test.beforeEach(async ({ preview, page }) => {
    await preview.open(STOP_PATH);
    await getPhone(page).getByRole('heading', STOP_TITLE).waitFor();
  });

  test('takes the phone offline from the panel', async ({ page }) => {
    await page.getByLabel('Offline').check();

    await expect(getPhone(page).getByText(OFFLINE_TEXT)).toBeVisible();
  });

  test('delays trips from the panel', async ({ preview, page }) => {
    await page.getByLabel('Delay').selectOption('25 min late');

    await preview.advanceTime(30_000);

    await expect(
      getPhone(page).getByText('Late · 25 min').first(),
    ).toBeVisible();
  });

  test('selects the trip on screen in the panel', async ({ preview, page }) => {
    await getPhone(page)
      .getByRole('button', { name: /^Route 10 to Dundee/ })
      .first()
      .click();

    await page.getByLabel('Trip').selectOption('The trip on screen');
    await page.getByLabel('Cancelled').selectOption('Yes');

    const fetchState = () =>
      page.request.get(`${preview.server.url}/control/state`);
    await expect
      .poll(async () => (await (await fetchState()).json()).tripSwitches)
      .toEqual({ '10-0-0900': { isCancelled: true } });
  });

  test('switches the theme from the panel', async ({ page }) => {
    await page.getByLabel('Theme').selectOption('Dark');

    await expect(getPhone(page).locator('.map')).toHaveAttribute(
      'data-color-scheme',
      'dark',
    );
  });

  test('mirrors the path of the app in the address bar', async ({ page }) => {
    await getPhone(page).getByRole('button', { name: 'Back' }).click();

    await expect(page).toHaveURL(/\/stops$/);
  });
});
