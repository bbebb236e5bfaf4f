import memoize from 'lodash/memoize';
import { createSearchKey, filterByQuery } from '../search/searchKey';
import type { Route } from '../timetable/model';

/** The largest number of routes that is listed without a filter field. */
export const MAX_UNFILTERED_ROUTE_COUNT = 12;

/** The keys are computed at the first keystroke, and released with their timetable. */
const listSearchableRoutes = memoize((routes: Route[]) =>
  routes.map(route => {
    const labels = route.directions.map(direction => direction.label);
    const text = [route.code, route.name, ...labels].join(' ');
    return { route, searchKey: createSearchKey(text) };
  }),
);
listSearchableRoutes.cache = new WeakMap();

/** Matches each word of `query` against the code, the name and the direction labels. */
export function filterRoutes(routes: Route[], query: string): Route[] {
  return query.trim() === ''
    ? routes
    : filterByQuery(listSearchableRoutes(routes), query).map(
        ({ route }) => route,
      );
}
