import {
  formatSpokenTime,
  getDatedTime,
  type DatedTime,
} from '../days/datedTime';
import { joinSpokenParts } from '../text/joinText';
import {
  getScheduledArrival,
  getScheduledDeparture,
  type TripInstance,
} from '../timetable/tripInstance';
import type { Instant } from '../time/calendar';
import type { GridRow, TimetableGrid } from './timetableGrid';

export interface GridCell extends DatedTime {
  /** Index into the `stopIds` of the column's pattern. */
  stopIndex: number;
  scheduled: Instant;
  isArrival: boolean;
}

/** Returns null where the trip of `column` does not call at `row`. */
export function getGridCell(
  { date, timeZone }: TimetableGrid,
  row: GridRow,
  column: TripInstance,
): GridCell | null {
  const stopIndex = row.stopIndexByPattern.get(column.pattern);
  if (stopIndex === undefined) {
    return null;
  }
  const isLastStop = stopIndex === column.pattern.stopIds.length - 1;
  const isArrival = isLastStop || (row.kind === 'arrival' && stopIndex > 0);
  const scheduled = isArrival
    ? getScheduledArrival(column, stopIndex)
    : getScheduledDeparture(column, stopIndex);
  return {
    stopIndex,
    scheduled,
    isArrival,
    ...getDatedTime(scheduled, date, timeZone),
  };
}

/** Returns "Perth Broxden, arrives 10:20" or "Inchture, does not stop". */
export function formatSpokenCell(
  { date }: TimetableGrid,
  row: GridRow,
  cell: GridCell | null,
): string {
  const verb = cell?.isArrival ? 'arrives' : 'leaves';
  return joinSpokenParts(
    row.stop.name,
    cell ? `${verb} ${formatSpokenTime(cell, date)}` : 'does not stop',
  );
}
