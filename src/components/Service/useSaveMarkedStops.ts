import { createSavedTrip } from '../../domain/savedTrips/savedStops';
import {
  hasPassengerStop,
  type PassengerStops,
} from '../../domain/service/passengerStops';
import type { Service } from '../../domain/service/service';
import { useSavedTripActions } from '../SavedTrips/useSavedTripActions';
import { showNotice } from '../ui/showNotice';

/** Returns a function that saves `markedStops` as a trip, or explains how to choose a stop when none is marked. */
export function useSaveMarkedStops(
  service: Service,
  markedStops: PassengerStops,
) {
  const { saveTrip } = useSavedTripActions();
  return function saveMarkedStops() {
    if (!hasPassengerStop(markedStops)) {
      showNotice({
        title: 'Choose your stop first',
        description: 'Tap the stop where you board or get off.',
      });
    } else if (saveTrip(createSavedTrip(service, markedStops))) {
      showNotice({
        title: 'Trip saved to Favorites',
        description: 'Tap your stop to set a reminder.',
      });
    }
  };
}
