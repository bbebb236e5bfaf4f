import type { Page } from '@playwright/test';
import type { PreviewPage } from '../../../../e2e/support/PreviewPage';
import { seedFavorites } from '../../../../e2e/support/seedFavorites';
import { starStops } from '../../../../e2e/support/starStops';
import { buildFeed } from '../../../fixtures/buildFeed';
import { T1 } from '../../../fixtures/sampleTrips';
import type { Scene } from '../scene';
import { suspendTimeouts } from '../suspendTimeouts';

async function openFavorites(preview: PreviewPage, page: Page) {
  await starStops(preview, ['EDB', 'KIN', 'KIS', 'ABF', 'CAS']);
  await preview.openLink('favorites');
  await page.getByText('5 of 30').waitFor();
}

const BANBURY = { id: 'B', name: 'Banbury' };

export const scenes: Scene[] = [
  {
    name: 'favorites-empty',
    async arrange({ preview, page }) {
      await preview.open('favorites');
      await page.getByText('Star a stop to keep it here').waitFor();
    },
  },
  {
    name: 'favorites',
    async arrange({ preview, page }) {
      preview.server.setTripSwitches('12-0-0850', { delaySeconds: 420 });
      await openFavorites(preview, page);
    },
  },
  {
    name: 'favorites-offline',
    async arrange({ preview, page }) {
      preview.server.setTripSwitches('12-0-0850', { delaySeconds: 420 });
      await openFavorites(preview, page);
      await page
        .getByText('Late · 7 min')
        .filter({ visible: true })
        .first()
        .waitFor();
      await preview.updatePhone({ isOnline: false });
    },
  },
  {
    name: 'favorites-removed-stop-and-error',
    async arrange({ preview, page }) {
      await openFavorites(preview, page);
      preview.server.setSwitches({
        removedStopIds: ['KIN'],
        departures: { errorStatus: 500 },
      });
      await preview.advanceTime(2 * 86_400_000);
      await preview.restartApp();
      await page.getByText('Stop no longer served').waitFor();
    },
  },
  {
    name: 'favorites-edit-and-undo',
    async arrange({ preview, page }) {
      await suspendTimeouts(page);
      await openFavorites(preview, page);
      await page.getByRole('button', { name: 'Edit' }).click();
      await page.getByRole('button', { name: /^Remove Edinburgh/ }).click();
      await page.getByText('Undo').waitFor();
    },
  },
  {
    name: 'favorites-loading',
    async arrange({ preview, page }) {
      await suspendTimeouts(page);
      preview.server.setSwitches({ trips: { isHanging: true } });
      await seedFavorites(preview, [
        { id: 'EDB', name: 'Edinburgh Bus Station' },
        { id: 'ABF', name: 'Aberfeldy' },
      ]);
      await preview.open('favorites');
      await page.getByLabel('Loading the next departure').first().waitFor();
    },
  },
  {
    name: 'favorites-out-of-date',
    feed: buildFeed({ trips: [T1], stops: [BANBURY] }),
    now: '2028-02-01T09:41:00Z',
    async arrange({ preview, page }) {
      await seedFavorites(preview, [BANBURY]);
      await preview.open('favorites');
      await page.getByText('Timetable out of date').waitFor();
    },
  },
];
