import type { PreviewPage } from '../../../../e2e/support/PreviewPage';
import { MINUTE_MS } from '../../../../src/domain/time/durations';
import type { Scene } from '../scene';
import {
  chooseReminder,
  openStopSheet,
  openTrip,
  saveTrip,
  TRIP_PATH,
} from '../serviceActions';
import { suspendTimeouts } from '../suspendTimeouts';

const BETWEEN_STOPS = '2027-01-15T09:47:00Z';

async function showMap(preview: PreviewPage) {
  await preview.page.getByRole('tab', { name: 'Map' }).click();
  await preview.getMarker('Coach').waitFor();
}

export const scenes: Scene[] = [
  {
    name: 'service-list',
    now: BETWEEN_STOPS,
    arrange: ({ preview }) => openTrip(preview),
  },
  {
    name: 'service-at-stop',
    now: '2027-01-15T10:28:00Z',
    arrange: ({ preview }) => openTrip(preview),
  },
  {
    name: 'service-map',
    now: BETWEEN_STOPS,
    async arrange({ preview }) {
      await openTrip(preview);
      await showMap(preview);
    },
  },
  {
    name: 'service-error-stale-map',
    async arrange({ preview, page }) {
      await openTrip(preview);
      await showMap(preview);
      preview.server.setSwitches({ liveTrip: { errorStatus: 500 } });
      await preview.advanceTime(6 * MINUTE_MS);
      await page.getByText("Couldn't load live times").waitFor();
    },
  },
  {
    name: 'service-stale-list',
    arrange: ({ preview }) => openTrip(preview, { vehicleAgeSeconds: 360 }),
  },
  {
    name: 'service-offline',
    async arrange({ preview, page }) {
      await openTrip(preview);
      await preview.updatePhone({ isOnline: false });
      await page.getByText('Offline – scheduled times').waitFor();
    },
  },
  {
    name: 'service-no-live-data',
    arrange: ({ preview }) => openTrip(preview, { isUntracked: true }),
  },
  {
    name: 'service-cancelled',
    arrange: ({ preview }) => openTrip(preview, { isCancelled: true }),
  },
  {
    name: 'service-completed',
    now: '2027-01-15T11:30:00Z',
    arrange: ({ preview }) => openTrip(preview),
  },
  {
    name: 'service-overnight-other-zone',
    phone: { utcOffsetMinutes: 60 },
    arrange: ({ preview }) =>
      openTrip(preview, {}, 'trips/10-0-2230/2027-01-15'),
  },
  {
    name: 'service-loading',
    async arrange({ preview, page }) {
      await suspendTimeouts(page);
      preview.server.setSwitches({ trips: { isHanging: true } });
      await preview.open(TRIP_PATH);
      await page
        .getByRole('progressbar', { name: 'Loading the trip' })
        .waitFor();
    },
  },
  {
    name: 'service-not-found',
    async arrange({ preview, page }) {
      await preview.open('trips/unknown/2027-01-15');
      await page.getByText('Trip not found').waitFor();
    },
  },
  {
    name: 'service-marked-stops',
    arrange: ({ preview }) =>
      openTrip(preview, {}, `${TRIP_PATH}?fromSequence=4&toSequence=6`),
  },
  { name: 'service-saved-trip', arrange: ({ preview }) => saveTrip(preview) },
  {
    name: 'service-reminder',
    async arrange({ preview, page }) {
      await saveTrip(preview);
      await chooseReminder(page);
      await page.getByText('Reminder set for').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'service-reminder-refused',
    phone: { notificationPromptAnswer: 'notificationsDenied' },
    async arrange({ preview, page }) {
      await saveTrip(preview);
      await chooseReminder(page);
      await page.getByText('Reminder not set.').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'service-stop-sheet',
    async arrange({ preview, page }) {
      await openTrip(preview);
      await openStopSheet(page, 'Kinross Park & Ride');
      await page.getByRole('button', { name: 'Close' }).click({ trial: true });
    },
  },
  {
    name: 'service-saved-trip-offline',
    async arrange({ preview, page }) {
      await saveTrip(preview);
      await preview.updatePhone({ isOnline: false });
      await page.getByText('Offline – scheduled times').waitFor();
    },
  },
];
