import type { Locator, Page } from '@playwright/test';
import times from 'lodash/times';
import { createDemoFeed } from '../dev/fixtures/demo/createDemoFeed';
import { suspendTimeouts } from '../dev/scripts/screenshots/suspendTimeouts';
import { seedFavorites } from './support/seedFavorites';
import { starStops } from './support/starStops';
import { expect, test } from './support/test';

const STEP_COUNT = 12;

/** Presses the center of `element` and moves by `offset` in steps. Returns a function that releases. */
async function startPan(
  page: Page,
  element: Locator,
  offset: { x: number; y: number },
) {
  const box = await element.boundingBox();
  const start = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await sendTouch('touchStart', [start]);
  await page.waitForTimeout(200);
  for (let step = 1; step <= STEP_COUNT; step++) {
    const fraction = step / STEP_COUNT;
    await sendTouch('touchMove', [
      { x: start.x + offset.x * fraction, y: start.y + offset.y * fraction },
    ]);
    await page.waitForTimeout(20);
  }
  return () => sendTouch('touchEnd', []);
}

async function panElement(...parameters: Parameters<typeof startPan>) {
  const releaseTouch = await startPan(...parameters);
  await releaseTouch();
}

const getRows = (page: Page) => page.getByRole('button', { name: /, Route / });

test.use({ hasTouch: true });

test.beforeEach(async ({ preview, page }) => {
  await suspendTimeouts(page);
  await starStops(preview, ['EDB', 'FER', 'PER']);
  await preview.open('favorites');
  await expect(getRows(page)).toHaveCount(3);
});

test('removes a favorite with a swipe, and restores it with Undo', async ({
  page,
}) => {
  await panElement(page, getRows(page).nth(1), { x: -160, y: 0 });
  await expect(getRows(page)).toHaveText([/^Edinburgh/, /^Perth/]);
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(getRows(page)).toHaveText([
    /^Edinburgh/,
    /^Ferrytoll/,
    /^Perth/,
  ]);
});

test('keeps a dragged order after a restart', async ({ preview, page }) => {
  const expectedOrder = [/^Ferrytoll/, /^Perth/, /^Edinburgh/];
  await panElement(page, page.getByTestId('drag-handle').first(), {
    x: 0,
    y: 220,
  });
  await expect(getRows(page)).toHaveText(expectedOrder);
  await preview.restartApp();
  await expect(getRows(page)).toHaveText(expectedOrder);
});

test('keeps a row visible while it is dragged across several screens', async ({
  preview,
  page,
}) => {
  // FlatList never unmounts its first 10 rows.
  const draggedIndex = 10;
  const stops = createDemoFeed(0).stops.slice(0, 30);
  const getRow = index => page.getByLabel(new RegExp(`^${stops[index].name},`));
  await seedFavorites(preview, stops);
  await preview.open('favorites');
  const handle = page.getByTestId('drag-handle').nth(draggedIndex);
  await handle.hover();

  await startPan(page, handle, { x: 0, y: 400 });

  await expect(getRow(29)).toBeInViewport();
  await expect(getRow(draggedIndex)).toBeInViewport();
});

test('shows the Remove action only during a swipe', async ({ page }) => {
  const action = page
    .getByText('Remove', { exact: true })
    .first()
    .locator('..');
  await expect(action).toHaveCSS('opacity', '0');
  await startPan(page, getRows(page).first(), { x: -80, y: 0 });
  await expect(action).toHaveCSS('opacity', '1');
});

test('opens a stop from its row', async ({ page }) => {
  await getRows(page).nth(1).click();
  await expect(page.getByRole('heading', { name: 'Ferrytoll' })).toBeVisible();
});

test('leaves the header usable under the Undo notice', async ({ page }) => {
  await page.getByRole('button', { name: 'Edit' }).click();
  await page.getByRole('button', { name: 'Remove Ferrytoll' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(getRows(page)).toHaveCount(2);
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
});

test('mounts at most two screens of 30 rows', async ({ preview, page }) => {
  await seedFavorites(
    preview,
    times(30, index => ({ id: `S${index}`, name: 'Stop' })),
  );
  await preview.open('favorites');
  const rows = page.getByText('Stop no longer served');
  await expect(rows.nth(12)).toBeAttached();
  await preview.waitForNetworkIdle();
  expect(await rows.count()).toBeLessThanOrEqual(20);
});
