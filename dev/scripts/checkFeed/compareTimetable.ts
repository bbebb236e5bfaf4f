import sortBy from 'lodash/sortBy';
import { parseScheduledMinutes } from '../../../src/domain/feed/parseFields';
import { findRouteDirection } from '../../../src/domain/routes/routeDirection';
import { MINUTE_MS } from '../../../src/domain/time/durations';
import type { Timetable } from '../../../src/domain/timetable/model';
import type { TripInstance } from '../../../src/domain/timetable/tripInstance';
import { getGridCell } from '../../../src/domain/timetableGrid/gridCell';
import { getTimetableDay } from '../../../src/domain/timetableGrid/timetableDay';
import type { TimetableGrid } from '../../../src/domain/timetableGrid/timetableGrid';
import type { FeedTrip } from '../../fixtures/feedTypes';
import type { Comparison } from './comparison';
import type { ExpectedAnswers } from './expectedAnswers';

/** Compares the day's trips, and each column from top to bottom with the feed's stop times. */
export function compareTimetable(
  timetable: Timetable,
  feedTripsById: Map<string, FeedTrip>,
  answer: ExpectedAnswers['timetables'][number],
): Comparison {
  const { routeId, directionId, serviceDate, expectedTripIds } = answer;
  const routeDirection = findRouteDirection(timetable, answer);
  const day =
    routeDirection && getTimetableDay(timetable, routeDirection, serviceDate);
  const columns = day?.kind === 'grid' ? readColumns(day.grid) : [];
  const expectedColumns = expectedTripIds.map(tripId => ({
    tripId,
    calls: listFeedCalls(feedTripsById.get(tripId)),
  }));
  return {
    description: `timetable of route "${routeId}", direction ${directionId}, on ${serviceDate}`,
    actual: day && sortBy(columns, 'tripId'),
    expected: sortBy(expectedColumns, 'tripId'),
  };
}

function readColumns(grid: TimetableGrid) {
  return grid.columns.map(column => ({
    tripId: column.trip.id,
    calls: readColumn(grid, column),
  }));
}

/** Lists one call per stop: of a long stop's two rows, the second. */
function readColumn(grid: TimetableGrid, column: TripInstance): string[] {
  const cells = grid.rows.flatMap(row => {
    const cell = getGridCell(grid, row, column);
    return cell ? { ...cell, stopId: row.stop.id } : [];
  });
  return cells
    .filter((cell, index) => cell.stopIndex !== cells[index + 1]?.stopIndex)
    .map(
      ({ stopId, scheduled }) =>
        `${stopId} ${(scheduled - column.serviceDay.origin) / MINUTE_MS}`,
    );
}

/** Lists each departure, and the arrival at the last stop. */
function listFeedCalls(trip: FeedTrip | undefined): string[] {
  const stopTimes = sortBy(trip?.stopTimes, ({ sequence }) => Number(sequence));
  return stopTimes.map((stopTime, index) => {
    const time =
      index === stopTimes.length - 1
        ? stopTime.scheduledArrival
        : stopTime.scheduledDeparture;
    return `${stopTime.stopId} ${parseScheduledMinutes(time)}`;
  });
}
