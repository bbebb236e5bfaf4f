import { usePersistentValue } from '../../contexts/PersistentValuesContext';
import { usePlatformAdapters } from '../../contexts/PlatformAdaptersContext';
import {
  MAX_SAVED_TRIP_COUNT,
  removeSavedTrip,
  upsertSavedTrip,
  type SavedTrip,
} from '../../domain/savedTrips/savedTrip';
import { savedTripsDefinition } from '../../persistence/savedTripsDefinition';
import { reportWriteResult, showNotice } from '../ui/showNotice';

/** Returns the changes that a user can make to saved trips, each with its feedback. */
export function useSavedTripActions() {
  const { triggerHaptic } = usePlatformAdapters();
  const { getValue, setValue } = usePersistentValue(savedTripsDefinition);

  function writeTrips(trips: SavedTrip[]): boolean {
    const isSaved = reportWriteResult(setValue(trips));
    if (isSaved) {
      triggerHaptic('selection');
    }
    return isSaved;
  }

  /** Returns false, after showing the reason, when `trip` was not stored. */
  function saveTrip(trip: SavedTrip): boolean {
    const trips = upsertSavedTrip(getValue(), trip);
    if (trips) {
      return writeTrips(trips);
    }
    triggerHaptic('warning');
    showNotice({
      title: 'Saved trips limit reached',
      description: `You can keep ${MAX_SAVED_TRIP_COUNT} trips. Remove one in Favorites to add another.`,
    });
    return false;
  }

  function removeTrip(trip: SavedTrip): void {
    if (writeTrips(removeSavedTrip(getValue(), trip))) {
      showNotice({
        title: 'Trip removed',
        action: { label: 'Undo', onPress: () => saveTrip(trip) },
      });
    }
  }

  return { saveTrip, removeTrip };
}
