import {
  addDays,
  countDaysBetween,
  getLocalDate,
  type Instant,
  type IsoDate,
} from '../time/calendar';
import { formatClockTime, formatWeekday } from '../time/formatTime';

/** A clock time in the context of a selected date. */
export interface DatedTime {
  clockTime: string;
  /** Days after the selected date: 1 after midnight. */
  dayOffset: number;
}

export function getDatedTime(
  instant: Instant,
  contextDate: IsoDate,
  timeZone: string,
): DatedTime {
  return {
    clockTime: formatClockTime(instant, timeZone),
    dayOffset: countDaysBetween(contextDate, getLocalDate(instant, timeZone)),
  };
}

/** Returns "+1"; "−1" for the hour that a clock change moves to the day before. */
export function formatDayOffset(dayOffset: number): string {
  return dayOffset < 0 ? `−${-dayOffset}` : `+${dayOffset}`;
}

/** Returns "10:20", or "00:05 on Saturday" on another date than `contextDate`. */
export function formatSpokenTime(
  { clockTime, dayOffset }: DatedTime,
  contextDate: IsoDate,
): string {
  return dayOffset === 0
    ? clockTime
    : `${clockTime} on ${formatWeekday(addDays(contextDate, dayOffset))}`;
}
