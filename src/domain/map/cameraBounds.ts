import {
  getBounds,
  getBoundsAround,
  type Bounds,
  type Coordinates,
} from '../geo/coordinates';

const MARGIN_RATIO = 0.12;
const DEFAULT_MIN_RADIUS_METERS = 250;
/** The Web Mercator projection ends here. */
const MAX_LATITUDE = 85;

function getCenter({ south, west, north, east }: Bounds): Coordinates {
  return { lat: (south + north) / 2, lon: (west + east) / 2 };
}

/**
 * Returns bounds that show `points` clear of the map's edges, and that extend
 * at least `minRadiusMeters` from their center.
 */
export function getCameraBounds(
  points: readonly Coordinates[],
  minRadiusMeters = DEFAULT_MIN_RADIUS_METERS,
): Bounds {
  const bounds = getBounds(points);
  if (!bounds) {
    throw new RangeError('points must not be empty');
  }
  const minBounds = getBoundsAround(getCenter(bounds), minRadiusMeters);
  const latMargin = (bounds.north - bounds.south) * MARGIN_RATIO;
  const lonMargin = (bounds.east - bounds.west) * MARGIN_RATIO;
  const south = Math.min(bounds.south - latMargin, minBounds.south);
  const north = Math.max(bounds.north + latMargin, minBounds.north);
  return {
    south: Math.max(south, -MAX_LATITUDE),
    west: Math.min(bounds.west - lonMargin, minBounds.west),
    north: Math.min(north, MAX_LATITUDE),
    east: Math.max(bounds.east + lonMargin, minBounds.east),
  };
}
