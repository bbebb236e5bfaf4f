import { buildFeed } from '../dev/fixtures/buildFeed';
import { T1 } from '../dev/fixtures/sampleTrips';
import { expect, test } from './support/test';

test('shows a delay that the next poll reports', async ({ preview, page }) => {
  await preview.open('stops/KIN');
  preview.server.setTripSwitches('10-0-0900', { delaySeconds: 300 });

  await preview.advanceTime(30_000);

  await expect(
    page.getByRole('button', {
      name: /scheduled 09:55, expected 10:00, 5 minutes late/,
    }),
  ).toBeVisible();
});

test('opens a late arrival at the terminus', async ({ preview, page }) => {
  preview.server.setTripSwitches('10-0-0900', { delaySeconds: 300 });
  await preview.open('stops/DUN');

  await page.getByRole('tab', { name: 'Arrivals' }).click();
  await page
    .getByRole('button', { name: /from Edinburgh.*5 minutes late/ })
    .click();

  await expect(page.getByRole('heading', { name: 'Service' })).toBeVisible();
});

test('passes the stop to the maps app', async ({ preview, page }) => {
  await preview.open('stops/KIN');

  await page.getByRole('button', { name: 'Open in Maps' }).click();

  expect((await preview.getPhoneCalls())?.openedMaps).toMatchObject([
    { label: 'Kinross Park & Ride' },
  ]);
});

test.describe('a stop with one coach a day', () => {
  test.use({ feed: buildFeed({ trips: [T1] }), now: '2027-01-15T10:55:00Z' });

  test('keeps an untracked last coach under "Waiting for an earlier coach?"', async ({
    preview,
    page,
  }) => {
    preview.server.setTripSwitches('T1', { isUntracked: true });
    await preview.open('stops/B');
    await expect(page.getByText('Last coach')).toBeVisible();

    await preview.advanceTime(10 * 60_000);
    await page
      .getByRole('button', { name: 'Waiting for an earlier coach?' })
      .click();

    await expect(
      page.getByRole('button', { name: /to C, scheduled 11:00/ }),
    ).toBeVisible();
  });
});

test('shows the name in the header once the list has scrolled', async ({
  preview,
  page,
}) => {
  await preview.open('stops/KIN');
  await page
    .getByRole('button', { name: /^Direct coaches/ })
    .scrollIntoViewIfNeeded();
  await expect(
    page.getByRole('heading', { name: 'Kinross Park & Ride' }).first(),
  ).toBeInViewport();
});
