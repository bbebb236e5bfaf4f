import isEqual from 'lodash/isEqual';
import sumBy from 'lodash/sumBy';
import type { Timetable } from '../../../src/domain/timetable/model';
import { buildTimetable } from '../../fixtures/buildTimetable';
import type { Feed } from '../../fixtures/feedTypes';
import {
  compareDepartures,
  compareNearest,
  compareSearch,
} from './compareStopAnswers';
import { compareTimetable } from './compareTimetable';
import type { Comparison } from './comparison';
import type { ExpectedAnswers } from './expectedAnswers';

const MAX_PRINTED_MISMATCHES = 10;

export interface FeedReport {
  lines: string[];
  isSuccessful: boolean;
}

/** Loads `feed` as the app does, and compares the app's answers with `answers`. */
export function checkFeed(
  feed: Feed,
  answers: ExpectedAnswers | null,
): FeedReport {
  const timetable = buildTimetable(feed);
  const countLines = describeCounts(feed, timetable);
  if (!answers) {
    return { lines: countLines, isSuccessful: true };
  }
  const tripsById = new Map(feed.trips.map(trip => [String(trip?.id), trip]));
  const comparisons = [
    ...answers.departures.map(answer => compareDepartures(timetable, answer)),
    ...answers.timetables.map(answer =>
      compareTimetable(timetable, tripsById, answer),
    ),
    ...answers.searches.map(answer => compareSearch(timetable, answer)),
    ...answers.nearest.map(answer => compareNearest(timetable, answer)),
  ];
  const mismatches = comparisons.filter(
    ({ actual, expected }) => !isEqual(actual, expected),
  );
  return {
    lines: [
      ...countLines,
      ...mismatches.slice(0, MAX_PRINTED_MISMATCHES).flatMap(describeMismatch),
      `${comparisons.length - mismatches.length} of ${comparisons.length} match`,
    ],
    isSuccessful: mismatches.length === 0,
  };
}

function describeCounts(feed: Feed, timetable: Timetable): string[] {
  const patterns = timetable.routes.flatMap(
    route => timetable.getRouteSchedule(route.id).patterns,
  );
  const tripCount = sumBy(patterns, ({ trips }) => trips.length);
  const stopTimeCount = sumBy(
    patterns,
    ({ trips, stopIds }) => trips.length * stopIds.length,
  );
  const describeCount = (loadedCount: number, received: unknown[]) =>
    `${loadedCount} loaded, ${received.length - loadedCount} skipped`;
  return [
    `Stops: ${describeCount(timetable.stops.length, feed.stops)}`,
    `Routes: ${describeCount(timetable.routes.length, feed.routes)}`,
    `Trips: ${describeCount(tripCount, feed.trips)}`,
    `Stop times: ${stopTimeCount} loaded`,
    `Valid: ${timetable.firstValidDate} to ${timetable.lastValidDate}, ${timetable.timeZone}`,
    `Skipped records: ${timetable.skippedRecordCount}`,
  ];
}

function describeMismatch({ description, actual, expected }: Comparison) {
  return [
    `Mismatch: ${description}`,
    `  expected: ${JSON.stringify(expected)}`,
    `  actual:   ${JSON.stringify(actual)}`,
  ];
}
