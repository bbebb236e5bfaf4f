import { screen } from '@testing-library/react-native';
import times from 'lodash/times';
import { renderApp, type RenderedApp } from '../../dev/testing/renderApp';
import { favoritesDefinition } from '../../src/persistence/favoritesDefinition';
import { createPersistentValue } from '../../src/persistence/persistentValue';
import { buildServedFeed } from './stopsScreen';

const feed = buildServedFeed([{ id: 'Ayr' }, { id: 'Bath' }]);

function openFavorites(phone: RenderedApp['phone']) {
  return createPersistentValue(phone.storage.stores, favoritesDefinition);
}

test('a starred stop is still starred after a restart', async () => {
  const app = await renderApp({ feed });
  await app.press(screen.getByRole('button', { name: 'Add Ayr to favorites' }));

  await app.restartApp();

  expect(
    screen.getByRole('button', { name: 'Remove Ayr from favorites' }),
  ).toBeVisible();
});

test('acceptance 10: a 31st star shows "Favorites limit reached" and the count stays at 30', async () => {
  const favorites = times(30, index => ({
    stopId: `${index}`,
    name: `Stop ${index}`,
    addedAt: 0,
  }));
  const app = await renderApp({
    feed,
    prepare: ({ phone }) => openFavorites(phone).setValue(favorites),
  });

  await app.press(screen.getByRole('button', { name: 'Add Ayr to favorites' }));

  expect(screen.getByText('Favorites limit reached')).toBeOnTheScreen();
  expect(openFavorites(app.phone).getValue()).toHaveLength(30);
});
