import { buildFeed } from '../../../dev/fixtures/buildFeed';
import {
  buildPrediction,
  parseFridayTime,
} from '../../../dev/fixtures/buildLiveData';
import { buildTrip } from '../../../dev/fixtures/buildRecords';
import {
  buildCurrentData,
  buildLastKnownData,
  buildSavedTrip,
  NO_LIVE_DATA,
} from '../../../dev/fixtures/buildService';
import { buildTimetable } from '../../../dev/fixtures/buildTimetable';
import { N1, T1 } from '../../../dev/fixtures/sampleTrips';
import {
  needsLiveTimes,
  planReminders,
  type ReminderContext,
} from './reminderPlan';
import { setReminder } from './savedTrip';

const timetable = buildTimetable(buildFeed({ trips: [T1] }));
const reminder = { leadMinutes: 10, createdAt: 0 };
/** B is scheduled at 11:00. */
const trip = setReminder(
  buildSavedTrip(T1, { alighting: 1 }),
  'alighting',
  reminder,
);

function planReminder(context: Partial<ReminderContext>, savedTrip = trip) {
  return planReminders(savedTrip, {
    timetable,
    timeZone: 'Europe/London',
    live: NO_LIVE_DATA,
    records: {},
    isForeground: true,
    now: parseFridayTime('10:30'),
    ...context,
  })[0];
}

function buildPredictionData(time: string) {
  return buildCurrentData('10:30', { expected: [buildPrediction('B', time)] });
}

test('uses the scheduled time without live data, and states it', () => {
  expect(planReminder({})).toMatchObject({
    title: 'Get ready to get off',
    body: 'Coach R1 is scheduled to reach B at 11:00 London time.',
    triggerAt: parseFridayTime('10:50'),
    url: 'waypost://trips/T1/2027-01-15',
  });
});

describe('with a prediction of 11:20:40 in the foreground', () => {
  const live = buildPredictionData('11:20:40');

  test.each([
    ['10:30:00', '10:50'],
    ['10:49:00', '10:51'],
    ['11:00:59', '11:02'],
    ['11:09:00', '11:10'],
  ])('at %s the phone holds %s', (time, triggerTime) => {
    expect(planReminder({ live, now: parseFridayTime(time) })?.triggerAt).toBe(
      parseFridayTime(triggerTime),
    );
  });

  test('names the time to which it postpones the notification', () => {
    expect(planReminder({ live })?.postponedTo).toBe(parseFridayTime('11:10'));
  });

  test('states the expected time in the final notification', () => {
    expect(planReminder({ live, now: parseFridayTime('11:09') })?.body).toBe(
      'Coach R1 is expected to reach B at 11:20 London time.',
    );
  });
});

test.each([
  ['10:55', 'is'],
  ['11:05', 'was'],
])('at %s explains a reminder that ignores a delay', (time, verb) => {
  const context = { live: buildLastKnownData(20), now: parseFridayTime(time) };
  expect(planReminder(context)?.body).toBe(
    `Coach R1 ${verb} scheduled to reach B at 11:00 London time. It was running 20 min late, but may catch up.`,
  );
});

test('ignores a later prediction in the background', () => {
  const live = buildPredictionData('11:20');
  const now = parseFridayTime('10:55');
  expect(planReminder({ live, now, isForeground: false })?.triggerAt).toBe(
    parseFridayTime('10:50'),
  );
});

test('ignores a later prediction that is not current', () => {
  const live = { ...buildPredictionData('11:20'), isCurrent: false };
  const now = parseFridayTime('10:55');
  expect(planReminder({ live, now })?.triggerAt).toBe(parseFridayTime('10:50'));
});

test('keeps an earlier prediction in the background', () => {
  const live = buildPredictionData('10:55');
  expect(planReminder({ live, isForeground: false })?.triggerAt).toBe(
    parseFridayTime('10:45'),
  );
});

test('keeps a last known early running after a restart', () => {
  expect(planReminder({ live: buildLastKnownData(-5) })?.triggerAt).toBe(
    parseFridayTime('10:45'),
  );
});

test('bases a boarding reminder on the departure', () => {
  const restTrip = buildTrip({
    calls: ['A 10:00', 'B 11:00/11:30', 'C 12:00'],
  });
  const context = {
    timetable: buildTimetable(buildFeed({ trips: [restTrip] })),
  };
  const savedTrip = setReminder(
    buildSavedTrip(restTrip, { boarding: 1 }),
    'boarding',
    reminder,
  );
  expect(planReminder(context, savedTrip)?.triggerAt).toBe(
    parseFridayTime('11:20'),
  );
});

test('keeps an overdue reminder while a late coach may still come', () => {
  const context = {
    live: buildLastKnownData(60),
    now: parseFridayTime('11:45'),
  };
  expect(planReminder(context)?.triggerAt).toBe(parseFridayTime('10:50'));
});

test('plans nothing more than 15 minutes after the coach was due', () => {
  expect(planReminder({ now: parseFridayTime('11:15:01') })).toBeUndefined();
});

test('plans nothing for a cancelled trip', () => {
  expect(
    planReminder({ live: buildCurrentData('10:30', { status: 'cancelled' }) }),
  ).toBeUndefined();
});

test('uses the saved time without a timetable', () => {
  expect(planReminder({ timetable: null })?.triggerAt).toBe(
    parseFridayTime('10:50'),
  );
});

test('says that the timetable has changed when it lacks the trip', () => {
  const context = { timetable: buildTimetable(buildFeed({ trips: [N1] })) };
  expect(planReminder(context)?.body).toBe(
    'Coach R1 was scheduled to reach B at 11:00 London time, but the timetable has changed.',
  );
});

test.each([
  ['09:49', false],
  ['09:50', true],
])('at %s needsLiveTimes is %s', (time, expected) => {
  expect(needsLiveTimes(trip, () => false, parseFridayTime(time))).toBe(
    expected,
  );
});
