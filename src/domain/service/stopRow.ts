import compact from 'lodash/compact';
import { getItem } from '../getItem';
import { getCallPunctuality, getDisplayedTime } from '../live/callTime';
import { formatSpokenPunctuality } from '../live/formatPunctuality';
import { joinMetadata, joinSpokenParts } from '../text/joinText';
import type { Instant } from '../time/calendar';
import { MINUTE_MS } from '../time/durations';
import { floorToMinute } from '../time/floorToMinute';
import { formatClockTime, formatDuration } from '../time/formatTime';
import { LONG_STOP_MINUTES } from '../timetable/longStop';
import { formatTimeUntil } from './formatService';
import {
  findStopRole,
  type PassengerStops,
  type StopRole,
} from './passengerStops';
import type { Service } from './service';
import { type EstimatedCall, type StopTimes } from './stopTimes';
import type { TripProgress } from './tripProgress';

/** The stops that the timeline highlights. */
export interface StopMarks {
  stops: PassengerStops;
  /** False for stops that only the navigation parameters name. */
  isSaved: boolean;
  rolesWithReminder: StopRole[];
}

export interface StopRowContent {
  name: string;
  /** The expected time, else the scheduled time. */
  clockTime: string;
  /** Null unless `clockTime` is an expected time. */
  scheduledClockTime: string | null;
  isCancelled: boolean;
  isPassed: boolean;
  isNext: boolean;
  /** "Next stop · in 19 min", "15 min stop · leaves 10:40" */
  notes: string[];
  mark: { label: string; hasReminder: boolean } | null;
  spokenLabel: string;
}

const SAVED_LABELS = { boarding: 'You board here', alighting: 'Your stop' };
const MARKED_LABELS = { boarding: 'From here', alighting: 'To here' };

/** A row leads with the arrival, except at the first stop. */
export function getLeadingCall(
  stopTimes: StopTimes[],
  stopIndex: number,
): EstimatedCall {
  const { arrival, departure } = getItem(stopTimes, stopIndex);
  return stopIndex === 0 ? departure : arrival;
}

export function getStopRowContent(
  { stops, timeZone }: Service,
  progress: TripProgress,
  marks: StopMarks,
  stopIndex: number,
  now: Instant,
): StopRowContent {
  const { name } = getItem(stops, stopIndex);
  const call = getLeadingCall(progress.stopTimes, stopIndex);
  const scheduledClockTime = formatClockTime(call.scheduled, timeZone);
  const expectedClockTime =
    call.expected === null ? null : formatClockTime(call.expected, timeZone);
  const isCancelled = progress.status === 'cancelled';
  const isPassed = stopIndex < progress.passedStopCount;
  const isNext =
    !progress.isEstimate &&
    progress.position !== null &&
    stopIndex === Math.floor(progress.estimatedPosition) + 1;
  const hasDeparture = stopIndex > 0 && stopIndex < stops.length - 1;
  const departureNote =
    hasDeparture && !isCancelled
      ? formatDepartureNote(getItem(progress.stopTimes, stopIndex), timeZone)
      : null;
  const nextStopNote =
    isNext &&
    joinMetadata(
      'Next stop',
      call.expected !== null && formatTimeUntil(call.expected, now),
    );
  const mark = getStopMark(marks, stopIndex);
  return {
    name,
    clockTime: expectedClockTime ?? scheduledClockTime,
    scheduledClockTime: expectedClockTime && scheduledClockTime,
    isCancelled,
    isPassed,
    isNext,
    notes: compact([nextStopNote, isPassed && mark?.label, departureNote]),
    mark,
    spokenLabel: joinSpokenParts(
      name,
      `scheduled ${scheduledClockTime}`,
      expectedClockTime && `expected ${expectedClockTime}`,
      (expectedClockTime !== null || isCancelled) &&
        formatSpokenPunctuality(getCallPunctuality(call, isCancelled)),
      departureNote?.replace(' · ', ', '),
      isPassed && 'passed',
      mark?.label,
      mark?.hasReminder && 'reminder set',
    ),
  };
}

/** Returns "15 min stop · leaves 10:40" or "Leaves 10:27"; null when the two times read the same. */
function formatDepartureNote(
  { arrival, departure }: StopTimes,
  timeZone: string,
): string | null {
  const leavesAt = getDisplayedTime(departure);
  const minutes =
    (floorToMinute(leavesAt) - floorToMinute(getDisplayedTime(arrival))) /
    MINUTE_MS;
  if (minutes <= 0) {
    return null;
  }
  const clockTime = formatClockTime(leavesAt, timeZone);
  return minutes >= LONG_STOP_MINUTES
    ? `${formatDuration(minutes)} stop · leaves ${clockTime}`
    : `Leaves ${clockTime}`;
}

function getStopMark(marks: StopMarks, stopIndex: number) {
  const role = findStopRole(marks.stops, stopIndex);
  return (
    role && {
      label: (marks.isSaved ? SAVED_LABELS : MARKED_LABELS)[role],
      hasReminder: marks.rolesWithReminder.includes(role),
    }
  );
}
