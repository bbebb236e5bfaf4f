import { usePersistentValue } from '../contexts/PersistentValuesContext';
import type { ReminderRecords } from '../domain/savedTrips/reminderChanges';
import type { SavedTrip } from '../domain/savedTrips/savedTrip';
import { reminderRecordsDefinition } from '../persistence/reminderRecordsDefinition';
import { savedTripsDefinition } from '../persistence/savedTripsDefinition';
import { useObservedSelector, useObservedValue } from './useObservedValue';

export function useSavedTrips(): SavedTrip[] {
  return useObservedValue(usePersistentValue(savedTripsDefinition));
}

export function useSavedTripCount(): number {
  return useObservedSelector(
    usePersistentValue(savedTripsDefinition),
    trips => trips.length,
  );
}

export function useReminderRecords(): ReminderRecords {
  return useObservedValue(usePersistentValue(reminderRecordsDefinition));
}
