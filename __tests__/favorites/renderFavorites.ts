import { screen } from '@testing-library/react-native';
import { buildFeed } from '../../dev/fixtures/buildFeed';
import { T1 } from '../../dev/fixtures/sampleTrips';
import { renderApp } from '../../dev/testing/renderApp';
import { storeFavorites } from '../../dev/testing/storeFavorites';

/** Opens the Favorites tab at 09:50, by default on a feed of T1 (A 10:00, B 11:00, C 12:00). */
export function renderFavorites(stopIds, options = {}) {
  return renderApp({
    feed: buildFeed({ trips: [T1] }),
    path: 'favorites',
    ...options,
    prepare(context) {
      storeFavorites(context.phone, stopIds);
      options.prepare?.(context);
    },
  });
}

/** Returns the one-letter stop names of the rows, from top to bottom. */
export function listRowNames() {
  return screen
    .queryAllByRole('button', { name: /^[A-Z], / })
    .map(row => row.props.accessibilityLabel[0]);
}
