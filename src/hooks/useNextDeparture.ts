import { useLiveFeedContext } from '../contexts/LiveFeedContext';
import { findNextDeparture } from '../domain/departures/nextDeparture';
import type { Stop } from '../domain/timetable/model';
import { useClockSelector } from './useClockSelector';
import { useLiveDepartures } from './useLiveDepartures';
import { useTimetable } from './useTimetable';

/** Returns the stop's next running departure within 7 days, with live times. */
export function useNextDeparture(stop: Stop) {
  const timetable = useTimetable();
  const { lastKnownStore } = useLiveFeedContext();
  const { response, isOnline, banner, refresh } = useLiveDepartures(stop.id);
  // Reads the store on each tick. A subscription would re-render 30 favorites for each response.
  const departure = useClockSelector(now =>
    findNextDeparture(
      timetable,
      stop,
      { response, isOnline, lastKnownTrips: lastKnownStore.getValue() },
      now,
    ),
  );
  return { departure, banner, refresh };
}
