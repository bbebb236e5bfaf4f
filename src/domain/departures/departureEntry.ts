import { getLocalDate, type Instant } from '../time/calendar';
import type { Timetable } from '../timetable/model';
import {
  getCallFields,
  getTerminusId,
  getTimingFields,
  type BoardEntry,
} from './boardEntry';
import type { DepartureCandidate } from './departureCandidates';

export function createDepartureEntry(
  timetable: Timetable,
  candidate: DepartureCandidate,
  now: Instant,
  isLastCoach = false,
): BoardEntry {
  const timingFields = getTimingFields(candidate, now, timetable.timeZone);
  if (candidate.call) {
    const callFields = getCallFields(timetable, candidate.call, 'departure');
    return { ...callFields, ...timingFields, isLastCoach };
  }
  const { tripId, scheduled, routeCode, destination } = candidate.uncached;
  return {
    key: `uncached/${scheduled}/${tripId}`,
    tripId,
    call: null,
    routeId: null,
    routeCode,
    terminusName: destination,
    directionLabel: '',
    ...timingFields,
    isLastCoach,
  };
}

/**
 * True when no running coach that is scheduled later on the same date calls at
 * the destination of `candidate`. `candidates` must cover the rest of that date.
 */
export function isLastCoachOfDay(
  candidate: DepartureCandidate,
  candidates: DepartureCandidate[],
  timeZone: string,
): boolean {
  if (!candidate.call || candidate.isCancelled) {
    return false;
  }
  const destinationId = getTerminusId(candidate.call, 'departure');
  const date = getLocalDate(candidate.scheduled, timeZone);
  return !candidates.some(
    ({ call, scheduled, isCancelled }) =>
      scheduled > candidate.scheduled &&
      !isCancelled &&
      call?.pattern.stopIds.includes(destinationId, call.stopIndex + 1) &&
      getLocalDate(scheduled, timeZone) === date,
  );
}
