import times from 'lodash/times';
import { seedFavorites } from '../../../../e2e/support/seedFavorites';
import { MAX_FAVORITE_COUNT } from '../../../../src/domain/favorites/favorites';
import { createPosition } from '../../../fakes/phoneState';
import { failStoreWrites } from '../failStoreWrites';
import type { Scene } from '../scene';
import { suspendTimeouts } from '../suspendTimeouts';

const EDINBURGH = { lat: 55.9555, lon: -3.1957 };

function showNearest(expectedText: string | RegExp): Scene['arrange'] {
  return async ({ preview, page }) => {
    await preview.open('stops');
    await page.getByRole('tab', { name: 'Nearest' }).click();
    await page.getByText(expectedText).first().waitFor();
  };
}

function showSearch(query: string, expectedText: string): Scene['arrange'] {
  return async ({ preview, page }) => {
    await preview.open('stops');
    await page.getByRole('searchbox').fill(query);
    await page.getByText(expectedText).first().waitFor();
  };
}

export const scenes: Scene[] = [
  { name: 'stops-alphabetical', arrange: showSearch('', 'Aberdeen') },
  { name: 'stops-search', arrange: showSearch('ab', 'Aberdeen') },
  {
    name: 'stops-unserved',
    arrange: showSearch('cas', 'No scheduled coaches'),
  },
  { name: 'stops-no-results', arrange: showSearch('zzz', 'No stops found') },
  {
    name: 'stops-nearest',
    phone: { position: createPosition(EDINBURGH) },
    async arrange(context) {
      await showNearest(/^\d+ m$/)(context);
      await context.page
        .getByLabel('Add Edinburgh Bus Station to favorites')
        .click();
    },
  },
  {
    name: 'stops-locating',
    phone: { position: 'pending' },
    arrange: showNearest('Finding your location…'),
  },
  {
    name: 'stops-location-denied',
    phone: { locationPromptAnswer: 'denied' },
    arrange: showNearest('Enable location'),
  },
  {
    name: 'stops-location-services-off',
    phone: { position: { status: 'servicesOff' } },
    arrange: showNearest('Location services are off'),
  },
  {
    name: 'stops-location-unavailable',
    phone: { position: { status: 'unavailable' } },
    arrange: showNearest("Couldn't find your location"),
  },
  {
    name: 'stops-location-approximate',
    phone: { position: createPosition(EDINBURGH, 3000) },
    arrange: showNearest('Your location is approximate'),
  },
  {
    name: 'stops-loading',
    async arrange({ preview, page }) {
      await suspendTimeouts(page);
      preview.server.setSwitches({ stops: { isHanging: true } });
      await preview.open('stops');
      await page.getByLabel('Loading stops').waitFor();
    },
  },
  {
    name: 'stops-favorites-limit',
    async arrange({ preview, page }) {
      await suspendTimeouts(page);
      await seedFavorites(
        preview,
        times(MAX_FAVORITE_COUNT, index => ({ id: `S${index}`, name: 'Stop' })),
      );
      await preview.open('stops');
      await page.getByLabel('Add Aberdeen to favorites').click();
      await page.getByText('Favorites limit reached').waitFor();
    },
  },
  {
    name: 'stops-disk-full',
    async arrange({ preview, page }) {
      await suspendTimeouts(page);
      await preview.open('stops');
      await failStoreWrites(page, 'userData');
      await page.getByLabel('Add Aberdeen to favorites').click();
      await page.getByText("Couldn't save that change").waitFor();
    },
  },
];
