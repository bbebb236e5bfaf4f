import { useEffect } from 'react';
import { usePersistentValue } from '../contexts/PersistentValuesContext';
import { usePlatformAdapters } from '../contexts/PlatformAdaptersContext';
import { refreshSavedTrip } from '../domain/savedTrips/savedStops';
import { removeExpiredTrips } from '../domain/savedTrips/savedTrip';
import { savedTripsDefinition } from '../persistence/savedTripsDefinition';
import { useLastKnownTrips } from './useLastKnownTrips';
import { useOptionalTimetable } from './useTimetable';

/** After each render, updates saved trips from the timetable and removes those that are over. */
export function useSavedTripMaintenance(): void {
  const { clock } = usePlatformAdapters();
  const { getValue, setValue } = usePersistentValue(savedTripsDefinition);
  const timetable = useOptionalTimetable();
  const lastKnownTrips = useLastKnownTrips();

  useEffect(() => {
    const trips = getValue().map(trip =>
      timetable ? refreshSavedTrip(timetable, trip) : trip,
    );
    // An unchanged list is not written, and the next render repeats a failed write.
    setValue(removeExpiredTrips(trips, lastKnownTrips, clock.getNow()));
  });
}
