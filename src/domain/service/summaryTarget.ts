import type { CallKind } from '../timetable/stopCalls';
import { hasPassengerStop, type PassengerStops } from './passengerStops';
import type { TripPosition } from './tripPosition';
import type { TripProgress } from './tripProgress';

/** The call that the summary shows. */
export interface SummaryTarget {
  kind:
    | 'boarding'
    | 'alighting'
    | 'markedDeparture'
    | 'markedArrival'
    | 'first'
    | 'current'
    | 'next'
    | 'last';
  stopIndex: number;
  callKind: CallKind;
  /** The coach's position, and the two stops between which progress is measured. */
  position: TripPosition;
  fromIndex: number;
  toIndex: number;
}

export function getSummaryTarget(
  progress: TripProgress,
  savedStops: PassengerStops,
  markedStops: PassengerStops,
): SummaryTarget {
  return hasPassengerStop(savedStops)
    ? getPassengerTarget(progress, savedStops)
    : (findMarkedTarget(progress, markedStops) ?? getCoachTarget(progress));
}

/** The stop from which the page was opened, until the coach has left it. */
function findMarkedTarget(
  progress: TripProgress,
  markedStops: PassengerStops,
): SummaryTarget | null {
  const target = getPassengerTarget(progress, markedStops);
  if (target.kind === 'last' || target.position > target.stopIndex) {
    return null;
  }
  return {
    ...target,
    kind: target.kind === 'boarding' ? 'markedDeparture' : 'markedArrival',
    position: getReportedPosition(progress),
  };
}

/** Only a saved trip advances by an estimate. */
function getReportedPosition(progress: TripProgress): TripPosition {
  return progress.isEstimate
    ? (progress.position ?? 0)
    : progress.estimatedPosition;
}

/** The boarding stop until the coach has left it, then the destination. */
function getPassengerTarget(
  { estimatedPosition: position, stopTimes }: TripProgress,
  { boarding, alighting }: PassengerStops,
): SummaryTarget {
  if (boarding !== null && position <= boarding) {
    return {
      kind: 'boarding',
      stopIndex: boarding,
      callKind: 'departure',
      position,
      fromIndex: 0,
      toIndex: boarding,
    };
  }
  const stopIndex = alighting ?? stopTimes.length - 1;
  return {
    kind: alighting === null ? 'last' : 'alighting',
    stopIndex,
    callKind: 'arrival',
    position,
    fromIndex: boarding ?? 0,
    toIndex: stopIndex,
  };
}

/** The coach's next call, or the last stop when no current data says where it is. */
function getCoachTarget(progress: TripProgress): SummaryTarget {
  const { estimatedPosition, isEstimate, stopTimes } = progress;
  const lastIndex = stopTimes.length - 1;
  const position = getReportedPosition(progress);
  const range = { position, fromIndex: 0, toIndex: lastIndex };
  if (estimatedPosition === 0) {
    return { ...range, kind: 'first', stopIndex: 0, callKind: 'departure' };
  }
  if (isEstimate || position === lastIndex) {
    return {
      ...range,
      kind: 'last',
      stopIndex: lastIndex,
      callKind: 'arrival',
    };
  }
  const stopIndex = Math.ceil(position);
  return stopIndex === position
    ? { ...range, kind: 'current', stopIndex, callKind: 'departure' }
    : { ...range, kind: 'next', stopIndex, callKind: 'arrival' };
}
