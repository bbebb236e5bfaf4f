import type { Page } from '@playwright/test';
import type { PreviewPage } from '../../../../e2e/support/PreviewPage';
import type { TripSwitches } from '../../../feed-server/switches';
import type { Scene } from '../scene';

const TRIP_ID = '10-0-0900';
const TRIP_PATH = `trips/${TRIP_ID}/2027-01-15`;
const MARKED_TRIP_PATH = `${TRIP_PATH}?fromSequence=1&toSequence=6`;
const MINUTE_MS = 60_000;

async function openTrip(
  preview: PreviewPage,
  switches: TripSwitches = {},
  path = TRIP_PATH,
) {
  preview.server.setTripSwitches(TRIP_ID, { delaySeconds: 300, ...switches });
  await preview.open(path);
  await preview.page.getByRole('tab', { name: 'List' }).waitFor();
}

async function showMap(preview: PreviewPage) {
  await preview.page.getByRole('tab', { name: 'Map' }).click();
  await preview.getMarker('Coach').waitFor();
}

async function saveTrip(preview: PreviewPage) {
  await openTrip(preview, {}, MARKED_TRIP_PATH);
  await preview.page.getByRole('button', { name: 'Save as my trip' }).click();
  await preview.page.getByRole('button', { name: 'Dismiss' }).click();
}

async function chooseReminder(page: Page) {
  await page.getByRole('button', { name: /^Perth Broxden, scheduled/ }).click();
  await page.getByRole('radio', { name: '10 minutes before' }).click();
}

export const scenes: Scene[] = [
  { name: 'service-list', arrange: ({ preview }) => openTrip(preview) },
  {
    name: 'service-map',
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
      preview.server.setSwitches({ trips: { isHanging: true } });
      await preview.open(TRIP_PATH);
      await page.getByLabel('Loading the trip').waitFor();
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
      await page.getByText('Reminder set for').waitFor();
    },
  },
  {
    name: 'service-reminder-refused',
    phone: { notificationPromptAnswer: 'notificationsDenied' },
    async arrange({ preview, page }) {
      await saveTrip(preview);
      await chooseReminder(page);
      await page.getByText('Reminder not set').waitFor();
    },
  },
  {
    name: 'saved-trip-live',
    async arrange({ preview, page }) {
      await saveTrip(preview);
      await chooseReminder(page);
      await preview.openLink('favorites');
      await page.getByText('My trip', { exact: true }).waitFor();
    },
  },
  {
    name: 'saved-trip-estimate',
    async arrange({ preview, page }) {
      await saveTrip(preview);
      await preview.updatePhone({ isOnline: false });
      await preview.openLink('favorites');
      await page.getByText('My trip', { exact: true }).waitFor();
    },
  },
];
