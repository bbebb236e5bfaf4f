import { nativeModules } from '../../dev/testing/nativeModules';
import { Platform } from 'react-native';
import { deviceNotifications } from './deviceNotifications';

const native = nativeModules.NotifeeApiModule;

const NOT_DETERMINED = -1;
const DENIED = 0;
const AUTHORIZED = 1;

const reminder = {
  id: 'reminder-1',
  title: 'Coach 10',
  body: 'Due at 10:25',
  triggerAt: Date.parse('2100-01-01T10:15:00Z'),
  url: 'waypost://trips/T1/2100-01-01',
};

function setSettings(authorizationStatus: number, alarm = 1) {
  const settings = { authorizationStatus, android: { alarm } };
  native.getNotificationSettings.mockResolvedValue(settings);
  native.requestPermission.mockResolvedValue(settings);
}

async function scheduleReminder(changes = {}) {
  await deviceNotifications.scheduleNotification({ ...reminder, ...changes });
  const [notification, trigger] =
    native.createTriggerNotification.mock.lastCall;
  return { notification, trigger };
}

test.each([
  [NOT_DETERMINED, 'undetermined'],
  [DENIED, 'notificationsDenied'],
  [AUTHORIZED, 'granted'],
])('maps the authorization status %d to %s', async (status, expected) => {
  setSettings(status);
  expect(await deviceNotifications.checkNotificationPermission()).toBe(
    expected,
  );
  expect(native.requestPermission).not.toHaveBeenCalled();
});

test('returns the answer to the prompt', async () => {
  native.requestPermission.mockResolvedValue({ authorizationStatus: DENIED });
  expect(await deviceNotifications.requestNotificationPermission()).toBe(
    'notificationsDenied',
  );
});

test('schedules the text and the link at the trigger time', async () => {
  expect(await scheduleReminder()).toMatchObject({
    notification: {
      id: 'reminder-1',
      title: 'Coach 10',
      body: 'Due at 10:25',
      data: { url: 'waypost://trips/T1/2100-01-01' },
    },
    trigger: { timestamp: 4_102_481_700_000 },
  });
});

test('escapes markup only where the library parses HTML', async () => {
  const { notification } = await scheduleReminder({ body: 'P&R <North>' });
  expect(notification.body).toBe(
    Platform.select({ ios: 'P&R <North>', android: 'P&amp;R &lt;North&gt;' }),
  );
});

test('rejects a trigger time in the past', async () => {
  await expect(
    scheduleReminder({ triggerAt: Date.parse('2020-01-01T00:00:00Z') }),
  ).rejects.toThrow('must be in the future');
});

test('rejects when the native module fails', async () => {
  native.createTriggerNotification.mockRejectedValue(new Error('Disk full'));
  await expect(scheduleReminder()).rejects.toThrow('Disk full');
});

test('lists the pending notification ids', async () => {
  native.getTriggerNotificationIds.mockResolvedValue(['reminder-1']);
  expect(await deviceNotifications.listPendingNotificationIds()).toEqual([
    'reminder-1',
  ]);
});

if (Platform.OS === 'android') {
  test('reports that exact alarms are denied', async () => {
    setSettings(AUTHORIZED, 0);
    expect(await deviceNotifications.checkNotificationPermission()).toBe(
      'exactAlarmsDenied',
    );
  });

  test('reports a blocked channel as denied notifications', async () => {
    setSettings(AUTHORIZED);
    native.isChannelBlocked.mockResolvedValue(true);
    expect(await deviceNotifications.checkNotificationPermission()).toBe(
      'notificationsDenied',
    );
  });

  test('posts to the channel that it creates', async () => {
    const { notification } = await scheduleReminder();
    expect(native.createChannel.mock.lastCall[0].id).toBe('tripReminders');
    expect(notification.android.channelId).toBe('tripReminders');
  });

  test('uses an exact alarm that fires in Doze mode', async () => {
    const SET_EXACT_AND_ALLOW_WHILE_IDLE = 3;
    const { trigger } = await scheduleReminder();
    expect(trigger.alarmManager.type).toBe(SET_EXACT_AND_ALLOW_WHILE_IDLE);
  });

  test('cancels the trigger by its type and leaves a displayed notification', async () => {
    const TRIGGER_ONLY = 2;
    await deviceNotifications.cancelNotification('reminder-1');
    expect(native.cancelAllNotificationsWithIds).toHaveBeenCalledWith(
      ['reminder-1'],
      TRIGGER_ONLY,
      null,
    );
  });
} else {
  test('cancels the trigger and leaves a displayed notification', async () => {
    await deviceNotifications.cancelNotification('reminder-1');
    expect(native.cancelTriggerNotification).toHaveBeenCalledWith('reminder-1');
  });
}
