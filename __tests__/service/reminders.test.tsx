import { screen } from '@testing-library/react-native';
import { buildTrip } from '../../dev/fixtures/buildRecords';
import { countRequests } from '../../dev/testing/countRequests';
import type { RenderedApp } from '../../dev/testing/renderApp';
import type { ScheduledNotification } from '../../src/contexts/platformAdapters';
import { getButton } from '../../dev/testing/screenQueries';
import { MINUTE_MS } from '../../src/domain/time/durations';
import {
  chooseStop,
  getStopRow,
  openService,
  POLL_MS,
  refreshTimetable,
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

test('keeps the earlier time of an early coach offline and after a restart', async () => {
  const app = await setReminder({ switches: { delaySeconds: -300 } });
  await app.updatePhone({ isOnline: false });
  await app.restartApp();
  expect(listPendingTimes(app)).toEqual(['10:45:00']);
});

describe('for a coach that is on time now and expected 15 minutes early at C', () => {
  async function setReminderAtC() {
    const rawBody = JSON.stringify({
      tripId: 'T1',
      serviceDate: '2027-01-15',
      status: 'running',
      expected: [
        { stopId: 'B', expectedArrival: '2027-01-15T11:00Z' },
        { stopId: 'C', expectedArrival: '2027-01-15T11:45Z' },
      ],
      fetchedAt: '2027-01-15T10:30Z',
    });
    const app = await openService({
      prepare: ({ server }) => server.setSwitches({ liveTrip: { rawBody } }),
    });
    await chooseStop(app, 'C', 'I get off here');
    await app.press(getLeadOption(10));
    return app;
  }

  test('uses the earlier time over an hour ahead', async () => {
    const app = await setReminderAtC();
    expect(listPendingTimes(app)).toEqual(['11:35:00']);
  });

  test('keeps the earlier time after an offline restart', async () => {
    const app = await setReminderAtC();
    await app.updatePhone({ isOnline: false });
    await app.restartApp();
    expect(listPendingTimes(app)).toEqual(['11:35:00']);
  });
});

test('follows a timetable change', async () => {
  const app = await setReminder({ now: '2027-01-14T08:00:00Z' });
  await refreshTimetable(app, [
    buildTrip({ calls: ['A 09:30', 'X 10:00', 'B 10:30', 'C 11:30'] }),
  ]);
  expect(listPendingTimes(app)).toEqual(['10:20:00']);
});

describe('polls the trip', () => {
  test.each([
    ['09:40', 'not at all', 0],
    ['10:30', 'every 30 s', 4],
    ['10:51', 'not at all', 0],
  ])('on another screen at %s %s', async (time, _, requestCount) => {
    const app = await setReminder({ now: '2027-01-15T09:00:00Z' });
    await app.openLink('stops');
    await app.skipTime(Date.parse(`2027-01-15T${time}Z`) - Date.now());
    await app.advanceTime(POLL_MS, POLL_MS);
    const earlierCount = countRequests(app, 'liveTrip');
    await app.advanceTime(2 * MINUTE_MS, POLL_MS);
    expect(countRequests(app, 'liveTrip') - earlierCount).toBe(requestCount);
  });

  test('with the requests of an open Service page, and no others', async () => {
    const app = await setReminder();
    const earlierCount = countRequests(app, 'liveTrip');
    await app.advanceTime(2 * MINUTE_MS, POLL_MS);
    expect(countRequests(app, 'liveTrip') - earlierCount).toBe(8);
  });
});

describe('for a late coach', () => {
  test('follows the delay in the foreground, on any screen', async () => {
    const app = await setReminder({ now: '2027-01-15T10:47:00Z' });
    await app.openLink('stops');
    app.server.setTripSwitches('T1', LATE);
    await app.advanceTime(24 * MINUTE_MS, POLL_MS);
    expect(formatTriggers(app.phone.notifications.listDelivered())).toEqual([
      '11:10:00',
    ]);
  });

  test('shows the time that follows the delay', async () => {
    await setReminder({ switches: LATE });
    expect(screen.getByText('Reminder set for 11:10')).toBeOnTheScreen();
  });

  test.each([
    ['10:30:00', '10:50:00'],
    ['10:55:00', '10:57:00'],
  ])(
    'when the process ends in the foreground at %s, is due at %s',
    async (time, triggerTime) => {
      const app = await setReminder({
        switches: LATE,
        now: `2027-01-15T${time}Z`,
      });
      await screen.unmountAsync();
      expect(listPendingTimes(app)).toEqual([triggerTime]);
    },
  );

  test.each([
    ['in the background', { isForeground: false }],
    ['offline', { isOnline: false }],
  ])('returns to the scheduled time %s', async (_, phoneState) => {
    const app = await setReminder({ switches: LATE });
    await app.updatePhone(phoneState);
    expect(screen.getByText('Reminder set for 10:50')).toBeOnTheScreen();
  });

  test('returns to the scheduled time when live data is over 5 minutes old', async () => {
    const app = await setReminder({ switches: LATE });
    app.server.setSwitches({ liveTrip: { errorStatus: 500 } });
    await passMinutes(app, 6);
    expect(screen.getByText('Reminder set for 10:50')).toBeOnTheScreen();
  });

  test('is sent at once on leaving the foreground after the scheduled reminder time', async () => {
    const app = await setReminder({
      switches: LATE,
      now: '2027-01-15T10:55:00Z',
    });
    await app.updatePhone({ isForeground: false });
    expect(listPendingTimes(app)).toEqual(['10:55:02']);
  });

  test('explains the delay when it is sent early', async () => {
    const app = await setReminder({ switches: LATE });
    await app.updatePhone({ isForeground: false });
    expect(app.phone.notifications.listPending()[0]?.body).toBe(
      'Coach R1 is scheduled to reach B at 11:00 London time. It was running 20 min late, but may catch up.',
    );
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

  test('when the permission is revoked', async () => {
    const app = await setReminder();
    await app.updatePhone({ isForeground: false });
    await app.updatePhone({
      notificationPermission: 'exactAlarmsDenied',
      isForeground: true,
    });
    expect(listPendingTimes(app)).toEqual([]);
    expect(screen.queryByText(/^Reminder set/)).toBeNull();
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
