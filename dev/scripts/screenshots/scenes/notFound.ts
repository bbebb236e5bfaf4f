import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'not-found',
    async arrange({ preview, page }) {
      await preview.open('unknown/path');
      await page.getByRole('heading').first().waitFor();
    },
  },
];
