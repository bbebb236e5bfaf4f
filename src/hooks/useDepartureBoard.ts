import { useEffect } from 'react';
import { useLiveFeedContext } from '../contexts/LiveFeedContext';
import { getDepartureBoard } from '../domain/departures/departureBoard';
import { listUncachedDepartures } from '../domain/departures/departureCandidates';
import type { LiveDeparture } from '../domain/live/model';
import type { Stop } from '../domain/timetable/model';
import { useClockSelector } from './useClockSelector';
import { useLastKnownTrips } from './useLastKnownTrips';
import { useLiveDepartures } from './useLiveDepartures';
import { useTimetable } from './useTimetable';
import { useRefreshTimetable } from './useTimetableRefresh';

/** Returns the stop's cached departures merged with its live response. */
export function useDepartureBoard(stop: Stop, isEnabled: boolean) {
  const timetable = useTimetable();
  const lastKnownTrips = useLastKnownTrips();
  const { response, isOnline, isLoading, banner, refresh } = useLiveDepartures(
    stop.id,
    isEnabled,
  );
  useRefreshForUncachedTrips(stop, response?.data);
  const board = useClockSelector(now =>
    isEnabled
      ? getDepartureBoard(
          timetable,
          stop,
          { response, isOnline, lastKnownTrips },
          now,
        )
      : null,
  );
  return {
    board,
    observedAt: response?.observedAt,
    isLoading,
    banner,
    refresh,
  };
}

/** Refreshes the timetable once for each live trip that it lacks. */
function useRefreshForUncachedTrips(
  stop: Stop,
  departures: LiveDeparture[] | undefined,
): void {
  const timetable = useTimetable();
  const refreshTimetable = useRefreshTimetable();
  const { refreshedTripIds } = useLiveFeedContext();
  useEffect(() => {
    const newTripIds = listUncachedDepartures(timetable, stop, departures ?? [])
      .map(({ tripId }) => tripId)
      .filter(tripId => !refreshedTripIds.has(tripId));
    if (newTripIds.length > 0) {
      newTripIds.forEach(tripId => refreshedTripIds.add(tripId));
      refreshTimetable();
    }
  }, [departures, refreshedTripIds, refreshTimetable, stop, timetable]);
}
