import escape from 'lodash/escape';
import { Platform } from 'react-native';
import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  TriggerType,
  type NotificationSettings,
} from 'react-native-notify-kit';
import type {
  NotificationAdapter,
  NotificationPermission,
  ScheduledNotification,
} from '../contexts/platformAdapters';
import { lightColors } from '../theme/colors';

const reminderChannel = {
  id: 'tripReminders',
  name: 'Trip reminders',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

async function getPermission({
  authorizationStatus,
  android,
}: NotificationSettings): Promise<NotificationPermission> {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  if (
    authorizationStatus === AuthorizationStatus.DENIED ||
    (await notifee.isChannelBlocked(reminderChannel.id))
  ) {
    return 'notificationsDenied';
  }
  // Without exact alarms the library schedules an inexact one, which can be an hour late.
  return android.alarm === AndroidNotificationSetting.DISABLED
    ? 'exactAlarmsDenied'
    : 'granted';
}

/** On Android the library parses the title and body as HTML. */
function toNotificationText(text: string): string {
  return Platform.OS === 'android' ? escape(text) : text;
}

async function scheduleNotification(notification: ScheduledNotification) {
  const { id, title, body, url, triggerAt } = notification;
  await notifee.createChannel(reminderChannel);
  await notifee.createTriggerNotification(
    {
      id,
      title: toNotificationText(title),
      body: toNotificationText(body),
      data: { url },
      android: {
        channelId: reminderChannel.id,
        category: AndroidCategory.REMINDER,
        smallIcon: 'ic_notification',
        color: lightColors.accent,
        // Android 7 has no channels and reads these two from the notification.
        importance: reminderChannel.importance,
        sound: reminderChannel.sound,
      },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: triggerAt,
      alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
    },
  );
}

/** Local notifications only. Presses arrive through `createDeviceDeepLinks`. */
export const deviceNotifications: NotificationAdapter = {
  checkNotificationPermission: () =>
    notifee.getNotificationSettings().then(getPermission),
  requestNotificationPermission: () =>
    notifee.requestPermission({ badge: false }).then(getPermission),
  scheduleNotification,
  cancelNotification: id => notifee.cancelTriggerNotification(id),
  listPendingNotificationIds: () => notifee.getTriggerNotificationIds(),
};
