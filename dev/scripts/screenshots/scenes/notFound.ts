import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'not-found',
    async arrange({ preview, page }) {
      await preview.open('unknown/path');
      await page.getByText('Page not found').waitFor();
    },
  },
  {
    name: 'not-found-stop',
    async arrange({ preview, page }) {
      await preview.open('stops/UNKNOWN');
      await page.getByText('Stop not found').waitFor();
    },
  },
];
