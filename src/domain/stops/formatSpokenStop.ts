import { formatCount } from '../text/formatCount';
import { joinSpokenParts } from '../text/joinText';
import { formatStopDetails } from '../timetable/formatStop';
import { listStopRoutes } from '../timetable/lookup';
import type { Stop, Timetable } from '../timetable/model';
import { listDistinctRoutes, type RouteLabel } from '../timetable/routeCodes';
import { isStopServed } from './nearestStops';

export const UNSERVED_STOP_TEXT = 'No scheduled coaches';

const MAX_SPOKEN_ROUTE_COUNT = 5;

/**
 * Returns the text that replaces a row's route codes: the stop has no trips, or
 * the feed gives all its routes one code. Null when the codes are informative.
 */
export function formatStopRouteSummary(
  { routes }: Timetable,
  stop: Stop,
): string | null {
  if (!isStopServed(stop)) {
    return UNSERVED_STOP_TEXT;
  }
  const hasOneSharedCode =
    routes.length > 1 && routes.every(({ code }) => code === routes[0]?.code);
  return hasOneSharedCode ? formatCount(stop.routeIds.length, 'route') : null;
}

/** Returns "Ferrytoll, FER, routes 10, 12, 950 m away". */
export function formatSpokenStop(
  timetable: Timetable,
  stop: Stop,
  distance: string | null,
): string {
  return joinSpokenParts(
    stop.name,
    formatStopDetails(stop),
    formatStopRouteSummary(timetable, stop) ??
      formatSpokenRoutes(listStopRoutes(timetable, stop)),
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
