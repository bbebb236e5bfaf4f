import { fireEvent, screen } from '@testing-library/react-native';
import { getButton } from '../../dev/testing/screenQueries';
import { listRowNames, renderFavorites } from './renderFavorites';

const performRowAction = (app, name, actionName) =>
  app.perform(() =>
    fireEvent(getButton(name), 'accessibilityAction', {
      nativeEvent: { actionName },
    }),
  );

test('invites the user to star a stop when there are no favorites', async () => {
  await renderFavorites([]);
  expect(screen.getByText('Star a stop to keep it here')).toBeOnTheScreen();
});

test('acceptance 9: a starred stop appears in Favorites after a restart', async () => {
  const app = await renderFavorites([], { path: 'stops' });
  await app.press(getButton('Add B to favorites'));
  await app.restartApp();
  await app.press(screen.getByRole('tab', { name: 'Favorites' }));
  expect(listRowNames()).toEqual(['B']);
});

test('keeps the order from Edit mode after a restart', async () => {
  const app = await renderFavorites(['A', 'B', 'C']);
  await app.press(getButton('Edit'));
  await app.press(getButton('Move C up'));
  await app.restartApp({ path: 'favorites' });
  expect(listRowNames()).toEqual(['A', 'C', 'B']);
});

test('removes a favorite in Edit mode', async () => {
  const app = await renderFavorites(['A', 'B']);
  await app.press(getButton('Edit'));
  await app.press(getButton('Remove A'));
  await app.press(getButton('Done'));
  expect(listRowNames()).toEqual(['B']);
});

test('moves a favorite through its screen-reader action', async () => {
  const app = await renderFavorites(['A', 'B']);
  await performRowAction(app, /^A, /, 'moveDown');
  expect(listRowNames()).toEqual(['B', 'A']);
});

test('restores a removed favorite at its index on Undo', async () => {
  const app = await renderFavorites(['A', 'B', 'C']);
  await performRowAction(app, /^B, /, 'remove');
  await app.press(getButton('Undo'));
  expect(listRowNames()).toEqual(['A', 'B', 'C']);
});

test('keeps a favorite and says so when its removal cannot be stored', async () => {
  const app = await renderFavorites(['A']);
  app.phone.storage.failWritesAfter(0);
  await performRowAction(app, /^A, /, 'remove');
  expect(screen.getByText("Couldn't save that change")).toBeOnTheScreen();
  expect(listRowNames()).toEqual(['A']);
});

test('does not overwrite favorites of a newer format version', async () => {
  const newerText = '{"version":2,"data":{"groups":[]}}';
  const app = await renderFavorites([], {
    path: 'stops',
    prepare: ({ phone }) =>
      phone.storage.stores.userData.set('favorites', newerText),
  });
  await app.press(getButton('Add B to favorites'));
  expect(screen.getByText(/saved by a newer Waypost/)).toBeOnTheScreen();
  expect(app.phone.storage.stores.userData.getString('favorites')).toBe(
    newerText,
  );
});
