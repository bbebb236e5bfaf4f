import { screen } from '@testing-library/react-native';
import type { RenderedApp } from '../../dev/testing/renderApp';
import type { ScheduledNotification } from '../../src/contexts/platformAdapters';
import {
  chooseStop,
  getButton,
  getStopRow,
  MINUTE_MS,
  openService,
  POLL_MS,
  TRIP_PATH,
} from './serviceScreen';

const LATE = { delaySeconds: 20 * 60 };

function getLeadOption(minutes: number) {
  return screen.getByRole('radio', { name: `${minutes} minutes before` });
}

/** At 10:30, sets a reminder 10 minutes before B, which is scheduled at 11:00. */
async function setReminder(options?: Parameters<typeof openService>[0]) {
  const app = await openService(options);
  await chooseStop(app, 'B', 'I get off here');
  await app.press(getLeadOption(10));
  return app;
}

function formatTriggers(notifications: ScheduledNotification[]) {
  return notifications.map(({ triggerAt }) =>
    new Date(triggerAt).toISOString().slice(11, 19),
  );
}

function listPendingTimes(app: RenderedApp) {
  return formatTriggers(app.phone.notifications.listPending());
}

/** Moves the clock, then lets one poll run. */
async function passMinutes(app: RenderedApp, minutes: number) {
  await app.skipTime(minutes * MINUTE_MS - POLL_MS);
  await app.advanceTime(POLL_MS, POLL_MS);
}

test('schedules a notification and shows its time', async () => {
  const app = await setReminder();
  expect(listPendingTimes(app)).toEqual(['10:50:00']);
  expect(screen.getByText('Reminder set for 10:50')).toBeOnTheScreen();
});

test('asks for permission only when a reminder is chosen', async () => {
  const app = await openService();
  await chooseStop(app, 'B', 'I get off here');
  expect(app.phone.calls.notificationPromptCount).toBe(0);
  await app.press(getLeadOption(10));
  expect(app.phone.calls.notificationPromptCount).toBe(1);
});

test('does not offer a lead time that has passed', async () => {
  const app = await openService({ now: '2027-01-15T10:48:00Z' });
  await chooseStop(app, 'B', 'I get off here');
  expect(getLeadOption(15)).toBeDisabled();
});

test('another lead time replaces the notification', async () => {
  const app = await setReminder();
  await app.press(getLeadOption(5));
  expect(listPendingTimes(app)).toEqual(['10:55:00']);
});

test('a press on the notification opens the trip', async () => {
  const app = await setReminder();
  await app.restartApp();
  await app.skipTime(20 * MINUTE_MS);
  const { notifications } = app.phone;
  await app.perform(() =>
    notifications.press(notifications.listDelivered()[0]!.id),
  );
  expect(getStopRow('B')).toHaveAccessibleName(/Your stop/);
});

describe('for a late coach', () => {
  test('follows the delay in the foreground, on any screen', async () => {
    const app = await setReminder();
    await app.openLink('stops');
    app.server.setTripSwitches('T1', LATE);
    await app.advanceTime(POLL_MS);
    expect(listPendingTimes(app)).toEqual(['11:10:00']);
  });

  test.each([
    ['in the background', { isForeground: false }],
    ['offline', { isOnline: false }],
  ])('returns to the scheduled time %s', async (_, phoneState) => {
    const app = await setReminder({ switches: LATE });
    await app.updatePhone(phoneState);
    expect(listPendingTimes(app)).toEqual(['10:50:00']);
  });

  test('returns to the scheduled time when live data is over 5 minutes old', async () => {
    const app = await setReminder({ switches: LATE });
    app.server.setSwitches({ liveTrip: { errorStatus: 500 } });
    await passMinutes(app, 6);
    expect(listPendingTimes(app)).toEqual(['10:50:00']);
  });

  test('is sent at once on leaving the foreground after the scheduled reminder time', async () => {
    const app = await setReminder({
      switches: LATE,
      now: '2027-01-15T10:55:00Z',
    });
    await app.updatePhone({ isForeground: false });
    expect(listPendingTimes(app)).toEqual(['10:55:02']);
  });

  test('is not sent again when the app returns and follows the delay', async () => {
    const app = await setReminder({ switches: LATE });
    await app.updatePhone({ isForeground: false });
    await app.skipTime(25 * MINUTE_MS);
    await app.updatePhone({ isForeground: true });
    await app.restartApp({ path: TRIP_PATH });
    expect(formatTriggers(app.phone.notifications.listDelivered())).toEqual([
      '10:50:00',
    ]);
    expect(listPendingTimes(app)).toEqual([]);
  });
});

describe('is removed', () => {
  test('by Off', async () => {
    const app = await setReminder();
    await app.press(screen.getByRole('radio', { name: 'No reminder' }));
    expect(listPendingTimes(app)).toEqual([]);
  });

  test('with the trip', async () => {
    const app = await setReminder();
    await app.press(getButton('Remove my trip'));
    expect(listPendingTimes(app)).toEqual([]);
  });

  test('when the trip is cancelled', async () => {
    const app = await setReminder();
    app.server.setTripSwitches('T1', { isCancelled: true });
    await app.advanceTime(POLL_MS);
    expect(listPendingTimes(app)).toEqual([]);
  });
});

describe.each([
  ['notificationsDenied', 'notifications'],
  ['exactAlarmsDenied', 'exactAlarms'],
] as const)('after the answer %s', (notificationPromptAnswer, settingsPage) => {
  const phone = { notificationPromptAnswer };

  test('is not shown as set', async () => {
    const app = await setReminder({ phone });
    expect(getLeadOption(10)).not.toBeChecked();
    expect(listPendingTimes(app)).toEqual([]);
  });

  test('offers the setting', async () => {
    const app = await setReminder({ phone });
    await app.press(getButton('Open settings'));
    expect(app.phone.calls.openedSettings).toEqual([settingsPage]);
  });

  test('is set on return from Settings with the permission', async () => {
    const app = await setReminder({ phone });
    await app.updatePhone({ isForeground: false });
    await app.updatePhone({
      notificationPermission: 'granted',
      isForeground: true,
    });
    expect(listPendingTimes(app)).toEqual(['10:50:00']);
  });
});

test('reports a notification that the phone rejects', async () => {
  await setReminder({
    prepare: ({ phone }) =>
      jest
        .spyOn(phone.adapters.notifications, 'scheduleNotification')
        .mockRejectedValue(new Error('rejected')),
  });
  expect(screen.getByText("Couldn't update your reminder")).toBeOnTheScreen();
});
