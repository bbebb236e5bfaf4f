import { joinSpokenParts } from '../text/joinText';
import { formatStopDetails } from '../timetable/formatStop';
import type { Stop } from '../timetable/model';
import { listDistinctRoutes, type RouteLabel } from '../timetable/routeCodes';

export const UNSERVED_STOP_TEXT = 'No scheduled coaches';

const MAX_SPOKEN_ROUTE_COUNT = 5;

/** Returns "Ferrytoll, FER, routes 10, 12, 950 m away". */
export function formatSpokenStop(
  stop: Stop,
  routes: readonly RouteLabel[],
  distance: string | null,
): string {
  return joinSpokenParts(
    stop.name,
    formatStopDetails(stop),
    routes.length === 0 ? UNSERVED_STOP_TEXT : formatSpokenRoutes(routes),
    distance && `${distance} away`,
  );
}

function formatSpokenRoutes(routes: readonly RouteLabel[]): string {
  const codes = listDistinctRoutes(routes)
    .map(route => route.code)
    .filter(Boolean);
  if (codes.length === 0) {
    return '';
  }
  if (codes.length > MAX_SPOKEN_ROUTE_COUNT) {
    return `${codes.length} routes`;
  }
  return `${codes.length === 1 ? 'route' : 'routes'} ${codes.join(', ')}`;
}
