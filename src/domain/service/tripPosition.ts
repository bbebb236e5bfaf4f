import minBy from 'lodash/minBy';
import sortedLastIndex from 'lodash/sortedLastIndex';
import type { Coordinates } from '../geo/coordinates';
import { getItem } from '../getItem';
import type { Instant } from '../time/calendar';
import {
  getFraction,
  interpolateNumber,
  interpolateCoordinates,
} from './interpolate';
import { getMetersAlong, listPasses } from './polyline';
import type { StopTimes } from './stopTimes';
import type { TripPath } from './tripPath';

/** A fractional stop index: 2 is at the third stop, and 2.5 is halfway to the fourth. */
export type TripPosition = number;

const AT_STOP_METERS = 75;
/** Covers GPS error and the two sides of one road. */
const PASS_TOLERANCE_METERS = 100;
const MIN_OFF_ROUTE_METERS = 2000;

/** Returns where the estimated times put the coach at `now`. */
export function getPositionByTime(
  stopTimes: StopTimes[],
  now: Instant,
): TripPosition {
  const nextIndex = stopTimes.findIndex(
    ({ departure }) => departure.estimated >= now,
  );
  if (nextIndex <= 0) {
    return nextIndex === 0 ? 0 : stopTimes.length - 1;
  }
  const { departure } = getItem(stopTimes, nextIndex - 1);
  const { arrival } = getItem(stopTimes, nextIndex);
  return arrival.estimated <= now
    ? nextIndex
    : nextIndex - 1 + getFraction(departure.estimated, arrival.estimated, now);
}

/**
 * Returns where `vehicle` is along `path`; null when it is far from the route. Of
 * several passes of that location, the nearest to `positionByTime` is chosen.
 */
export function findPositionOnPath(
  path: TripPath,
  vehicle: Coordinates,
  positionByTime: TripPosition,
): TripPosition | null {
  const passes = listVehiclePasses(path, vehicle);
  const maxOffsetMeters = getMaxOffsetMeters(
    Math.min(...passes.map(pass => pass.offsetMeters)),
  );
  const positions = passes
    .filter(pass => pass.offsetMeters <= maxOffsetMeters)
    .map(pass => getPositionAtMeters(path, getMetersAlong(path.line, pass)));
  return (
    minBy(positions, position => Math.abs(position - positionByTime)) ?? null
  );
}

/** Roads leave a straight leg by kilometers, so the tolerance grows with the nearest pass's offset. */
function getMaxOffsetMeters(minOffsetMeters: number): number {
  return 2 * minOffsetMeters + PASS_TOLERANCE_METERS;
}

/** Searches widely only for a vehicle that is off the line, since that visits most segments. */
function listVehiclePasses(path: TripPath, vehicle: Coordinates) {
  const radiusMeters = getMaxOffsetMeters(PASS_TOLERANCE_METERS);
  const passes = listPasses(path.line, vehicle, radiusMeters);
  return passes.some(pass => pass.offsetMeters <= PASS_TOLERANCE_METERS)
    ? passes
    : listPasses(path.line, vehicle, getOffRouteMeters(path));
}

/** A road can be as far from a straight leg as the leg is long. */
function getOffRouteMeters({ stopMeters }: TripPath): number {
  const legMeters = stopMeters.map(
    (meters, index) => meters - (stopMeters[index - 1] ?? 0),
  );
  return Math.max(MIN_OFF_ROUTE_METERS, ...legMeters);
}

function getPositionAtMeters(path: TripPath, meters: number): TripPosition {
  const legIndex = findIntervalIndex(path.stopMeters, meters);
  const legStart = getItem(path.stopMeters, legIndex);
  const legEnd = getItem(path.stopMeters, legIndex + 1);
  const position = legIndex + getFraction(legStart, legEnd, meters);
  const metersToStop = Math.min(meters - legStart, legEnd - meters);
  return metersToStop <= AT_STOP_METERS ? Math.round(position) : position;
}

/** Returns the index of the interval between two `ascendingValues` that contains `value`. */
function findIntervalIndex(ascendingValues: number[], value: number): number {
  const endIndex = sortedLastIndex(ascendingValues, value);
  return Math.min(endIndex, ascendingValues.length - 1) - 1;
}

export function getMetersAtPosition(
  { stopMeters }: TripPath,
  position: TripPosition,
): number {
  return interpolateNumber(
    getItem(stopMeters, Math.floor(position)),
    getItem(stopMeters, Math.ceil(position)),
    position % 1,
  );
}

/** Returns the path from the last stop at or before `position` up to `position`. */
export function listPointsSinceLastStop(
  path: TripPath,
  position: TripPosition,
): Coordinates[] {
  if (Number.isInteger(position)) {
    return [];
  }
  const { points, cumulativeMeters } = path.line;
  const meters = getMetersAtPosition(path, position);
  const startIndex = getItem(path.stopPointIndexes, Math.floor(position));
  const segmentIndex = findIntervalIndex(cumulativeMeters, meters);
  const endPoint = interpolateCoordinates(
    getItem(points, segmentIndex),
    getItem(points, segmentIndex + 1),
    getFraction(
      getItem(cumulativeMeters, segmentIndex),
      getItem(cumulativeMeters, segmentIndex + 1),
      meters,
    ),
  );
  return [...points.slice(startIndex, segmentIndex + 1), endPoint];
}
