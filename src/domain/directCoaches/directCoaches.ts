import min from 'lodash/min';
import sortBy from 'lodash/sortBy';
import { findNextTripDeparture, getDateRange } from '../days/operatingDates';
import type { CallTiming } from '../departures/callTiming';
import {
  listDepartureCandidates,
  type LiveDepartureState,
} from '../departures/departureCandidates';
import { getLocalDate, type Instant, type IsoDate } from '../time/calendar';
import type { StopPattern, Timetable } from '../timetable/model';
import { listCallIndexes, type StopCall } from '../timetable/stopCalls';
import { listStopPatterns, type StopPair } from './reachableStops';

/** A departure from the From stop whose trip later calls at the To stop. */
export interface DirectCoach extends CallTiming {
  call: StopCall;
  /** Index of the To stop in the pattern's `stopIds`. */
  toStopIndex: number;
}

/** Lists the coaches that are scheduled to leave on the calendar date `date`, in that order. */
export function listDirectCoaches(
  timetable: Timetable,
  stops: StopPair,
  date: IsoDate,
  live: LiveDepartureState,
  now: Instant,
): DirectCoach[] {
  const range = getDateRange(date, timetable.timeZone);
  const coaches = listDepartureCandidates(
    timetable,
    stops.from,
    live,
    range,
    now,
  ).flatMap(({ call, ...timing }) => {
    // A live departure that the cache lacks has no known stops.
    if (!call) {
      return [];
    }
    const toStopIndex = findToStopIndex(call.pattern, call.stopIndex, stops);
    return toStopIndex === undefined ? [] : { ...timing, call, toStopIndex };
  });
  return sortBy(coaches, coach => coach.scheduled);
}

/** Returns the first calendar date after `date` with a direct coach. */
export function findNextDirectCoachDate(
  timetable: Timetable,
  stops: StopPair,
  date: IsoDate,
): IsoDate | null {
  const { timeZone } = timetable;
  const nextDateStart = getDateRange(date, timeZone).to + 1;
  const departures = listStopPatterns(timetable, stops.from).flatMap(pattern =>
    listCallIndexes(pattern, stops.from.id, 'departure')
      .filter(index => findToStopIndex(pattern, index, stops) !== undefined)
      .flatMap(index =>
        pattern.trips.map(trip =>
          findNextTripDeparture(trip, index, nextDateStart, timeZone),
        ),
      ),
  );
  const departure = min(departures);
  return departure === undefined ? null : getLocalDate(departure, timeZone);
}

/**
 * Returns the first call at the To stop after `fromStopIndex`. Returns undefined
 * when a loop returns to the From stop first: the later call is the same ride, shorter.
 */
function findToStopIndex(
  { stopIds }: StopPattern,
  fromStopIndex: number,
  { from, to }: StopPair,
): number | undefined {
  const toStopIndex = stopIds.indexOf(to.id, fromStopIndex + 1);
  const isLastBoarding =
    toStopIndex !== -1 &&
    stopIds.lastIndexOf(from.id, toStopIndex) === fromStopIndex;
  return isLastBoarding ? toStopIndex : undefined;
}
