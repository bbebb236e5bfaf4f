import { expect, test } from './support/test';

test('a search result opens Stop Detail', async ({ preview, page }) => {
  await preview.open('stops');

  await page.getByRole('searchbox').fill('ferry fer');
  await page.getByRole('button', { name: /^Ferrytoll, FER/ }).click();

  await expect(page.getByRole('heading', { name: 'Ferrytoll' })).toBeVisible();
});

test('a search in a scrolled list starts at the top', async ({
  preview,
  page,
}) => {
  await preview.open('stops');
  const firstRow = page.getByRole('button', { name: /^Aberdeen,/ });
  await firstRow.hover();
  await page.mouse.wheel(0, 2000);
  await expect(firstRow).not.toBeInViewport();

  await page.getByRole('searchbox').fill('e');

  await expect(firstRow).toBeInViewport();
});

test('Nearest shows the closest stop again after a restart', async ({
  preview,
  page,
}) => {
  await preview.open('stops');
  const closestRow = page.getByRole('button', {
    name: /^Edinburgh Bus Station,.* m away$/,
  });
  await page.getByRole('tab', { name: 'Nearest' }).click();
  await closestRow.waitFor();
  await preview.updatePhone({ locationPermission: 'granted' });

  await preview.restartApp();

  await expect(closestRow).toBeInViewport();
});
