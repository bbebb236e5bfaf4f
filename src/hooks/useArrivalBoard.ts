import compact from 'lodash/compact';
import maxBy from 'lodash/maxBy';
import {
  getArrivalBoard,
  selectTrackedArrivals,
} from '../domain/departures/arrivalBoard';
import { selectLiveBanner } from '../domain/live/liveBanner';
import type { Stop } from '../domain/timetable/model';
import { useClockSelector } from './useClockSelector';
import { useIsOnline, useIsScreenActive } from './useDeviceState';
import { useLastKnownTrips } from './useLastKnownTrips';
import { useLiveQueries } from './useLiveQueries';
import { slowLiveTripResource } from './useLiveTrip';
import { useTimetable } from './useTimetable';

/** Returns the stop's arrivals, with live times from a bounded number of live trips. */
export function useArrivalBoard(stop: Stop, isEnabled: boolean) {
  const timetable = useTimetable();
  const isOnline = useIsOnline();
  const lastKnownTrips = useLastKnownTrips();
  const trackedIds = useClockSelector(now =>
    isEnabled
      ? selectTrackedArrivals(timetable, stop, lastKnownTrips, now)
      : [],
  );
  const queries = useLiveQueries(
    slowLiveTripResource,
    trackedIds,
    useIsScreenActive(),
  );
  const responses = compact(queries.responses);
  const board = useClockSelector(now =>
    isEnabled
      ? getArrivalBoard(
          timetable,
          stop,
          { responses, isOnline, lastKnownTrips },
          now,
        )
      : null,
  );
  return {
    board,
    observedAt: maxBy(responses, 'observedAt')?.observedAt,
    isLoading: queries.isLoading && responses.length === 0,
    banner: selectLiveBanner({ isOnline, hasError: queries.hasError }),
    refresh: queries.refresh,
  };
}
