import type { Coordinates } from '../geo/coordinates';
import { getItem } from '../getItem';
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

/** Copies whole runs of one initial, which is faster than a push per stop. */
function insertLetterHeaders(stops: Stop[]): StopListItem[] {
  const runs: StopListItem[][] = [];
  let previousHeader: string | undefined;
  let start = 0;
  while (start < stops.length) {
    const initial = getItem(stops, start).searchKey[0];
    let end = start + 1;
    while (end < stops.length && stops[end]?.searchKey[0] === initial) {
      end += 1;
    }
    const header = getHeader(initial ?? '');
    if (header !== previousHeader) {
      runs.push([header]);
    }
    runs.push(stops.slice(start, end));
    previousHeader = header;
    start = end;
  }
  return ([] as StopListItem[]).concat(...runs);
}

function getHeader(initial: string): string {
  const capital = initial.toUpperCase();
  return capital === initial ? NON_LETTER_HEADER : capital;
}
