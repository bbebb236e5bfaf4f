import clamp from 'lodash/clamp';
import sumBy from 'lodash/sumBy';
import {
  getDistanceMeters,
  METERS_PER_DEGREE,
  RADIANS_PER_DEGREE,
  type Coordinates,
} from '../../src/domain/geo/coordinates';

// Separate from the app's geometry on purpose: shared code would hide a shared error.

export function projectOntoSegment(
  point: Coordinates,
  start: Coordinates,
  end: Coordinates,
): Coordinates {
  const segment = getDisplacementMeters(start, end);
  const target = getDisplacementMeters(start, point);
  const dotProduct = segment.east * target.east + segment.north * target.north;
  const squaredLength = segment.east ** 2 + segment.north ** 2;
  const fraction =
    squaredLength === 0 ? 0 : clamp(dotProduct / squaredLength, 0, 1);
  return interpolateCoordinates(start, end, fraction);
}

/** Returns the point at `fraction` of the length of `leg`, and the heading there. */
export function locateOnLeg(
  leg: Coordinates[],
  fraction: number,
): Coordinates & { heading: number | null } {
  const segments = leg
    .slice(1)
    .map((end, index) => ({
      start: leg[index]!,
      end,
      meters: getDistanceMeters(leg[index]!, end),
    }))
    .filter(({ meters }) => meters > 0);
  let remainingMeters = fraction * sumBy(segments, 'meters');
  for (const segment of segments) {
    const { start, end, meters } = segment;
    if (remainingMeters <= meters || segment === segments.at(-1)) {
      return {
        ...interpolateCoordinates(start, end, remainingMeters / meters),
        heading: getHeading(start, end),
      };
    }
    remainingMeters -= meters;
  }
  // Both stops of the leg have the same coordinates.
  return { lat: leg[0]!.lat, lon: leg[0]!.lon, heading: null };
}

function interpolateCoordinates(
  start: Coordinates,
  end: Coordinates,
  fraction: number,
): Coordinates {
  return {
    lat: start.lat + (end.lat - start.lat) * fraction,
    lon: start.lon + (end.lon - start.lon) * fraction,
  };
}

/** Returns whole degrees clockwise from north. */
function getHeading(start: Coordinates, end: Coordinates): number {
  const { east, north } = getDisplacementMeters(start, end);
  return Math.round(Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}

function getDisplacementMeters(start: Coordinates, end: Coordinates) {
  const lonScale = Math.cos(start.lat * RADIANS_PER_DEGREE);
  return {
    east: (end.lon - start.lon) * METERS_PER_DEGREE * lonScale,
    north: (end.lat - start.lat) * METERS_PER_DEGREE,
  };
}
