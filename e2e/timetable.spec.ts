import type { Locator } from '@playwright/test';
import { PHONE_MODELS } from '../dev/preview/previewSettings';
import { expect, test } from './support/test';

const TIMETABLE_PATH = 'routes/10-v3/0/timetable';

function getVerticalEdges(locator: Locator): Promise<number[]> {
  return locator.evaluate(element => {
    const { top, bottom } = element.getBoundingClientRect();
    return [top, bottom].map(Math.round);
  });
}

test.describe('in the afternoon', () => {
  test.use({ now: '2027-01-15T15:30:00Z' });

  test('opens with the next trip and its label in view', async ({
    preview,
    page,
  }) => {
    await preview.open(TIMETABLE_PATH);

    await expect(
      page.getByRole('button', { name: /^Ferrytoll.*next coach/ }),
    ).toBeInViewport({ ratio: 1 });
    await expect(page.getByText('Next', { exact: true })).toBeInViewport();
  });

  test('opens another day with its first trip and its label in view', async ({
    preview,
    page,
  }) => {
    await preview.open(TIMETABLE_PATH);

    await page.getByRole('tab', { name: /^Monday/ }).click();

    await expect(page.getByText('First', { exact: true })).toBeInViewport();
  });
});

test('keeps the stop column in view while the trips scroll', async ({
  preview,
  page,
}) => {
  await preview.open(TIMETABLE_PATH);

  await page.getByTestId('timetable-trip-columns').hover();
  await page.mouse.wheel(3000, 0);

  await expect(
    page.getByRole('button', {
      name: 'Dundee Seagate, arrives 00:40 on Saturday',
    }),
  ).toBeInViewport();
  await expect(page.getByText('Dundee Seagate')).toBeInViewport();
});

test('steps a week back, offline', async ({ preview, page }) => {
  await preview.open(`${TIMETABLE_PATH}?date=2027-01-24`);
  await preview.updatePhone({ isOnline: false });

  await page.getByRole('button', { name: 'Previous week' }).click();

  await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName(
    'Sunday 17 January',
  );
});

test.describe('on a small phone', () => {
  const { width, height, insets } = PHONE_MODELS.small;
  test.use({ viewport: { width, height }, insets });

  test('a day chip is 48 points wide', async ({ preview, page }) => {
    await preview.open(TIMETABLE_PATH);

    const box = await page.getByRole('tab', { selected: true }).boundingBox();

    expect(box?.width).toBe(48);
  });

  test('the selected day chip is in view', async ({ preview, page }) => {
    await preview.open(`${TIMETABLE_PATH}?date=2027-01-17`);

    await expect(page.getByRole('tab', { name: /^Sunday/ })).toBeInViewport({
      ratio: 1,
    });
  });
});

test.describe('on a small phone with 200% text', () => {
  const { width, height, insets } = PHONE_MODELS.small;
  test.use({ viewport: { width, height }, insets, phone: { fontScale: 2 } });

  test.beforeEach(async ({ preview, page }) => {
    await preview.open(TIMETABLE_PATH);
    await page.getByText('Tap a column to follow it').scrollIntoViewIfNeeded();
  });

  test('aligns the last time with its stop', async ({ page }) => {
    const stopCell = page.getByTestId('timetable-stop-cell').last();
    const timeCell = page.getByRole('button', {
      name: /^Dundee Seagate.*next coach/,
    });

    await expect(async () => {
      expect(await getVerticalEdges(timeCell)).toEqual(
        await getVerticalEdges(stopCell),
      );
    }).toPass();
  });

  test('keeps the header in view at the last row', async ({ page }) => {
    await expect(page.getByText('Next', { exact: true })).toBeInViewport();
  });
});
