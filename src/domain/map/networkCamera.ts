import clamp from 'lodash/clamp';
import {
  getBounds,
  getBoundsAround,
  getDistanceMeters,
  type Bounds,
  type Coordinates,
} from '../geo/coordinates';
import { findNearestStops, isStopServed } from '../stops/nearestStops';
import type { Stop, Timetable } from '../timetable/model';
import { getCameraBounds } from './cameraBounds';

const NEARBY_STOP_COUNT = 3;
const MIN_USER_RADIUS_METERS = 400;
const MAX_USER_RADIUS_METERS = 50_000;
const USER_RADIUS_MARGIN = 1.2;

/** Stops within this distance of each other would separate only at a zoom that shows no street. */
const SAME_POSITION_METERS = 50;

function listCorners(bounds: Bounds): [Coordinates, Coordinates] {
  return [
    { lat: bounds.south, lon: bounds.west },
    { lat: bounds.north, lon: bounds.east },
  ];
}

export function getNetworkCamera(timetable: Timetable): Bounds {
  return getCameraBounds(listCorners(timetable.bounds));
}

/** Centers on `position`, wide enough for the closest served stops in a town or in the country. */
export function getUserCamera(
  stops: readonly Stop[],
  position: Coordinates,
): Bounds {
  const outermostStop = findNearestStops(
    stops.filter(isStopServed),
    position,
    NEARBY_STOP_COUNT,
  ).at(-1);
  const distance = getDistanceMeters(position, outermostStop ?? position);
  return getBoundsAround(
    position,
    clamp(
      distance * USER_RADIUS_MARGIN,
      MIN_USER_RADIUS_METERS,
      MAX_USER_RADIUS_METERS,
    ),
  );
}

/** Returns the camera that separates a cluster's `stops`; null when they share one position. */
export function getClusterCamera(stops: readonly Stop[]): Bounds | null {
  const bounds = getBounds(stops);
  return bounds &&
    getDistanceMeters(...listCorners(bounds)) > SAME_POSITION_METERS
    ? getCameraBounds(stops, SAME_POSITION_METERS)
    : null;
}

/** Returns the camera that centers `target` at the zoom of `viewport`. */
export function getPannedCamera(viewport: Bounds, target: Coordinates): Bounds {
  const lonDelta = (viewport.east - viewport.west) / 2;
  // The bounds are flat, so their width determines the zoom under any bottom padding.
  const latDelta = lonDelta / 100;
  return {
    south: target.lat - latDelta,
    west: target.lon - lonDelta,
    north: target.lat + latDelta,
    east: target.lon + lonDelta,
  };
}
