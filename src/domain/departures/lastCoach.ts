import find from 'lodash/find';
import sortedLastIndexBy from 'lodash/sortedLastIndexBy';
import type { LastKnownTrips } from '../live/lastKnown';
import { getLocalDate } from '../time/calendar';
import type { StopCall } from '../timetable/stopCalls';
import { getTerminusId } from './boardEntry';
import { findLastKnownTrip } from './callTiming';

/**
 * True when no running coach that is scheduled later on the same date calls at
 * the destination of `call`. `sortedCalls` must cover the rest of that date.
 */
export function isLastCoachOfDay(
  call: StopCall,
  sortedCalls: StopCall[],
  lastKnownTrips: LastKnownTrips,
  timeZone: string,
): boolean {
  const destinationId = getTerminusId(call, 'departure');
  const nextCall = find(
    sortedCalls,
    laterCall =>
      laterCall.pattern.stopIds.includes(
        destinationId,
        laterCall.stopIndex + 1,
      ) && !findLastKnownTrip(lastKnownTrips, laterCall)?.isCancelled,
    sortedLastIndexBy(sortedCalls, call, 'scheduled'),
  );
  return (
    !nextCall ||
    getLocalDate(nextCall.scheduled, timeZone) !==
      getLocalDate(call.scheduled, timeZone)
  );
}
