import type { Scene } from '../scene';
import { suspendTimeouts } from '../suspendTimeouts';

const EDINBURGH_TO_PERTH = 'direct-coaches?fromStopId=EDB&toStopId=PER';

export const scenes: Scene[] = [
  {
    name: 'direct-coaches-start',
    arrange: ({ preview }) => preview.open('direct-coaches'),
  },
  {
    name: 'direct-coaches-choose-destination',
    async arrange({ preview, page }) {
      await preview.open('direct-coaches?fromStopId=EDB');
      await page.getByRole('button', { name: 'To, Choose a stop' }).click();
      await page.getByText(/^Stops with a direct coach/).waitFor();
    },
  },
  {
    name: 'direct-coaches-results',
    async arrange({ preview }) {
      preview.server.setTripSwitches('12-0-0950', { delaySeconds: 300 });
      preview.server.setTripSwitches('10-0-1100', { isCancelled: true });
      await preview.open(EDINBURGH_TO_PERTH);
    },
  },
  {
    name: 'direct-coaches-sunday',
    async arrange({ preview, page }) {
      await preview.open(EDINBURGH_TO_PERTH);
      await page.getByRole('tab', { name: /^Sunday/ }).click();
    },
  },
  {
    name: 'direct-coaches-loading',
    async arrange({ preview, page }) {
      await suspendTimeouts(page);
      preview.server.setSwitches({ trips: { isHanging: true } });
      await preview.open('direct-coaches');
      await page
        .getByRole('progressbar', { name: 'Loading direct coaches' })
        .waitFor();
    },
  },
  {
    name: 'direct-coaches-offline',
    now: '2027-01-15T21:00:00Z',
    async arrange({ preview, page }) {
      await preview.open(EDINBURGH_TO_PERTH);
      await preview.updatePhone({ isOnline: false });
      await page.getByText('Offline – scheduled times').waitFor();
    },
  },
  {
    name: 'direct-coaches-no-more-today',
    now: '2027-01-15T23:55:00Z',
    arrange: ({ preview }) => preview.open(EDINBURGH_TO_PERTH),
  },
  {
    name: 'direct-coaches-unreachable',
    arrange: ({ preview }) =>
      preview.open('direct-coaches?fromStopId=DUN&toStopId=ABF'),
  },
];
