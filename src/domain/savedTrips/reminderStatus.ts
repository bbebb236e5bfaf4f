import { STOP_ROLES, type StopRole } from '../service/passengerStops';
import { joinMetadata } from '../text/joinText';
import type { Instant } from '../time/calendar';
import { formatClockTime, formatRelativeDay } from '../time/formatTime';
import {
  isReminderSent,
  type ReminderRecord,
  type ReminderRecords,
} from './reminderChanges';
import { getReminderId } from './reminderPlan';
import type { SavedTrip } from './savedTrip';

export function findReminderRecord(
  trip: SavedTrip,
  role: StopRole,
  records: ReminderRecords,
): ReminderRecord | undefined {
  const reminder = trip[role]?.reminder;
  return reminder ? records[getReminderId(trip, role, reminder)] : undefined;
}

/** A reminder is shown as set only while the phone holds its notification. */
export function listRolesWithPendingReminder(
  trip: SavedTrip,
  records: ReminderRecords,
  now: Instant,
): StopRole[] {
  return STOP_ROLES.filter(role => {
    const record = findReminderRecord(trip, role, records);
    return record && !isReminderSent(record, now);
  });
}

export function hasReminder(trip: SavedTrip): boolean {
  return STOP_ROLES.some(role => trip[role]?.reminder);
}

/** Returns "Reminder set for 10:15 · Tomorrow" or "Reminder sent at 10:15". */
export function formatReminderRecord(
  record: ReminderRecord,
  now: Instant,
  timeZone: string,
): string {
  const { triggerAt, postponedTo } = record;
  const isSent = isReminderSent(record, now);
  const time = isSent ? triggerAt : (postponedTo ?? triggerAt);
  return joinMetadata(
    `Reminder ${isSent ? 'sent at' : 'set for'} ${formatClockTime(time, timeZone)}`,
    formatRelativeDay(time, now, timeZone),
  );
}

/** Describes the trip's first pending reminder; null without one. */
export function formatNextReminder(
  trip: SavedTrip,
  records: ReminderRecords,
  now: Instant,
  timeZone: string,
): string | null {
  const [role] = listRolesWithPendingReminder(trip, records, now);
  const record = role && findReminderRecord(trip, role, records);
  return record ? formatReminderRecord(record, now, timeZone) : null;
}
