import { createSearchKey } from '../search/searchKey';
import type { Stop } from '../timetable/model';
import type { ConvertedRoute, StopRecord } from './model';
import { sortStops } from './sortOrder';
import { runSubtask, visitItems, type Task } from './task';

/** Returns the stops in A–Z order, each with its search key and the routes that call there. */
export function* convertStops(
  records: StopRecord[],
  routes: ConvertedRoute[],
): Task<Stop[]> {
  const stopsById = new Map<string, Stop>();

  function addStop({ id, code, name, lat, lon, bearing }: StopRecord) {
    stopsById.set(id, {
      id,
      code,
      name,
      lat,
      lon,
      bearing: bearing || null,
      // A line feed sorts before a space, so "Perth" precedes "Perth Broxden" for any code.
      searchKey: createSearchKey(code ? `${name}\n${code}` : name),
      routeIds: [],
    });
  }

  function addRouteToStops({ route, schedule }: ConvertedRoute) {
    const stopIds = schedule.patterns.flatMap(pattern => pattern.stopIds);
    new Set(stopIds).forEach(id => stopsById.get(id)?.routeIds.push(route.id));
  }

  yield* runSubtask(0, 0.7, visitItems(records, addStop));
  yield* runSubtask(0.7, 0.9, visitItems(routes, addRouteToStops));
  return yield* runSubtask(0.9, 1, sortStops([...stopsById.values()]));
}
