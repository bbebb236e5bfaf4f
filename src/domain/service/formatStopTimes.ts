import { getItem } from '../getItem';
import { joinMetadata } from '../text/joinText';
import { formatClockTime } from '../time/formatTime';
import type { CallTimes, StopTimes } from './stopTimes';

/** Returns "Arrives 10:25 (scheduled 10:20) · Leaves 10:40 (scheduled 10:35)". */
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
  return joinMetadata(
    `Arrives ${arrivalText}`,
    hasOwnDeparture && `Leaves ${departureText}`,
  );
}

function formatCallTimes(call: CallTimes, timeZone: string): string {
  const scheduled = formatClockTime(call.scheduled, timeZone);
  const expected = formatClockTime(call.expected ?? call.scheduled, timeZone);
  return expected === scheduled
    ? scheduled
    : `${expected} (scheduled ${scheduled})`;
}
