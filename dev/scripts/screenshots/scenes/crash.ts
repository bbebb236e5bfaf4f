import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'crash',
    async arrange({ preview, page }) {
      await preview.open('stops');
      await page.evaluate(() => {
        Object.assign(window.previewControls?.phone.adapters ?? {}, {
          MapView() {
            throw new Error('Injected render failure');
          },
        });
      });
      await page.getByRole('tab', { name: 'Map' }).click();
      await page.getByText('Something went wrong').waitFor();
    },
  },
];
