import { getDirectCoachDay } from '../domain/directCoaches/directCoachDay';
import type { StopPair } from '../domain/directCoaches/reachableStops';
import type { IsoDate } from '../domain/time/calendar';
import { useClockSelector } from './useClockSelector';
import { useLastKnownTrips } from './useLastKnownTrips';
import { useLiveDepartures } from './useLiveDepartures';
import { useTimetable } from './useTimetable';
import { useToday } from './useToday';

/** Returns the direct coaches of `date`; today's carry the From stop's live data. */
export function useDirectCoachDay(stops: StopPair, date: IsoDate) {
  const timetable = useTimetable();
  const lastKnownTrips = useLastKnownTrips();
  const isToday = date === useToday();
  const { response, isOnline, banner, refresh } = useLiveDepartures(
    stops.from.id,
    isToday,
  );
  const live = { response, isOnline, lastKnownTrips };
  const day = useClockSelector(now =>
    getDirectCoachDay(timetable, stops, date, live, now),
  );
  const showsLiveTimes = isToday && day.remaining.length > 0;
  return { day, banner: showsLiveTimes ? banner : null, refresh };
}
