import { listStopRoutes } from '../timetable/lookup';
import type { Stop, Timetable } from '../timetable/model';
import { listCallIndexes } from '../timetable/stopCalls';
import {
  listDirectionPatterns,
  type RouteDirection,
} from '../routes/routeDirection';

/** Lists the directions that depart from `stop`; at a stop without any, those that end there. */
export function listStopDirections(
  timetable: Timetable,
  stop: Stop,
): RouteDirection[] {
  const routeDirections = listStopRoutes(timetable, stop).flatMap(route =>
    route.directions.map(direction => ({ route, direction })),
  );
  const listCalling = (kind: 'arrival' | 'departure') =>
    routeDirections.filter(routeDirection =>
      listDirectionPatterns(timetable, routeDirection).some(
        pattern => listCallIndexes(pattern, stop.id, kind).length > 0,
      ),
    );
  const departing = listCalling('departure');
  return departing.length > 0 ? departing : listCalling('arrival');
}
