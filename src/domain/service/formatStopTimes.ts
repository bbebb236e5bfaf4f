import { getItem } from '../getItem';
import { getDisplayedTime } from '../live/callTime';
import { formatClockTime } from '../time/formatTime';
import type { EstimatedCall, StopTimes } from './stopTimes';

/** Returns "Arrives 10:25 (scheduled 10:20)", and on a second line a departure that differs. */
export function formatStopTimes(
  stopTimes: StopTimes[],
  stopIndex: number,
  timeZone: string,
): string {
  const { arrival, departure } = getItem(stopTimes, stopIndex);
  const arrivalText = formatCallTimes(arrival, timeZone);
  const departureText = formatCallTimes(departure, timeZone);
  if (stopIndex === 0) {
    return `Leaves ${departureText}`;
  }
  const hasOwnDeparture =
    stopIndex < stopTimes.length - 1 && departureText !== arrivalText;
  return hasOwnDeparture
    ? `Arrives ${arrivalText}\nLeaves ${departureText}`
    : `Arrives ${arrivalText}`;
}

function formatCallTimes(call: EstimatedCall, timeZone: string): string {
  const scheduled = formatClockTime(call.scheduled, timeZone);
  const expected = formatClockTime(getDisplayedTime(call), timeZone);
  return expected === scheduled
    ? scheduled
    : `${expected} (scheduled ${scheduled})`;
}
