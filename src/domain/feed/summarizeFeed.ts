import { getBounds } from '../geo/coordinates';
import { isStopServed } from '../stops/nearestStops';
import type { IsoDate } from '../time/calendar';
import type { Stop } from '../timetable/model';
import { FeedError } from './feedError';
import type { ConvertedRoute, FeedSummary } from './model';
import { isKnownPosition } from './parseFields';
import { visitItems, type Task } from './task';

/** The validity of a feed without trips, which makes every date out of date. */
const EPOCH_DATE = '1970-01-01';

export function* summarizeFeed(
  stops: Stop[],
  routes: ConvertedRoute[],
  skippedRecordCount: number,
): Task<FeedSummary> {
  let firstValidDate: IsoDate | undefined;
  let lastValidDate = EPOCH_DATE;
  let maxScheduledMinutes = 0;
  yield* visitItems(routes, ({ schedule }) => {
    for (const trip of schedule.patterns.flatMap(pattern => pattern.trips)) {
      if (!firstValidDate || trip.validFrom < firstValidDate) {
        firstValidDate = trip.validFrom;
      }
      if (trip.validTo > lastValidDate) {
        lastValidDate = trip.validTo;
      }
      const lastMinutes = trip.departureMinutes.at(-1) ?? 0;
      maxScheduledMinutes = Math.max(maxScheduledMinutes, lastMinutes);
    }
  });

  const servedStops = stops.filter(
    stop => isStopServed(stop) && isKnownPosition(stop.lat, stop.lon),
  );
  const bounds = getBounds(servedStops) ?? getBounds(stops);
  if (!bounds) {
    throw new FeedError('invalidResponse', 'stops has no valid record');
  }
  return {
    bounds,
    firstValidDate: firstValidDate ?? EPOCH_DATE,
    lastValidDate,
    maxScheduledMinutes,
    skippedRecordCount,
  };
}
