import type { Page } from '@playwright/test';
import type { PreviewPage } from '../../../../e2e/support/PreviewPage';
import { buildFeed } from '../../../fixtures/buildFeed';
import { T1 } from '../../../fixtures/sampleTrips';
import type { Scene } from '../scene';
import { suspendTimeouts } from '../suspendTimeouts';

/** Opens Kinross with a late, a cancelled and an untracked coach. */
async function openKinross(preview: PreviewPage) {
  preview.server.setTripSwitches('10-0-0900', { delaySeconds: 300 });
  preview.server.setTripSwitches('12-0-0950', { isCancelled: true });
  preview.server.setTripSwitches('10-0-1100', { isUntracked: true });
  await preview.open('stops/KIN');
}

const waitForText = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true }).first().waitFor();

export const scenes: Scene[] = [
  {
    name: 'stop-detail-departures',
    async arrange({ preview, page }) {
      await openKinross(preview);
      await waitForText(page, /^Updated/);
    },
  },
  {
    name: 'stop-detail-arrivals',
    async arrange({ preview, page }) {
      await openKinross(preview);
      await page.getByRole('tab', { name: 'Arrivals' }).click();
      await preview.waitForNetworkIdle();
    },
  },
  {
    name: 'stop-detail-arrivals-unconfirmed',
    now: '2027-01-15T22:10:00Z',
    async arrange({ preview, page }) {
      preview.server.setSwitches({ allTrips: { isUntracked: true } });
      await preview.open('stops/ABF');
      await page.getByRole('tab', { name: 'Arrivals' }).click();
      await waitForText(page, 'Due earlier, not confirmed');
    },
  },
  {
    name: 'stop-detail-offline',
    async arrange({ preview, page }) {
      await openKinross(preview);
      await preview.updatePhone({ isOnline: false });
      await waitForText(page, 'Offline – scheduled times');
    },
  },
  {
    name: 'stop-detail-error-other-time-zone',
    phone: { utcOffsetMinutes: 480 },
    async arrange({ preview, page }) {
      preview.server.setSwitches({ departures: { errorStatus: 500 } });
      await preview.open('stops/KIN');
      await waitForText(page, "Couldn't load live times");
    },
  },
  {
    name: 'stop-detail-earlier-coaches',
    now: '2027-01-15T22:10:00Z',
    async arrange({ preview, page }) {
      await preview.open('stops/ABF');
      await page.getByText('Waiting for an earlier coach?').click();
    },
  },
  {
    name: 'stop-detail-later-today',
    now: '2027-01-15T02:00:00Z',
    async arrange({ preview, page }) {
      await preview.open('stops/ABF');
      await waitForText(page, 'Later today');
    },
  },
  {
    name: 'stop-detail-no-more-today',
    now: '2027-01-15T23:50:00Z',
    async arrange({ preview, page }) {
      await preview.open('stops/ABF');
      await waitForText(page, 'No more departures today');
    },
  },
  {
    name: 'stop-detail-timetable-chooser',
    now: '2027-01-15T23:50:00Z',
    async arrange({ preview, page }) {
      await preview.open('stops/ABF');
      await page.getByRole('button', { name: 'View timetable' }).click();
      await waitForText(page, 'Choose a timetable');
    },
  },
  {
    name: 'stop-detail-unserved',
    async arrange({ preview, page }) {
      await preview.open('stops/CAS');
      await waitForText(page, 'No scheduled coaches');
    },
  },
  {
    name: 'stop-detail-out-of-date',
    feed: buildFeed({ trips: [T1], stops: [{ id: 'B', name: 'Banbury' }] }),
    now: '2028-02-01T09:41:00Z',
    async arrange({ preview, page }) {
      await preview.open('stops/B');
      await waitForText(page, /out of date/);
    },
  },
  {
    name: 'stop-detail-loading',
    async arrange({ preview, page }) {
      await suspendTimeouts(page);
      preview.server.setSwitches({ trips: { isHanging: true } });
      await preview.open('stops/KIN');
      await page.getByLabel('Loading stop', { exact: true }).waitFor();
    },
  },
];
