import { usePlatformAdapters } from '../contexts/PlatformAdaptersContext';
import { isResponseCurrent } from '../domain/live/liveResponse';
import { isReminderSent } from '../domain/savedTrips/reminderChanges';
import {
  needsLiveTimes,
  planReminders,
  type PlannedReminder,
} from '../domain/savedTrips/reminderPlan';
import { hasReminder } from '../domain/savedTrips/reminderStatus';
import type { SavedTrip } from '../domain/savedTrips/savedTrip';
import { getTripInstanceKey } from '../domain/timetable/tripInstance';
import { useIsForeground, useIsOnline } from './useDeviceState';
import { useLastKnownTrips } from './useLastKnownTrips';
import { useLiveQueries } from './useLiveQueries';
import { slowLiveTripResource } from './useLiveTrip';
import { useNotificationPermission } from './useNotificationPermission';
import { useReminderRecords } from './useSavedTrips';
import { useStableValue } from './useStableValue';
import { useOptionalTimetable } from './useTimetable';

/** Plans the reminders that the phone can deliver, and polls those trips whose reminder is near. */
export function usePlannedReminders(
  savedTrips: SavedTrip[],
): PlannedReminder[] {
  const { clock, configuration } = usePlatformAdapters();
  const timetable = useOptionalTimetable();
  const lastKnownTrips = useLastKnownTrips();
  const records = useReminderRecords();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const { permission } = useNotificationPermission();
  const trips = permission === 'granted' ? savedTrips.filter(hasReminder) : [];
  const now = clock.getNow();

  const polledTrips = trips.filter(trip =>
    needsLiveTimes(trip, id => isReminderSent(records[id], now), now),
  );
  useLiveQueries(slowLiveTripResource, useTripIds(polledTrips), isForeground);
  // Requests nothing. A screen can load a trip long before it is polled here.
  const { responses } = useLiveQueries(
    slowLiveTripResource,
    useTripIds(trips),
    false,
  );

  return useStableValue(
    trips.flatMap((trip, index) => {
      const response = responses[index];
      const live = {
        response,
        isCurrent: isResponseCurrent(response, now, isOnline),
        lastKnown: lastKnownTrips[getTripInstanceKey(trip)],
      };
      return planReminders(trip, {
        timetable,
        timeZone: configuration.timeZone,
        live,
        records,
        isForeground,
        now,
      });
    }),
  );
}

function useTripIds(trips: SavedTrip[]) {
  return useStableValue(
    trips.map(({ tripId, serviceDate }) => ({ tripId, serviceDate })),
  );
}
