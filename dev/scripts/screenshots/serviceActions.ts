import type { Page } from '@playwright/test';
import type { PreviewPage } from '../../../e2e/support/PreviewPage';
import type { TripSwitches } from '../../feed-server/switches';
import { suspendTimeouts } from './suspendTimeouts';

/** Edinburgh to Dundee in the demo network. Sequence 4 is Kinross and 6 is Perth. */
export const TRIP_ID = '10-0-0900';
export const TRIP_PATH = `trips/${TRIP_ID}/2027-01-15`;

/** Opens the Service page at `path`, with trip `TRIP_ID` 5 minutes late. */
export async function openTrip(
  preview: PreviewPage,
  switches: TripSwitches = {},
  path = TRIP_PATH,
) {
  preview.server.setTripSwitches(TRIP_ID, { delaySeconds: 300, ...switches });
  await preview.open(path);
  await preview.page.getByRole('tab', { name: 'List' }).waitFor();
}

/** Saves the stops that `path` marks, and dismisses the notice. */
export async function saveTrip(
  preview: PreviewPage,
  path = `${TRIP_PATH}?fromSequence=1&toSequence=6`,
) {
  const { page } = preview;
  await suspendTimeouts(page);
  await openTrip(preview, {}, path);
  await page.getByRole('button', { name: 'Save as my trip' }).click();
  await page.getByRole('button', { name: 'Dismiss' }).click();
}

export function openStopSheet(page: Page, stopName: string) {
  return page.getByRole('button', { name: `${stopName}, scheduled` }).click();
}

/** Leaves the sheet of Perth open. */
export async function chooseReminder(page: Page) {
  await openStopSheet(page, 'Perth Broxden');
  await page.getByRole('radio', { name: '10 minutes before' }).click();
}
