import { screen } from '@testing-library/react-native';
import sortBy from 'lodash/sortBy';
import { buildFeed } from '../../dev/fixtures/buildFeed';
import { buildTrip, type StopOptions } from '../../dev/fixtures/buildRecords';
import type { RenderedApp } from '../../dev/testing/renderApp';

type TestElement = ReturnType<typeof screen.getByRole>;

/** Builds a feed in which one trip of route R1 calls at all `stops`. */
export function buildServedFeed(stops: StopOptions[]) {
  const calls = stops.map(({ id }) => `${id} 10:00`);
  return buildFeed({ stops, trips: [buildTrip({ calls })] });
}

/** FlashList recycles its cells, so their order in the tree is not their order on screen. */
function getListIndex(element: TestElement): number {
  return element.props.index ?? getListIndex(element.parent);
}

/** Returns the spoken label of each mounted row of a served stop, top to bottom. */
export function listRowLabels(): string[] {
  const rows = screen.queryAllByRole('button', { name: /, route R1/ });
  return sortBy(rows, getListIndex).map(row => row.props.accessibilityLabel);
}

export function listRowNames(): string[] {
  return listRowLabels().map(label => label.split(',')[0] ?? '');
}

export function searchStops(app: RenderedApp, query: string) {
  return app.changeText(screen.getByRole('searchbox'), query);
}

export function selectNearest(app: RenderedApp) {
  return app.press(screen.getByRole('tab', { name: 'Nearest' }));
}
