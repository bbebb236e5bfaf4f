import type { Instant } from '../time/calendar';
import type { Timetable } from '../timetable/model';
import { getCallFields, getTimingFields, type BoardEntry } from './boardEntry';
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
