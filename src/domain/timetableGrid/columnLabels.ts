import minBy from 'lodash/minBy';
import { getLocalDate, type Instant } from '../time/calendar';
import { MINUTE_MS } from '../time/durations';
import {
  getScheduledArrival,
  getScheduledDeparture,
  type TripInstance,
} from '../timetable/tripInstance';
import type { TimetableGrid } from './timetableGrid';

export type ColumnLabel = 'next' | 'running' | 'only' | 'first' | 'last';

/** Returns each column's label by the schedule alone; null for a column without one. */
export function listColumnLabels(
  grid: TimetableGrid,
  now: Instant,
): (ColumnLabel | null)[] {
  const nextIndex = findNextColumnIndex(grid, now);
  const lastIndex = grid.columns.length - 1;
  return grid.columns.map((column, index) => {
    if (index === nextIndex) {
      return 'next';
    }
    if (isRunning(column, now)) {
      return 'running';
    }
    if (index === lastIndex) {
      return index === 0 ? 'only' : 'last';
    }
    return index === 0 ? 'first' : null;
  });
}

/** Returns the column to open at: today's next trip, else its last; the first on other dates. */
export function getOpeningColumnIndex(
  grid: TimetableGrid,
  now: Instant,
): number {
  const isToday = grid.date === getLocalDate(now, grid.timeZone);
  return (
    findNextColumnIndex(grid, now) ?? (isToday ? grid.columns.length - 1 : 0)
  );
}

/** A future date has no next trip, since an earlier date may have trips before it. */
export function findNextColumnIndex(
  { date, timeZone, columns }: TimetableGrid,
  now: Instant,
): number | undefined {
  if (date > getLocalDate(now, timeZone)) {
    return undefined;
  }
  const nextTrip = minBy(
    columns.filter(column => !hasStarted(column, now)),
    column => getScheduledDeparture(column, 0),
  );
  return nextTrip && columns.indexOf(nextTrip);
}

function hasStarted(column: TripInstance, now: Instant): boolean {
  return now > getScheduledDeparture(column, 0) + MINUTE_MS;
}

function isRunning(column: TripInstance, now: Instant): boolean {
  const lastStopIndex = column.pattern.stopIds.length - 1;
  return (
    hasStarted(column, now) && now < getScheduledArrival(column, lastStopIndex)
  );
}
