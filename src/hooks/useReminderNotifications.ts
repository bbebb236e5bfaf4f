import pLimit from 'p-limit';
import { useEffect, useState } from 'react';
import { usePersistentValue } from '../contexts/PersistentValuesContext';
import type { Clock, NotificationAdapter } from '../contexts/platformAdapters';
import { usePlatformAdapters } from '../contexts/PlatformAdaptersContext';
import {
  createReminderRecord,
  getReminderChanges,
  type ReminderRecords,
} from '../domain/savedTrips/reminderChanges';
import type { PlannedReminder } from '../domain/savedTrips/reminderPlan';
import type { PersistentValue } from '../persistence/persistentValue';
import { reminderRecordsDefinition } from '../persistence/reminderRecordsDefinition';
import { useIsForeground } from './useDeviceState';
import { useNotificationPermission } from './useNotificationPermission';

/**
 * Makes the phone's pending notifications match `plannedReminders` whenever they, the
 * permission or the app state change. `onError` reports a refusal by the phone.
 */
export function useReminderNotifications(
  plannedReminders: PlannedReminder[],
  onError: () => void,
): void {
  const { notifications, clock } = usePlatformAdapters();
  const { permission } = useNotificationPermission();
  const records = usePersistentValue(reminderRecordsDefinition);
  const isForeground = useIsForeground();
  const [runSerially] = useState(() => pLimit(1));

  useEffect(() => {
    // The plan is empty until the first check, which must not cancel anything.
    if (permission === undefined) {
      return;
    }
    runSerially(() =>
      reconcileNotifications(plannedReminders, notifications, records, clock),
    ).catch(onError);
  }, [
    clock,
    isForeground,
    notifications,
    onError,
    permission,
    plannedReminders,
    records,
    runSerially,
  ]);
}

async function reconcileNotifications(
  plannedReminders: PlannedReminder[],
  notifications: NotificationAdapter,
  records: PersistentValue<ReminderRecords>,
  clock: Clock,
): Promise<void> {
  const pendingIds = await notifications.listPendingNotificationIds();
  const { toSchedule, idsToCancel, retainedRecords } = getReminderChanges(
    plannedReminders,
    records.getValue(),
    pendingIds,
    clock.getNow(),
  );
  records.setValue(retainedRecords);
  // In parallel, since the phone suspends the app soon after it leaves the foreground.
  await Promise.all([
    ...toSchedule.map(async reminder => {
      await notifications.scheduleNotification(reminder);
      records.setValue({
        ...records.getValue(),
        [reminder.id]: createReminderRecord(reminder),
      });
    }),
    ...idsToCancel.map(id => notifications.cancelNotification(id)),
  ]);
}
