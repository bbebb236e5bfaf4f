import { screen } from '@testing-library/react-native';
import times from 'lodash/times';
import { renderApp } from '../../dev/testing/renderApp';
import { storeFavorites } from '../../dev/testing/storeFavorites';
import { favoritesDefinition } from '../../src/persistence/favoritesDefinition';
import { createPersistentValue } from '../../src/persistence/persistentValue';
import { buildServedFeed } from './stopsScreen';

const feed = buildServedFeed([{ id: 'Ayr' }, { id: 'Bath' }]);

test('a starred stop is still starred after a restart', async () => {
  const app = await renderApp({ feed });
  await app.press(screen.getByRole('button', { name: 'Add Ayr to favorites' }));

  await app.restartApp();

  expect(
    screen.getByRole('button', { name: 'Remove Ayr from favorites' }),
  ).toBeVisible();
});

test('acceptance 10: a 31st star shows "Favorites limit reached" and the count stays at 30', async () => {
  const app = await renderApp({
    feed,
    prepare: ({ phone }) => storeFavorites(phone, times(30, String)),
  });

  await app.press(screen.getByRole('button', { name: 'Add Ayr to favorites' }));

  expect(screen.getByText('Favorites limit reached')).toBeOnTheScreen();
  expect(
    createPersistentValue(
      app.phone.storage.stores,
      favoritesDefinition,
    ).getValue(),
  ).toHaveLength(30);
});

test('reports a starred stop as selected', async () => {
  await renderApp({
    feed,
    prepare: ({ phone }) => storeFavorites(phone, ['Ayr']),
  });

  expect(
    screen.getByRole('button', { name: 'Remove Ayr from favorites' }),
  ).toBeSelected();
});

test.each([
  [0, 'selection'],
  [30, 'warning'],
])(
  'with %i favorites, a star triggers the %s haptic',
  async (favoriteCount, expectedHaptic) => {
    const app = await renderApp({
      feed,
      prepare: ({ phone }) =>
        storeFavorites(phone, times(favoriteCount, String)),
    });

    await app.press(
      screen.getByRole('button', { name: 'Add Ayr to favorites' }),
    );

    expect(app.phone.calls.haptics).toEqual([expectedHaptic]);
  },
);
