import { getItem } from '../getItem';
import { createTripUrl } from '../links/createTripUrl';
import { matchPredictions } from '../live/matchPredictions';
import { formatCoachName } from '../service/formatService';
import {
  CALL_KINDS_BY_ROLE,
  STOP_ROLES,
  type StopRole,
} from '../service/passengerStops';
import { listStopTimes, type CallTimes } from '../service/stopTimes';
import { getTripStatus, type TripLiveData } from '../service/tripProgress';
import type { Instant } from '../time/calendar';
import { HOUR_MS, MINUTE_MS } from '../time/durations';
import { formatClockTime, formatTimeZoneName } from '../time/formatTime';
import type { Timetable } from '../timetable/model';
import {
  findTripInstance,
  getTripInstanceKey,
} from '../timetable/tripInstance';
import { findSavedStopIndexes } from './savedStops';
import type { Reminder, SavedStop, SavedTrip } from './savedTrip';

export const REMINDER_LEAD_MINUTES = [5, 10, 15, 30];

/** An overdue reminder is still sent until this long after the coach was due. */
const OVERDUE_LIMIT_MS = 15 * MINUTE_MS;
const POLLING_LEAD_MS = 3 * HOUR_MS;

const TITLES = {
  boarding: 'Get ready to board',
  alighting: 'Get ready to get off',
};

/** Its `triggerAt` may be in the past. */
export interface PlannedReminder {
  id: string;
  title: string;
  body: string;
  triggerAt: Instant;
  url: string;
}

export interface ReminderContext {
  timetable: Timetable | null;
  timeZone: string;
  live: TripLiveData;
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
  const { live, isForeground, timeZone, now } = context;
  const status = getTripStatus(live);
  if (status === 'cancelled' || status === 'completed') {
    return [];
  }
  return STOP_ROLES.flatMap(role => {
    const stop = trip[role];
    if (!stop?.reminder) {
      return [];
    }
    const call = findReminderCall(trip, role, stop, context);
    const { scheduled, estimated } = call.times;
    if (now > Math.max(scheduled, estimated) + OVERDUE_LIMIT_MS) {
      return [];
    }
    const basis = getBasisTime(call.times, isForeground && live.isCurrent);
    const timeText = `${formatClockTime(basis, timeZone)} ${formatTimeZoneName(timeZone)}`;
    const callText = `${role === 'boarding' ? 'leave' : 'reach'} ${stop.name} at ${timeText}`;
    const coach = formatCoachName(trip.routeCode);
    return {
      id: getReminderId(trip, role, stop.reminder),
      title: TITLES[role],
      body: call.isRemoved
        ? `${coach} was scheduled to ${callText}, but the timetable has changed.`
        : `${coach} is ${basis === scheduled ? 'scheduled' : 'expected'} to ${callText}.`,
      triggerAt: basis - stop.reminder.leadMinutes * MINUTE_MS,
      url: createTripUrl(trip),
    };
  });
}

/**
 * A late coach can make up time unobserved, so a later prediction applies only
 * while `isFollowingLive`. Whole minutes keep small changes from rescheduling.
 */
function getBasisTime(
  { scheduled, expected, estimated }: CallTimes,
  isFollowingLive: boolean,
): Instant {
  const time =
    isFollowingLive && expected !== null
      ? expected
      : Math.min(scheduled, estimated);
  return Math.floor(time / MINUTE_MS) * MINUTE_MS;
}

/** Uses the last response even when it is not current: an early prediction stays the safer time. */
function findReminderCall(
  trip: SavedTrip,
  role: StopRole,
  { scheduled }: SavedStop,
  { timetable, live }: ReminderContext,
): { times: CallTimes; isRemoved: boolean } {
  const delayMs = live.lastKnown?.delay?.delayMs ?? 0;
  const instance = timetable && findTripInstance(timetable, trip);
  const stopIndex = instance
    ? findSavedStopIndexes(instance, trip)[role]
    : null;
  if (!instance || stopIndex === null) {
    return {
      times: { scheduled, expected: null, estimated: scheduled + delayMs },
      isRemoved: timetable !== null,
    };
  }
  const expected = live.response?.data?.expected ?? [];
  const predictions = matchPredictions(instance, expected);
  const stopTimes = listStopTimes(instance, predictions, delayMs);
  return {
    times: getItem(stopTimes, stopIndex)[CALL_KINDS_BY_ROLE[role]],
    isRemoved: false,
  };
}

/** True when a reminder of `trip` is not yet sent and is near enough for live times to matter. */
export function needsLiveTimes(
  trip: SavedTrip,
  isSent: (reminderId: string) => boolean,
  now: Instant,
): boolean {
  return STOP_ROLES.some(role => {
    const stop = trip[role];
    return (
      stop?.reminder &&
      now >= stop.scheduled - POLLING_LEAD_MS &&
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
