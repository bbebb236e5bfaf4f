import { UNSERVED_STOP_TEXT } from '../stops/formatSpokenStop';
import { isStopServed } from '../stops/nearestStops';
import type { IsoDate } from '../time/calendar';
import type { Stop, Timetable } from '../timetable/model';

/** Returns the reason why `findNextDeparture` found nothing for `stop`. */
export function formatNoDeparture(
  timetable: Timetable,
  stop: Stop,
  today: IsoDate,
): string {
  if (!isStopServed(stop)) {
    return UNSERVED_STOP_TEXT;
  }
  return today > timetable.lastValidDate
    ? 'Timetable out of date'
    : 'No departures in the next 7 days';
}
