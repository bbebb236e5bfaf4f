import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'routes-list',
    arrange: ({ preview }) => preview.open('routes'),
  },
  {
    name: 'routes-direction-sheet',
    async arrange({ preview, page }) {
      await preview.open('routes');
      await page
        .getByRole('button', { name: /^Route / })
        .first()
        .click();
      await page
        .getByRole('button', { name: /next/ })
        .last()
        .click({ trial: true });
    },
  },
  {
    name: 'routes-loading',
    async arrange({ preview }) {
      preview.server.setSwitches({ trips: { isHanging: true } });
      await preview.open('routes');
    },
  },
  {
    name: 'route-stops-list',
    arrange: ({ preview }) => preview.open('routes/10-v3/0'),
  },
  {
    name: 'route-stops-map',
    async arrange({ preview, page }) {
      await preview.open('routes/10-v3/0');
      await page.getByRole('tab', { name: 'Map' }).click();
      await preview.getMarker('Ferrytoll').waitFor();
    },
  },
  {
    name: 'route-stops-loading',
    async arrange({ preview }) {
      preview.server.setSwitches({ trips: { isHanging: true } });
      await preview.open('routes/10-v3/0');
    },
  },
];
