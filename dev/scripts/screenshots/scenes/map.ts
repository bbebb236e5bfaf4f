import { createPosition } from '../../../fakes/phoneState';
import { buildFeed } from '../../../fixtures/buildFeed';
import { buildTrip } from '../../../fixtures/buildRecords';
import type { Scene } from '../scene';
import { suspendTimeouts } from '../suspendTimeouts';

const IN_FIFE = { position: createPosition({ lat: 56.04, lon: -3.36 }) };

function showText(expectedText: string): Scene['arrange'] {
  return async ({ preview, page }) => {
    await preview.open('map');
    await page.getByText(expectedText).waitFor();
  };
}

const openCard: Scene['arrange'] = async ({ preview, page }) => {
  await preview.open('map');
  await preview.getMarker('Ferrytoll').click();
  await page.getByText(/ away$/).waitFor();
  await preview.waitForNetworkIdle();
};

export const scenes: Scene[] = [
  {
    name: 'map-around-user',
    phone: IN_FIFE,
    async arrange({ preview }) {
      await preview.open('map');
      await preview.getMarker('Ferrytoll').waitFor();
    },
  },
  { name: 'map-card', phone: IN_FIFE, arrange: openCard },
  {
    name: 'map-card-offline',
    phone: IN_FIFE,
    async arrange(context) {
      await openCard(context);
      await context.preview.updatePhone({ isOnline: false });
      await context.page.getByText('Offline – scheduled times').waitFor();
    },
  },
  {
    name: 'map-card-error',
    phone: IN_FIFE,
    async arrange(context) {
      context.preview.server.setSwitches({ departures: { errorStatus: 500 } });
      await openCard(context);
      await context.page.getByText("Couldn't load live times").waitFor();
    },
  },
  {
    name: 'map-stops-at-one-position',
    feed: buildFeed({
      stops: [
        {
          id: 'A',
          name: 'Haymarket',
          code: 'HAY',
          bearing: 'W',
          lat: 55.946,
          lon: -3.218,
        },
        {
          id: 'B',
          name: 'Haymarket',
          code: 'HAZ',
          bearing: 'E',
          lat: 55.946,
          lon: -3.218,
        },
      ],
      trips: [buildTrip({ calls: ['A 10:00', 'B 11:00'] })],
    }),
    async arrange({ preview, page }) {
      await preview.open('map');
      await preview.getMarker('2 stops').click();
      await page.getByText('2 stops here').waitFor();
    },
  },
  {
    name: 'map-location-denied',
    phone: { locationPromptAnswer: 'denied' },
    arrange: showText('Enable location'),
  },
  {
    name: 'map-locating',
    phone: { position: 'pending' },
    arrange: showText('Finding your location…'),
  },
  {
    name: 'map-no-stops',
    phone: { position: createPosition({ lat: 52.63, lon: 1.3 }) },
    arrange: showText('No stops in this area'),
  },
  {
    name: 'map-loading',
    async arrange({ preview, page }) {
      await suspendTimeouts(page);
      preview.server.setSwitches({ stops: { isHanging: true } });
      await preview.open('map');
      await page.getByLabel('Loading the map').waitFor();
    },
  },
];
