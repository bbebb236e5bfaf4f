import minBy from 'lodash/minBy';
import { findNextTripDeparture } from '../days/operatingDates';
import { getItem } from '../getItem';
import { joinMetadata } from '../text/joinText';
import { getLocalDate, type Instant } from '../time/calendar';
import { MINUTE_MS } from '../time/durations';
import { formatClockTime, formatRelativeDay } from '../time/formatTime';
import { getStop } from '../timetable/lookup';
import type { Timetable } from '../timetable/model';
import { listDirectionPatterns, type RouteDirection } from './routeDirection';

/** Returns "From Dundee Seagate · next 10:15" for the direction's next trip to start. */
export function formatDirectionSummary(
  timetable: Timetable,
  routeDirection: RouteDirection,
  now: Instant,
): string {
  const { timeZone } = timetable;
  const starts = listDirectionPatterns(timetable, routeDirection).flatMap(
    ({ stopIds, trips }) =>
      trips.map(trip => ({
        stopId: getItem(stopIds, 0),
        departure: findNextTripDeparture(trip, 0, now - MINUTE_MS, timeZone),
      })),
  );
  if (starts.length === 0) {
    return 'No scheduled coaches';
  }
  const next = minBy(starts, start => start.departure);
  if (next?.departure === undefined) {
    return getLocalDate(now, timeZone) > timetable.lastValidDate
      ? 'Timetable out of date'
      : 'No more scheduled coaches';
  }
  const time = formatClockTime(next.departure, timeZone);
  const day = formatRelativeDay(next.departure, now, timeZone);
  return joinMetadata(
    `From ${getStop(timetable, next.stopId).name}`,
    day ? `next ${time} (${day})` : `next ${time}`,
  );
}
