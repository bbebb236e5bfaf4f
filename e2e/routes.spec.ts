import { expect, test } from './support/test';

test('goes from the route list through the direction sheet to the map', async ({
  preview,
  page,
}) => {
  await preview.open('routes');

  await page.getByRole('button', { name: /^Route 10,/ }).click();
  await page.getByRole('button', { name: /^To Edinburgh/ }).click();
  await page.getByRole('tab', { name: 'Map' }).click();

  await expect(
    page.getByRole('heading', { name: 'To Edinburgh' }),
  ).toBeVisible();
  await expect(preview.getMarker('Dundee Seagate')).toBeInViewport();
});

test("opens a trip from a route's timetable", async ({ preview, page }) => {
  await preview.open('routes/10-v3/0');

  await page.getByRole('button', { name: 'Timetable' }).click();
  await page.getByRole('button', { name: 'Ferrytoll, leaves 10:36' }).click();

  await expect(page.getByText(/Starts 10:00/)).toBeVisible();
});
