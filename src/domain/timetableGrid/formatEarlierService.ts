import { getItem } from '../getItem';
import { formatClockTime, formatWeekday } from '../time/formatTime';
import type { EarlierService } from './timetableDay';

/** Returns "The 14:15 coach on this day is in Saturday’s timetable". */
export function formatEarlierService(
  { serviceDate, startTimes }: EarlierService,
  timeZone: string,
): string {
  const firstTime = formatClockTime(getItem(startTimes, 0), timeZone);
  const weekday = formatWeekday(serviceDate);
  return startTimes.length === 1
    ? `The ${firstTime} coach on this day is in ${weekday}’s timetable`
    : `${startTimes.length} coaches on this day, from ${firstTime}, are in ${weekday}’s timetable`;
}
