import sortedLastIndex from 'lodash/sortedLastIndex';
import {
  getDistanceMeters,
  METERS_PER_DEGREE,
  type Coordinates,
} from '../geo/coordinates';
import { getItem } from '../getItem';
import type { Stop } from '../timetable/model';

const NEAREST_STOP_LIMIT = 50;

export interface NearbyStop {
  stop: Stop;
  distanceMeters: number;
}

export function isStopServed(stop: Stop): boolean {
  return stop.routeIds.length > 0;
}

/** Returns the `limit` stops closest to `origin`, closest first; ties keep their input order. */
export function findNearestStops(
  stops: readonly Stop[],
  origin: Coordinates,
  limit = NEAREST_STOP_LIMIT,
): Stop[] {
  const nearestStops: Stop[] = [];
  const distances: number[] = [];
  let maxDistance = Infinity;
  // A distance is never less than its north-south part, so a subtraction rejects most stops.
  let maxLatDelta = Infinity;
  for (const stop of stops) {
    const latDelta = stop.lat - origin.lat;
    if (latDelta > maxLatDelta || latDelta < -maxLatDelta) {
      continue;
    }
    const distance = getDistanceMeters(origin, stop);
    if (distance >= maxDistance) {
      continue;
    }
    const index = sortedLastIndex(distances, distance);
    distances.splice(index, 0, distance);
    nearestStops.splice(index, 0, stop);
    if (distances.length > limit) {
      distances.pop();
      nearestStops.pop();
      maxDistance = getItem(distances, limit - 1);
      maxLatDelta = maxDistance / METERS_PER_DEGREE;
    }
  }
  return nearestStops;
}

/** Returns the closest stop that has trips; undefined when no stop has any. */
export function findNearestServedStop(
  stops: readonly Stop[],
  origin: Coordinates,
): NearbyStop | undefined {
  const [stop] = findNearestStops(stops.filter(isStopServed), origin, 1);
  return stop && { stop, distanceMeters: getDistanceMeters(origin, stop) };
}
