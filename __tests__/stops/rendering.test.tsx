import { screen } from '@testing-library/react-native';
import times from 'lodash/times';
import { renderApp } from '../../dev/testing/renderApp';
import {
  countMountedComponents,
  trackRenders,
} from '../../dev/testing/trackRenders';
import { buildServedFeed, selectNearest } from './stopsScreen';

const feed = buildServedFeed(times(300, index => ({ id: `S${100 + index}` })));

test('mounts about a screenful of 300 stops', async () => {
  await renderApp({ feed });

  expect(countMountedComponents('StopRow')).toBeGreaterThan(0);
  expect(countMountedComponents('StopRow')).toBeLessThan(25);
});

test('a star re-renders one star and no row', async () => {
  const app = await renderApp({ feed });
  const rows = trackRenders('StopRow');
  const stars = trackRenders('FavoriteStarButton');

  await app.press(
    screen.getByRole('button', { name: 'Add S100 to favorites' }),
  );

  expect(stars.countRendered()).toBe(1);
  expect(rows.countRendered()).toBe(0);
});

test('an unchanged position re-renders no row', async () => {
  const app = await renderApp({ feed });
  await selectNearest(app);
  await app.advanceTime(1000);
  const rows = trackRenders('StopRow');

  await app.advanceTime(30_000);

  expect(app.phone.calls.positionRequestCount).toBe(2);
  expect(rows.countRendered()).toBe(0);
});
