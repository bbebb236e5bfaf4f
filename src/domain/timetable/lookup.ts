import type { Route, Stop, Timetable } from './model';

/** Returns a stop that the timetable itself references. Use `findStop` for other ids. */
export function getStop(timetable: Timetable, stopId: string): Stop {
  const stop = timetable.findStop(stopId);
  if (!stop) {
    throw new Error(`stopId "${stopId}" is not in the timetable`);
  }
  return stop;
}

/** Returns a route that the timetable itself references. Use `findRoute` for other ids. */
function getRoute(timetable: Timetable, routeId: string): Route {
  const route = timetable.findRoute(routeId);
  if (!route) {
    throw new Error(`routeId "${routeId}" is not in the timetable`);
  }
  return route;
}

export function listStopRoutes(timetable: Timetable, stop: Stop): Route[] {
  return stop.routeIds.map(routeId => getRoute(timetable, routeId));
}
