import { getReminderChanges } from './reminderChanges';

const NOW = 1_000_000;

function buildReminder(triggerAt: number) {
  return { id: 'id', title: 'title', body: 'body', url: 'url', triggerAt };
}

function buildRecords(triggerAt: number) {
  return { id: { triggerAt, body: 'body' } };
}

function listTriggers(...parameters: Parameters<typeof getReminderChanges>) {
  return getReminderChanges(...parameters).toSchedule.map(
    ({ triggerAt }) => triggerAt,
  );
}

test('schedules a new reminder', () => {
  expect(listTriggers([buildReminder(2_000_000)], {}, [], NOW)).toEqual([
    2_000_000,
  ]);
});

test('leaves an unchanged reminder alone', () => {
  expect(
    listTriggers(
      [buildReminder(2_000_000)],
      buildRecords(2_000_000),
      ['id'],
      NOW,
    ),
  ).toEqual([]);
});

test('schedules a reminder again when the phone has lost it', () => {
  expect(
    listTriggers([buildReminder(2_000_000)], buildRecords(2_000_000), [], NOW),
  ).toEqual([2_000_000]);
});

test('schedules a reminder that moved into the past 2 seconds from now', () => {
  expect(
    listTriggers(
      [buildReminder(500_000)],
      buildRecords(2_000_000),
      ['id'],
      NOW,
    ),
  ).toEqual([1_002_000]);
});

test('does not schedule a sent reminder again when its time moves later', () => {
  expect(
    listTriggers([buildReminder(2_000_000)], buildRecords(900_000), [], NOW),
  ).toEqual([]);
});

test('does not replace a reminder in the 5 seconds before it fires', () => {
  expect(
    listTriggers(
      [buildReminder(2_000_000)],
      buildRecords(1_005_000),
      ['id'],
      NOW,
    ),
  ).toEqual([]);
});

test('cancels a pending reminder that is no longer planned', () => {
  expect(getReminderChanges([], buildRecords(2_000_000), ['id'], NOW)).toEqual({
    toSchedule: [],
    idsToCancel: ['id'],
    retainedRecords: {},
  });
});

test.each([
  [1, ['id']],
  [2, []],
])('%d days after sending, retains the records %j', (dayCount, ids) => {
  const now = NOW + dayCount * 86_400_000;
  const { retainedRecords } = getReminderChanges(
    [],
    buildRecords(NOW),
    [],
    now,
  );
  expect(Object.keys(retainedRecords)).toEqual(ids);
});

test('updates a reminder when only its postponed time changes', () => {
  const reminder = { ...buildReminder(2_000_000), postponedTo: 3_000_000 };
  expect(
    listTriggers([reminder], buildRecords(2_000_000), ['id'], NOW),
  ).toEqual([2_000_000]);
});
