import isEqual from 'lodash/isEqual';
import { getItem } from '../getItem';
import { getDisplayedTime } from '../live/callTime';
import { formatClockTime } from '../time/formatTime';
import type { EstimatedCall, StopTimes } from './stopTimes';

export interface FormattedCall {
  label: 'Arrives' | 'Leaves';
  clockTime: string;
  /** Null when it equals `clockTime`. */
  scheduledClockTime: string | null;
}

/** Returns the stop's arrival, and its departure where that differs. The first stop has only a departure. */
export function formatStopTimes(
  stopTimes: StopTimes[],
  stopIndex: number,
  timeZone: string,
): FormattedCall[] {
  const { arrival, departure } = getItem(stopTimes, stopIndex);
  const arrivalTimes = formatCallTimes(arrival, timeZone);
  const departureTimes = formatCallTimes(departure, timeZone);
  const arrivalCall = { label: 'Arrives', ...arrivalTimes } as const;
  const departureCall = { label: 'Leaves', ...departureTimes } as const;
  if (stopIndex === 0) {
    return [departureCall];
  }
  const hasOwnDeparture =
    stopIndex < stopTimes.length - 1 && !isEqual(departureTimes, arrivalTimes);
  return hasOwnDeparture ? [arrivalCall, departureCall] : [arrivalCall];
}

function formatCallTimes(call: EstimatedCall, timeZone: string) {
  const scheduled = formatClockTime(call.scheduled, timeZone);
  const clockTime = formatClockTime(getDisplayedTime(call), timeZone);
  return {
    clockTime,
    scheduledClockTime: clockTime === scheduled ? null : scheduled,
  };
}
