export interface Coordinates {
  lat: number;
  lon: number;
}

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

const EARTH_RADIUS_METERS = 6_371_000;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METERS_PER_DEGREE = EARTH_RADIUS_METERS * RADIANS_PER_DEGREE;

/** Returns the haversine great-circle distance. */
export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lonSine = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const haversine =
    latSine * latSine +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      lonSine *
      lonSine;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(haversine));
}

/** Returns the smallest bounds that contain `points`; null for an empty list. */
export function getBounds(points: readonly Coordinates[]): Bounds | null {
  if (points.length === 0) {
    return null;
  }
  let south = 90;
  let west = 180;
  let north = -90;
  let east = -180;
  // Runs for every point of a shape, where `Math.min` calls cost more than comparisons.
  for (const { lat, lon } of points) {
    south = lat < south ? lat : south;
    west = lon < west ? lon : west;
    north = lat > north ? lat : north;
    east = lon > east ? lon : east;
  }
  return { south, west, north, east };
}

/** Returns the square that extends `radiusMeters` from `center` on each side. */
export function getBoundsAround(
  center: Coordinates,
  radiusMeters: number,
): Bounds {
  const latDelta = radiusMeters / METERS_PER_DEGREE;
  const lonDelta = latDelta / Math.cos(center.lat * RADIANS_PER_DEGREE);
  return {
    south: center.lat - latDelta,
    west: center.lon - lonDelta,
    north: center.lat + latDelta,
    east: center.lon + lonDelta,
  };
}
