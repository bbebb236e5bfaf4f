import { SECOND_MS } from '../../domain/time/durations';
import { useForegroundTick } from '../../hooks/useForegroundTick';
import { usePlannedReminders } from '../../hooks/usePlannedReminders';
import { useReminderNotifications } from '../../hooks/useReminderNotifications';
import { useSavedTripMaintenance } from '../../hooks/useSavedTripMaintenance';
import { useSavedTrips } from '../../hooks/useSavedTrips';
import { showNotice } from '../ui/showNotice';

/** The longest time until stale live data or an expired trip is noticed. */
const CHECK_INTERVAL_MS = 5 * SECOND_MS;

/** Keeps saved trips and their reminders up to date on every screen. Mount it once. */
export function SavedTripMonitor() {
  const trips = useSavedTrips();
  useForegroundTick(CHECK_INTERVAL_MS, trips.length > 0);
  useSavedTripMaintenance();
  useReminderNotifications(usePlannedReminders(trips), showReminderError);
  return null;
}

function showReminderError() {
  showNotice({
    title: "Couldn't update your reminder",
    description: 'Open your trip and choose the reminder again.',
  });
}
