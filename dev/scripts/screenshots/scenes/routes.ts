import times from 'lodash/times';
import { buildFeed } from '../../../fixtures/buildFeed';
import { buildTrip } from '../../../fixtures/buildRecords';
import type { Scene } from '../scene';
import { suspendTimeouts } from '../suspendTimeouts';

/** Enough routes for the filter field. */
const MANY_ROUTES_FEED = buildFeed({
  trips: times(20, index =>
    buildTrip({
      id: `T${index}`,
      routeId: `R${index}`,
      calls: ['Leeds 10:00', 'York 11:00'],
    }),
  ),
});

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
      await page.getByRole('button', { name: 'Close' }).click({ trial: true });
    },
  },
  {
    name: 'routes-no-match',
    feed: MANY_ROUTES_FEED,
    async arrange({ preview, page }) {
      await preview.open('routes');
      await page.getByRole('searchbox').fill('Paris');
      await page.getByText('No routes found').waitFor();
    },
  },
  {
    name: 'routes-loading',
    async arrange({ preview, page }) {
      await suspendTimeouts(page);
      preview.server.setSwitches({ trips: { isHanging: true } });
      await preview.open('routes');
      await page.getByRole('progressbar', { name: 'Loading routes' }).waitFor();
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
    async arrange({ preview, page }) {
      await suspendTimeouts(page);
      preview.server.setSwitches({ trips: { isHanging: true } });
      await preview.open('routes/10-v3/0');
      await page.getByRole('progressbar', { name: 'Loading stops' }).waitFor();
    },
  },
];
