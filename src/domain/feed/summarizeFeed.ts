import max from 'lodash/max';
import min from 'lodash/min';
import { getBounds } from '../geo/coordinates';
import type { Stop } from '../timetable/model';
import { FeedError } from './feedError';
import type { ConvertedRoute, FeedSummary } from './model';

/** The validity of a feed without trips, which makes every date out of date. */
const EPOCH_DATE = '1970-01-01';

export function summarizeFeed(
  stops: Stop[],
  routes: ConvertedRoute[],
  skippedRecordCount: number,
): FeedSummary {
  const servedStops = stops.filter(stop => stop.routeIds.length > 0);
  const bounds = getBounds(servedStops) ?? getBounds(stops);
  if (!bounds) {
    throw new FeedError('invalidResponse', 'stops has no valid record');
  }
  const trips = routes.flatMap(({ schedule }) =>
    schedule.patterns.flatMap(pattern => pattern.trips),
  );
  return {
    bounds,
    firstValidDate: min(trips.map(trip => trip.validFrom)) ?? EPOCH_DATE,
    lastValidDate: max(trips.map(trip => trip.validTo)) ?? EPOCH_DATE,
    maxScheduledMinutes:
      max(trips.map(trip => trip.departureMinutes.at(-1))) ?? 0,
    skippedRecordCount,
  };
}
