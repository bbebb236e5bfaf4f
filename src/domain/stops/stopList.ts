import type { Coordinates } from '../geo/coordinates';
import { filterByQuery } from '../search/searchKey';
import type { Stop } from '../timetable/model';
import { findNearestStops } from './nearestStops';

/** A stop, or the letter that heads the stops after it. */
export type StopListItem = Stop | string;

const NON_LETTER_HEADER = '#';

export function isStopItem(item: StopListItem): item is Stop {
  return typeof item !== 'string';
}

/**
 * Lists the stops that match `query`: the 50 closest to `nearestTo`, or without
 * it all of them under letter headers. `stops` must be in A–Z order.
 */
export function listStopItems(
  stops: Stop[],
  query: string,
  nearestTo: Coordinates | null,
): StopListItem[] {
  const matches = filterByQuery(stops, query);
  return nearestTo
    ? findNearestStops(matches, nearestTo)
    : insertLetterHeaders(matches);
}

function insertLetterHeaders(stops: Stop[]): StopListItem[] {
  const items: StopListItem[] = [];
  let previousInitial: string | undefined;
  let previousHeader: string | undefined;
  for (const stop of stops) {
    const initial = stop.searchKey[0] ?? '';
    if (initial !== previousInitial) {
      const header = getHeader(initial);
      if (header !== previousHeader) {
        items.push(header);
      }
      previousInitial = initial;
      previousHeader = header;
    }
    items.push(stop);
  }
  return items;
}

function getHeader(initial: string): string {
  const capital = initial.toUpperCase();
  return capital === initial ? NON_LETTER_HEADER : capital;
}
