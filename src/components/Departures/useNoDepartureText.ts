import { formatNoDeparture } from '../../domain/departures/formatNoDeparture';
import type { Stop } from '../../domain/timetable/model';
import { useTimetable } from '../../hooks/useTimetable';
import { useToday } from '../../hooks/useToday';

/** Returns the text that replaces the next departure of `stop` when it has none. */
export function useNoDepartureText(stop: Stop): string {
  return formatNoDeparture(useTimetable(), stop, useToday());
}
