import { createPosition } from '../dev/fakes/phoneState';
import { buildFeed } from '../dev/fixtures/buildFeed';
import { buildTrip } from '../dev/fixtures/buildRecords';
import { expect, test } from './support/test';

test.use({
  feed: buildFeed({
    stops: [
      { id: 'Leith', lat: 55.975, lon: -3.17 },
      { id: 'Haymarket', lat: 55.946, lon: -3.218 },
      { id: 'London', lat: 51.49, lon: -0.15 },
    ],
    trips: [
      buildTrip({ calls: ['Leith 10:00', 'Haymarket 10:20', 'London 19:00'] }),
    ],
  }),
});

test.describe('with location denied', () => {
  test.use({ phone: { locationPromptAnswer: 'denied' } });

  test('a cluster zooms in, and a pin leads through its card to Stop Detail', async ({
    preview,
    page,
  }) => {
    await preview.open('map');

    await preview.getMarker('2 stops').click();
    await preview.getMarker('Haymarket').click();
    await page
      .getByRole('button', { name: /^Haymarket,.*London.*10:20/ })
      .click();

    await expect(
      page.getByRole('heading', { name: 'Haymarket' }),
    ).toBeVisible();
  });
});

test.describe('with a position', () => {
  test.use({ phone: { position: createPosition({ lat: 51.5, lon: -0.12 }) } });

  test('the map opens on the stops around the user', async ({ preview }) => {
    await preview.open('map');

    await expect(preview.getMarker('London')).toBeInViewport();
    await expect(preview.getMarker('2 stops')).toHaveCount(0);
  });
});
