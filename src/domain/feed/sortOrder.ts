import sortBy from 'lodash/sortBy';
import { createSearchKey } from '../search/searchKey';
import type { RouteRecord } from './model';

const PADDED_DIGIT_COUNT = 12;

export function compareText(first: string, second: string): number {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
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
