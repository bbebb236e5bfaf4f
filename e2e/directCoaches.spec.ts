import { expect, test } from './support/test';

test('finds a direct coach offline and opens it with both stops marked', async ({
  preview,
  page,
}) => {
  await preview.open('routes');
  await preview.updatePhone({ isOnline: false });

  await page.getByRole('button', { name: /^Find a direct coach/ }).click();
  await page.getByRole('button', { name: 'From, Choose a stop' }).click();
  await page.getByRole('searchbox').fill('ferrytoll');
  await page.getByRole('button', { name: /^Ferrytoll/ }).click();
  await page.getByRole('heading', { name: 'Travel to' }).waitFor();
  await page.getByRole('searchbox').fill('broxden');
  await page.getByRole('button', { name: /^Perth Broxden/ }).click();
  await page.getByRole('button', { name: /^Route 10, leaves 10:36/ }).click();

  await expect(
    page.getByRole('button', { name: /^Ferrytoll.*From here/i }),
  ).toBeVisible();
  await expect(
    page.getByRole('button', { name: /^Perth Broxden.*To here/i }),
  ).toBeVisible();
});

test('steps the results a week forward', async ({ preview, page }) => {
  await preview.open('direct-coaches?fromStopId=EDB&toStopId=PER');

  await page.getByRole('button', { name: 'Next week' }).click();

  await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName(
    'Friday 22 January',
  );
});
