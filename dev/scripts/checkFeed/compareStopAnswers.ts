import { getDepartureBoard } from '../../../src/domain/departures/departureBoard';
import { NO_LIVE_DEPARTURES } from '../../../src/domain/departures/departureCandidates';
import { findNextDeparture } from '../../../src/domain/departures/nextDeparture';
import { getDistanceMeters } from '../../../src/domain/geo/coordinates';
import { isStopItem, listStopItems } from '../../../src/domain/stops/stopList';
import type { Timetable } from '../../../src/domain/timetable/model';
import type { Comparison } from './comparison';
import type { ExpectedAnswers } from './expectedAnswers';

const DISTANCE_TOLERANCE_METERS = 1;

interface DepartureFields {
  tripId: string;
  serviceDate?: string;
  sequence?: number;
  scheduled: number | string;
}

export function compareDepartures(
  timetable: Timetable,
  answer: ExpectedAnswers['departures'][number],
): Comparison {
  const now = Date.parse(answer.now);
  const stop = timetable.findStop(answer.stopId);
  return {
    description: `departures of stop "${answer.stopId}" at ${answer.now}`,
    actual:
      stop &&
      describeDepartures(
        getDepartureBoard(
          timetable,
          stop,
          NO_LIVE_DEPARTURES,
          now,
        ).upcoming.map(entry => ({ ...entry, ...entry.call })),
        findNextDeparture(timetable, stop, NO_LIVE_DEPARTURES, now)?.scheduled,
      ),
    expected: describeDepartures(
      answer.expectedDepartures,
      answer.expectedNextScheduled,
    ),
  };
}

/** `times` keeps the list's order; `calls` is sorted, since ties may be in any order. */
function describeDepartures(
  departures: DepartureFields[],
  nextScheduled: number | string | null | undefined,
) {
  const formatInstant = (time: number | string) => new Date(time).toISOString();
  return {
    times: departures.map(({ scheduled }) => formatInstant(scheduled)),
    calls: departures
      .map(
        ({ scheduled, tripId, serviceDate, sequence }) =>
          `${formatInstant(scheduled)} ${tripId} ${serviceDate} ${sequence}`,
      )
      .sort(),
    next: nextScheduled ? formatInstant(nextScheduled) : null,
  };
}

export function compareSearch(
  timetable: Timetable,
  { query, expectedStopIds }: ExpectedAnswers['searches'][number],
): Comparison {
  const stops = listStopItems(timetable.stops, query, null).filter(isStopItem);
  return {
    description: `search for "${query}"`,
    actual: stops.map(stop => stop.id).sort(),
    expected: [...expectedStopIds].sort(),
  };
}

export function compareNearest(
  timetable: Timetable,
  { expectedDistancesMeters, ...origin }: ExpectedAnswers['nearest'][number],
): Comparison {
  const stops = listStopItems(timetable.stops, '', origin).filter(isStopItem);
  return {
    description: `stops nearest to ${origin.lat}, ${origin.lon}`,
    actual: stops.map((stop, index) => {
      const meters = getDistanceMeters(origin, stop);
      const expectedMeters = expectedDistancesMeters[index] ?? NaN;
      return Math.abs(meters - expectedMeters) <= DISTANCE_TOLERANCE_METERS
        ? expectedMeters
        : meters;
    }),
    expected: expectedDistancesMeters,
  };
}
