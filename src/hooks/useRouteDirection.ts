import { useMemo } from 'react';
import {
  findRouteDirection,
  type RouteDirection,
  type RouteDirectionId,
} from '../domain/routes/routeDirection';
import { useOptionalTimetable } from './useTimetable';

/** Returns undefined for unknown ids, and until a timetable is cached. */
export function useRouteDirection({
  routeId,
  directionId,
}: RouteDirectionId): RouteDirection | undefined {
  const timetable = useOptionalTimetable();
  return useMemo(
    () =>
      timetable
        ? findRouteDirection(timetable, { routeId, directionId })
        : undefined,
    [directionId, routeId, timetable],
  );
}
