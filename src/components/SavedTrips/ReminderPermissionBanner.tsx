import { usePlatformAdapters } from '../../contexts/PlatformAdaptersContext';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { MessageBanner } from '../ui/MessageBanner';
import { showNotice } from '../ui/showNotice';

/** Explains why a chosen reminder is not set. Renders nothing while the phone can deliver it. */
export function ReminderPermissionBanner() {
  const { externalApps } = usePlatformAdapters();
  const { permission } = useNotificationPermission();
  if (permission === undefined || permission === 'granted') {
    return null;
  }
  const isAlarmSetting = permission === 'exactAlarmsDenied';

  function openSettings() {
    externalApps
      .openSettings(isAlarmSetting ? 'exactAlarms' : 'notifications')
      .catch(() => showNotice({ title: "Couldn't open Settings" }));
  }

  return (
    <MessageBanner
      tone="warning"
      icon="bell-off-outline"
      message={
        isAlarmSetting
          ? 'Reminder not set. Allow alarms and reminders so it comes on time.'
          : 'Reminder not set. Notifications are off for Waypost.'
      }
      action={{ label: 'Open settings', onPress: openSettings }}
    />
  );
}
