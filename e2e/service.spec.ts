import type { Page } from '@playwright/test';
import { HOUR_MS, MINUTE_MS } from '../src/domain/time/durations';
import { expect, test } from './support/test';

const TRIP_PATH = 'trips/10-0-0900/2027-01-15';
const POLL_MS = 15_000;

function getStopRow(page: Page, name: string) {
  return page.getByRole('button', { name: `${name}, scheduled` });
}

test('a passenger searches for a stop, opens a departure and watches the coach move', async ({
  preview,
  page,
}) => {
  await preview.open('stops');
  await page.getByRole('searchbox').fill('broxden');
  await page.getByRole('button', { name: /^Perth Broxden/ }).click();
  await page.getByRole('button', { name: /Dundee Seagate.*10:35/ }).click();
  await page.getByRole('tab', { name: 'Map' }).click();
  await expect(preview.getMarker('Coach')).toBeVisible();

  preview.server.setTripSwitches('10-0-0900', {
    vehiclePosition: { lat: 56.25, lon: -3.4 },
  });
  await preview.advanceTime(POLL_MS);

  await expect(preview.getMarker('Coach')).toHaveAttribute(
    'data-coordinates',
    '56.25,-3.4',
  );
});

test('a passenger saves a trip with a reminder, and finds it offline after a restart', async ({
  preview,
  page,
}) => {
  preview.server.setTripSwitches('10-0-0900', { delaySeconds: 300 });
  await preview.open(TRIP_PATH);
  await getStopRow(page, 'Perth Broxden').click();
  await page.getByRole('checkbox', { name: 'I get off here' }).click();
  await page.getByRole('radio', { name: '10 minutes before' }).click();
  await expect(page.getByText('Reminder set for 10:15')).toBeVisible();

  await preview.updatePhone({
    isOnline: false,
    notificationPermission: 'granted',
  });
  await preview.open('favorites');

  await expect(
    page.getByRole('button', {
      name: 'Your stop Perth Broxden, 10:25, estimate',
    }),
  ).toBeVisible();
  await expect(page.getByText('Reminder set for 10:10')).toBeVisible();
});

test('a passenger shares a trip', async ({ preview, page }) => {
  await preview.open(`${TRIP_PATH}?toSequence=6`);
  await page.getByRole('button', { name: 'Share this trip' }).click();
  expect((await preview.getPhoneCalls())?.sharedTexts).toEqual([
    expect.stringContaining(
      'Coach 10 is due at Perth Broxden at 10:20 London time on Fri 15 Jan',
    ),
  ]);
});

test("a passenger shares a stop's arrival offline, without saving the trip", async ({
  preview,
  page,
}) => {
  await preview.open(TRIP_PATH);
  await preview.updatePhone({ isOnline: false });

  await getStopRow(page, 'Inchture').click();
  await page.getByRole('button', { name: 'Share arrival' }).click();

  expect((await preview.getPhoneCalls())?.sharedTexts).toEqual([
    expect.stringContaining(
      'Inchture at 10:55 London time on Fri 15 Jan (scheduled time)',
    ),
  ]);
});

test.describe('offline on an overnight trip', () => {
  test.use({ now: '2027-01-15T21:00:00Z' });

  test.beforeEach(async ({ preview }) => {
    await preview.open('routes');
    await preview.updatePhone({ isOnline: false });
    await preview.openLink('trips/N5-0-2130/2027-01-15?fromSequence=1');
  });

  test('the list divides the stops at midnight', async ({ page }) => {
    await expect(
      page.getByRole('heading', { name: 'Saturday 16 January' }),
    ).toBeAttached();
  });

  test('a long stop shows its duration and departure', async ({ page }) => {
    await expect(page.getByText('15 min stop · leaves 00:45')).toBeAttached();
  });

  test('the saved trip reopens the next morning at the next stop', async ({
    preview,
    page,
  }) => {
    await page.getByRole('button', { name: 'Save as my trip' }).click();
    await preview.advanceTime(11 * HOUR_MS);

    await preview.restartApp();

    await expect(getStopRow(page, 'Milton Keynes Coachway')).toBeInViewport();
  });
});

test.describe('on a small phone, late in the trip', () => {
  test.use({
    viewport: { width: 320, height: 568 },
    now: '2027-01-15T10:45:00Z',
  });

  test('the list opens at the coach', async ({ preview, page }) => {
    await preview.open(TRIP_PATH);
    await expect(page.getByText('Coach is here')).toBeInViewport();
  });

  test('a poll keeps the scroll position', async ({ preview, page }) => {
    await preview.open(TRIP_PATH);
    const firstRow = getStopRow(page, 'Edinburgh Bus Station');
    await page.getByText('Coach is here').hover();
    await page.mouse.wheel(0, -2000);
    await expect(firstRow).toBeInViewport({ ratio: 1 });

    await preview.advanceTime(15 * MINUTE_MS);

    await expect(firstRow).toBeInViewport({ ratio: 1 });
  });
});
