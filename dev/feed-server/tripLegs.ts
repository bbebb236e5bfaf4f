import {
  getDistanceMeters,
  type Coordinates,
} from '../../src/domain/geo/coordinates';
import type { IndexedTrip } from './feedIndex';
import { projectOntoSegment } from './geometry';
import { memoizeByIdentity } from './memoizeByIdentity';

/** A stop farther than this from the shape is reached in a straight line. */
const MAX_STOP_OFFSET_METERS = 300;

/** A point of the shape, on the segment that starts at `segmentIndex`. */
interface ShapeMatch {
  segmentIndex: number;
  point: Coordinates;
  offsetMeters: number;
}

/** Returns the polyline from each stop of `trip` to the next. */
export const getTripLegs = memoizeByIdentity(
  (trip: IndexedTrip): Coordinates[][] => {
    const direction = trip.route.directions.find(
      ({ id }) => id === trip.directionId,
    );
    const shape = (direction?.shape ?? []).map(([lat, lon]) => ({ lat, lon }));
    const legs: Coordinates[][] = [];
    let segmentIndex = 0;
    let previous: { point: Coordinates; match: ShapeMatch | null } | undefined;
    for (const { stop } of trip.stopTimes) {
      const match = matchToShape(stop, shape, segmentIndex);
      const point = match?.point ?? stop;
      if (previous) {
        const waypoints =
          previous.match && match
            ? shape.slice(segmentIndex + 1, match.segmentIndex + 1)
            : [];
        legs.push([previous.point, ...waypoints, point]);
      }
      segmentIndex = match?.segmentIndex ?? segmentIndex;
      previous = { point, match };
    }
    return legs;
  },
);

/** Finds the closest point of the shape's first pass by `stop`, since a loop has several passes. */
function matchToShape(
  stop: Coordinates,
  shape: Coordinates[],
  firstSegmentIndex: number,
): ShapeMatch | null {
  let closest: ShapeMatch | null = null;
  for (let index = firstSegmentIndex; index < shape.length - 1; index++) {
    const point = projectOntoSegment(stop, shape[index]!, shape[index + 1]!);
    const offsetMeters = getDistanceMeters(stop, point);
    if (offsetMeters < (closest?.offsetMeters ?? MAX_STOP_OFFSET_METERS)) {
      closest = { segmentIndex: index, point, offsetMeters };
    } else if (closest && offsetMeters > MAX_STOP_OFFSET_METERS) {
      break;
    }
  }
  return closest;
}
