import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import { createSearchKey } from '../search/searchKey';
import type { Stop } from '../timetable/model';
import type { RouteRecord } from './model';
import { visitItems, type Task } from './task';

const PADDED_DIGIT_COUNT = 12;

/** Sorts by `searchKey`, one initial at a time, since a single sort cannot be suspended. */
export function* sortStops(stops: Stop[]): Task<Stop[]> {
  const groups = groupBy(stops, stop => stop.searchKey.charAt(0));
  const sortedGroups: Stop[][] = [];
  yield* visitItems(Object.keys(groups).sort(), initial => {
    sortedGroups.push(sortBy(groups[initial], stop => stop.searchKey));
  });
  return sortedGroups.flat();
}

/** Sorts by code in natural order ("9", "10", "X2"), then by name. */
export function sortRoutes(routes: RouteRecord[]): RouteRecord[] {
  return sortBy(
    routes,
    route =>
      createSearchKey(route.code).replace(/\d+/g, digits =>
        digits.padStart(PADDED_DIGIT_COUNT, '0'),
      ),
    route => createSearchKey(route.name),
  );
}
