import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import pickBy from 'lodash/pickBy';
import type { Instant } from '../time/calendar';
import { DAY_MS, SECOND_MS } from '../time/durations';
import type { PlannedReminder } from './reminderPlan';

/** The phone rejects a past trigger, so an overdue reminder is scheduled this far ahead. */
const MIN_TRIGGER_DELAY_MS = 2 * SECOND_MS;
/** Replacing a notification while it fires could deliver it twice. */
const REPLACEMENT_CUTOFF_MS = 5 * SECOND_MS;
/** Longer than a reminder can be planned after it was sent, given the 12-hour limit on delays. */
const RECORD_RETENTION_MS = 2 * DAY_MS;

/** A notification that the phone accepted. It counts as sent once `triggerAt` has passed. */
export type ReminderRecord = Pick<
  PlannedReminder,
  'triggerAt' | 'postponedTo' | 'earlyDelayMs' | 'body'
>;

/** Indexed by reminder id. */
export type ReminderRecords = Record<string, ReminderRecord>;

export interface ReminderChanges {
  toSchedule: PlannedReminder[];
  idsToCancel: string[];
  /** The existing records that remain valid after the cancellations. */
  retainedRecords: ReminderRecords;
}

export function createReminderRecord(
  reminder: PlannedReminder,
): ReminderRecord {
  return pick(reminder, 'triggerAt', 'postponedTo', 'earlyDelayMs', 'body');
}

export function isReminderSent(
  record: ReminderRecord | undefined,
  now: Instant,
): boolean {
  return record !== undefined && record.triggerAt <= now;
}

/** Returns the changes that make the pending notifications match `plannedReminders`. */
export function getReminderChanges(
  plannedReminders: PlannedReminder[],
  records: ReminderRecords,
  pendingIds: string[],
  now: Instant,
): ReminderChanges {
  const plannedIds = plannedReminders.map(({ id }) => id);

  function needsScheduling(reminder: PlannedReminder) {
    const record = records[reminder.id];
    const isUnchanged =
      pendingIds.includes(reminder.id) &&
      isEqual(record, createReminderRecord(reminder));
    return !isUnchanged && !isReminderSent(record, now + REPLACEMENT_CUTOFF_MS);
  }

  return {
    toSchedule: plannedReminders.filter(needsScheduling).map(reminder => ({
      ...reminder,
      triggerAt: Math.max(reminder.triggerAt, now + MIN_TRIGGER_DELAY_MS),
    })),
    idsToCancel: pendingIds.filter(id => !plannedIds.includes(id)),
    // A sent reminder keeps its record without a plan, so that Undo cannot send it again.
    retainedRecords: pickBy(records, (record, id) =>
      isReminderSent(record, now)
        ? now - record.triggerAt < RECORD_RETENTION_MS
        : plannedIds.includes(id),
    ),
  };
}
