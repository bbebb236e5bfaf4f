import { expect, test } from './support/test';

test('clears the unread count once News is read', async ({ preview, page }) => {
  await preview.open('more');
  await page.getByRole('button', { name: /^News, \d+ new$/ }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(
    page.getByRole('button', { name: 'News, Service updates' }),
  ).toBeVisible();
});

test("opens a post's link in the in-app browser", async ({ preview, page }) => {
  await preview.open('news');
  await page.getByRole('link').first().click();
  await expect(
    page.getByRole('heading', { name: 'example.org' }).first(),
  ).toBeVisible();
});

test('expands a help section', async ({ preview, page }) => {
  await preview.open('help');
  await page.getByRole('button', { name: 'Live times' }).click();
  await expect(page.getByText(/marker turns grey/)).toBeInViewport();
});

test('refreshes the timetable from About', async ({ preview, page }) => {
  await preview.open('about');
  await page.getByRole('button', { name: 'Refresh timetable' }).click();
  await expect(page.getByText('The timetable is up to date')).toBeVisible();
});
