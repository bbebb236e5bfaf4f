import type { PreviewPage } from './PreviewPage';

/** Launches the app and stars each of `stopIds` on its Stop Detail screen. */
export async function starStops(
  preview: PreviewPage,
  stopIds: string[],
): Promise<void> {
  const { page } = preview;
  await preview.open('more');
  for (const stopId of stopIds) {
    await preview.openLink(`stops/${encodeURIComponent(stopId)}`);
    await page.getByRole('button', { name: /^Add .* to favorites$/ }).click();
  }
}
