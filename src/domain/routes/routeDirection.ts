import type {
  Direction,
  Route,
  StopPattern,
  Timetable,
} from '../timetable/model';

export interface RouteDirection {
  route: Route;
  direction: Direction;
}

export interface RouteDirectionId {
  routeId: string;
  directionId: number;
}

/** Returns undefined for an unknown route or a direction that the route lacks. */
export function findRouteDirection(
  timetable: Timetable,
  { routeId, directionId }: RouteDirectionId,
): RouteDirection | undefined {
  const route = timetable.findRoute(routeId);
  const direction = route?.directions.find(({ id }) => id === directionId);
  return route && direction && { route, direction };
}

export function findOppositeDirection({
  route,
  direction,
}: RouteDirection): Direction | undefined {
  return route.directions.find(({ id }) => id !== direction.id);
}

export function listDirectionPatterns(
  timetable: Timetable,
  { route, direction }: RouteDirection,
): StopPattern[] {
  return timetable
    .getRouteSchedule(route.id)
    .patterns.filter(pattern => pattern.directionId === direction.id);
}

export function getRouteDirectionKey({
  route,
  direction,
}: RouteDirection): string {
  return `${direction.id}/${route.id}`;
}
