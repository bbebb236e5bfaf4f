import type { PreviewPage } from '../../../../e2e/support/PreviewPage';
import { DAY_MS } from '../../../../src/domain/time/durations';
import { buildFeed } from '../../../fixtures/buildFeed';
import { buildTrip } from '../../../fixtures/buildRecords';
import type { Scene } from '../scene';
import { chooseReminder, saveTrip, TRIP_ID } from '../serviceActions';

const LEEDS_TO_HULL = buildTrip({
  calls: ['Leeds 10:00', 'York 11:00', 'Hull 12:00'],
});
const MONDAY_TRIP_PATH = 'trips/T1/2027-01-18?fromSequence=1&toSequence=2';

async function showFavorites(preview: PreviewPage) {
  await preview.openLink('favorites');
  await preview.page.getByRole('heading', { name: /^My trip/ }).waitFor();
}

/** Saves Leeds to York, then launches with a timetable that has only `replacement`. */
async function replaceSavedTrip(
  preview: PreviewPage,
  replacement: typeof LEEDS_TO_HULL,
) {
  await saveTrip(preview, MONDAY_TRIP_PATH);
  preview.server.setFeed(buildFeed({ trips: [replacement] }));
  await preview.advanceTime(2 * DAY_MS);
  await preview.open('favorites');
}

export const scenes: Scene[] = [
  {
    name: 'saved-trip-live',
    async arrange({ preview, page }) {
      await saveTrip(preview);
      await chooseReminder(page);
      await showFavorites(preview);
    },
  },
  {
    name: 'saved-trip-estimate',
    async arrange({ preview }) {
      await saveTrip(preview);
      await preview.updatePhone({ isOnline: false });
      await showFavorites(preview);
    },
  },
  {
    name: 'saved-trip-reminder-refused',
    phone: { notificationPromptAnswer: 'exactAlarmsDenied' },
    async arrange({ preview, page }) {
      await saveTrip(preview);
      await chooseReminder(page);
      await showFavorites(preview);
    },
  },
  {
    name: 'saved-trip-cancelled',
    async arrange({ preview, page }) {
      await saveTrip(preview);
      preview.server.setTripSwitches(TRIP_ID, { isCancelled: true });
      await preview.open('favorites');
      await page.getByText('This coach is cancelled').waitFor();
    },
  },
  {
    name: 'saved-trip-arrived',
    now: '2027-01-15T10:50:00Z',
    async arrange({ preview }) {
      await saveTrip(preview);
      await showFavorites(preview);
    },
  },
  {
    name: 'saved-trips-editing',
    async arrange({ preview, page }) {
      await saveTrip(preview);
      await saveTrip(preview, 'trips/N5-0-2130/2027-01-17?fromSequence=1');
      await showFavorites(preview);
      await page.getByRole('button', { name: 'Edit' }).click();
    },
  },
  {
    name: 'saved-trip-removed-stop',
    feed: buildFeed({ trips: [LEEDS_TO_HULL] }),
    async arrange({ preview, page }) {
      const calls = ['Leeds 10:00', 'Hull 12:00'];
      await replaceSavedTrip(preview, buildTrip({ calls }));
      await page.getByText('This coach no longer calls at York').waitFor();
    },
  },
  {
    name: 'saved-trip-removed',
    feed: buildFeed({ trips: [LEEDS_TO_HULL] }),
    async arrange({ preview, page }) {
      const calls = ['Leeds 15:00', 'Hull 17:00'];
      await replaceSavedTrip(preview, buildTrip({ id: 'T2', calls }));
      await page.getByText('No longer in the timetable').waitFor();
    },
  },
];
