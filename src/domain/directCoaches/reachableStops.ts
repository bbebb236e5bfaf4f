import { getDistanceMeters } from '../geo/coordinates';
import { listStopRoutes } from '../timetable/lookup';
import type { Stop, StopPattern, Timetable } from '../timetable/model';

/** The greatest distance between two stops with one name that count as two sides of a road. */
const MAX_OPPOSITE_STOP_METERS = 500;

export interface StopPair {
  from: Stop;
  to: Stop;
}

/** The stops that the passenger has chosen so far. */
export interface StopPairIds {
  fromStopId?: string;
  toStopId?: string;
}

export function listStopPatterns(
  timetable: Timetable,
  stop: Stop,
): StopPattern[] {
  return listStopRoutes(timetable, stop).flatMap(
    route => timetable.getRouteSchedule(route.id).patterns,
  );
}

/** Lists, A–Z, the other stops at which some trip calls after `from`. */
export function listReachableStops(timetable: Timetable, from: Stop): Stop[] {
  const stopIds = getReachableStopIds(timetable, from);
  return timetable.stops.filter(stop => stopIds.has(stop.id));
}

export function isReachable(
  timetable: Timetable,
  { from, to }: StopPair,
): boolean {
  return getReachableStopIds(timetable, from).has(to.id);
}

/** Returns the ids after `stop` is chosen for `field`. A new From clears a To that it does not reach. */
export function applyStopChoice(
  timetable: Timetable,
  { fromStopId, toStopId }: StopPairIds,
  field: keyof StopPair,
  stop: Stop,
): StopPairIds {
  if (field === 'to') {
    return { fromStopId, toStopId: stop.id };
  }
  const keepsToStop =
    toStopId !== undefined &&
    getReachableStopIds(timetable, stop).has(toStopId);
  return { fromStopId: stop.id, toStopId: keepsToStop ? toStopId : undefined };
}

/** Swaps the stops, and takes the stop across the road where only that one has a coach back. */
export function getReturnStops(
  timetable: Timetable,
  { from, to }: StopPair,
): StopPair {
  const destinations = listSameNameStops(timetable, from);
  const pairs = listSameNameStops(timetable, to).flatMap(origin =>
    destinations.map(destination => ({ from: origin, to: destination })),
  );
  return (
    pairs.find(pair => isReachable(timetable, pair)) ?? { from: to, to: from }
  );
}

function getReachableStopIds(timetable: Timetable, from: Stop): Set<string> {
  const laterStopIds = listStopPatterns(timetable, from).flatMap(
    ({ stopIds }) => {
      const fromIndex = stopIds.indexOf(from.id);
      return fromIndex === -1 ? [] : stopIds.slice(fromIndex);
    },
  );
  return new Set(laterStopIds.filter(stopId => stopId !== from.id));
}

/** Lists `stop` first, then the nearby stops with its name. */
function listSameNameStops(timetable: Timetable, stop: Stop): Stop[] {
  const others = timetable.stops.filter(
    other =>
      other.name === stop.name &&
      other.id !== stop.id &&
      getDistanceMeters(stop, other) <= MAX_OPPOSITE_STOP_METERS,
  );
  return [stop, ...others];
}
