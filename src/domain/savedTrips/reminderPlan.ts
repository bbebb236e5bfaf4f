import { createTripUrl } from '../links/createTripUrl';
import { getTripStatus, isFinalStatus } from '../live/tripStatus';
import { STOP_ROLES, type StopRole } from '../service/passengerStops';
import type { TripLiveData } from '../service/tripProgress';
import type { Instant } from '../time/calendar';
import { HOUR_MS, MINUTE_MS } from '../time/durations';
import { floorToMinute } from '../time/floorToMinute';
import type { Timetable } from '../timetable/model';
import { getTripInstanceKey } from '../timetable/tripInstance';
import { getReminderCall, type ReminderCall } from './reminderCall';
import type { ReminderRecords } from './reminderChanges';
import { formatReminderBody, REMINDER_TITLES } from './reminderText';
import type { Reminder, SavedTrip } from './savedTrip';

export const REMINDER_LEAD_MINUTES = [5, 10, 15, 30];

/** An overdue reminder is still sent until this long after the coach was due. */
const OVERDUE_LIMIT_MS = 15 * MINUTE_MS;
/** The longest that a notification outlives the process that was postponing it. */
const MAX_POSTPONEMENT_MS = 2 * MINUTE_MS;
const POLLING_LEAD_MS = HOUR_MS;

export interface PlannedReminder {
  id: string;
  title: string;
  body: string;
  /** The time that the phone holds. It may be in the past. */
  triggerAt: Instant;
  /** Set while the app intends to postpone `triggerAt` to this time, following a delay. */
  postponedTo?: Instant;
  /** The negative delay of a coach that is expected early at the stop. */
  earlyDelayMs?: number;
  url: string;
}

export interface ReminderContext {
  timetable: Timetable | null;
  timeZone: string;
  live: TripLiveData;
  records: ReminderRecords;
  isForeground: boolean;
  now: Instant;
}

export function getReminderId(
  trip: SavedTrip,
  role: StopRole,
  { leadMinutes, createdAt }: Reminder,
): string {
  return [getTripInstanceKey(trip), role, leadMinutes, createdAt].join('/');
}

/** Returns the notification for each of the trip's reminders that still applies. */
export function planReminders(
  trip: SavedTrip,
  context: ReminderContext,
): PlannedReminder[] {
  const { live, records, now } = context;
  if (isFinalStatus(getTripStatus(live.response?.data, live.lastKnown))) {
    return [];
  }
  return STOP_ROLES.flatMap(role => {
    const stop = trip[role];
    if (!stop?.reminder) {
      return [];
    }
    const id = getReminderId(trip, role, stop.reminder);
    const call = getReminderCall(
      trip,
      role,
      stop,
      context,
      records[id]?.earlyDelayMs,
    );
    if (now > Math.max(call.scheduled, call.estimated) + OVERDUE_LIMIT_MS) {
      return [];
    }
    const delayMs = floorToMinute(call.estimated) - call.scheduled;
    return {
      id,
      title: REMINDER_TITLES[role],
      url: createTripUrl(trip),
      ...(delayMs < 0 && { earlyDelayMs: delayMs }),
      ...planDelivery(call, stop.reminder.leadMinutes * MINUTE_MS, context),
    };
  });
}

/**
 * A late coach can make up time unobserved, and the process can end without notice.
 * So the phone holds the earlier time, and the app postpones it a minute at a time
 * while it has a current prediction in the foreground.
 */
function planDelivery(
  call: ReminderCall,
  leadMs: number,
  { live, isForeground, timeZone, now }: ReminderContext,
): Pick<PlannedReminder, 'body' | 'triggerAt' | 'postponedTo'> {
  const createDelivery = (basisTime: Instant, triggerAt: Instant) => ({
    body: formatReminderBody(
      call,
      basisTime,
      Math.max(triggerAt, now),
      timeZone,
    ),
    triggerAt,
  });
  // Whole minutes keep small changes from rescheduling.
  const earliestTime = floorToMinute(Math.min(call.scheduled, call.estimated));
  if (!isForeground || !live.isCurrent || call.expected === null) {
    return createDelivery(earliestTime, earliestTime - leadMs);
  }
  const expectedTime = floorToMinute(call.expected);
  const postponedTo = expectedTime - leadMs;
  const latestTriggerAt = Math.max(
    earliestTime - leadMs,
    floorToMinute(now + MAX_POSTPONEMENT_MS),
  );
  return postponedTo <= latestTriggerAt
    ? createDelivery(expectedTime, postponedTo)
    : { ...createDelivery(earliestTime, latestTriggerAt), postponedTo };
}

/** True when a reminder of `trip` is not yet sent and is scheduled within an hour. */
export function needsLiveTimes(
  trip: SavedTrip,
  isSent: (reminderId: string) => boolean,
  now: Instant,
): boolean {
  return STOP_ROLES.some(role => {
    const stop = trip[role];
    return (
      stop?.reminder &&
      now >=
        stop.scheduled -
          stop.reminder.leadMinutes * MINUTE_MS -
          POLLING_LEAD_MS &&
      !isSent(getReminderId(trip, role, stop.reminder))
    );
  });
}

/** A lead time is on offer only while it still lies ahead. */
export function isLeadTimeAvailable(
  callTime: Instant,
  leadMinutes: number,
  now: Instant,
): boolean {
  return callTime - leadMinutes * MINUTE_MS > now;
}
