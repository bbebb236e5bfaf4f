import {
  getBounds,
  getBoundsAround,
  METERS_PER_DEGREE,
  RADIANS_PER_DEGREE,
  type Bounds,
  type Coordinates,
} from '../geo/coordinates';
import { getItem } from '../getItem';
import { interpolateNumber, interpolateCoordinates } from './interpolate';

const SEGMENTS_PER_CHUNK = 16;

/** Consecutive segments and their bounds, so that a search can skip them together. */
interface SegmentChunk {
  startIndex: number;
  endIndex: number;
  bounds: Bounds;
}

export interface Polyline {
  points: Coordinates[];
  /** Distance along the line from its start to each point. */
  cumulativeMeters: number[];
  chunks: SegmentChunk[];
}

/** The point of one segment that is nearest to a target. */
export interface Projection {
  /** The segment runs from `points[segmentIndex]` to the next point. */
  segmentIndex: number;
  /** 0 at the segment's start and 1 at its end. */
  fraction: number;
  /** Distance from the target. */
  offsetMeters: number;
}

export function createPolyline(points: Coordinates[]): Polyline {
  let totalMeters = 0;
  const cumulativeMeters = points.map((point, index) => {
    totalMeters += getPlanarMeters(points[index - 1] ?? point, point);
    return totalMeters;
  });
  const chunks: SegmentChunk[] = [];
  const segmentCount = points.length - 1;
  for (let index = 0; index < segmentCount; index += SEGMENTS_PER_CHUNK) {
    const endIndex = Math.min(index + SEGMENTS_PER_CHUNK, segmentCount);
    const bounds = getBounds(points.slice(index, endIndex + 1));
    if (bounds) {
      chunks.push({ startIndex: index, endIndex, bounds });
    }
  }
  return { points, cumulativeMeters, chunks };
}

/** Cheaper than the haversine formula, and as good for the length of one segment. */
function getPlanarMeters(from: Coordinates, to: Coordinates): number {
  const lonScale = Math.cos(((from.lat + to.lat) / 2) * RADIANS_PER_DEGREE);
  const deltaX = (to.lon - from.lon) * lonScale;
  const deltaY = to.lat - from.lat;
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY) * METERS_PER_DEGREE;
}

/**
 * Returns one projection for each time that `line` passes `target` within
 * `maxOffsetMeters` (each local minimum of the distance), in line order.
 */
export function listPasses(
  line: Polyline,
  target: Coordinates,
  maxOffsetMeters: number,
): Projection[] {
  const { south, west, north, east } = getBoundsAround(target, maxOffsetMeters);
  const lonScale = Math.cos(target.lat * RADIANS_PER_DEGREE);
  const projections: Projection[] = [];
  const nearChunks = line.chunks.filter(
    ({ bounds }) =>
      bounds.south <= north &&
      bounds.north >= south &&
      bounds.west <= east &&
      bounds.east >= west,
  );
  for (const { startIndex, endIndex } of nearChunks) {
    for (let index = startIndex; index < endIndex; index++) {
      const projection = projectOntoSegment(line, index, target, lonScale);
      if (projection.offsetMeters <= maxOffsetMeters) {
        projections.push(projection);
      }
    }
  }
  return projections.filter(
    (projection, index) =>
      !isContinuedBy(projection, projections[index + 1]) &&
      !isContinuationOf(projection, projections[index - 1]),
  );
}

export function getMetersAlong(
  { cumulativeMeters }: Polyline,
  { segmentIndex, fraction }: Projection,
): number {
  return interpolateNumber(
    getItem(cumulativeMeters, segmentIndex),
    getItem(cumulativeMeters, segmentIndex + 1),
    fraction,
  );
}

export function getProjectedPoint(
  { points }: Polyline,
  { segmentIndex, fraction }: Projection,
): Coordinates {
  return interpolateCoordinates(
    getItem(points, segmentIndex),
    getItem(points, segmentIndex + 1),
    fraction,
  );
}

/** The distance is still falling at the segment's end, and `next` gets closer. */
function isContinuedBy(projection: Projection, next?: Projection): boolean {
  return (
    projection.fraction === 1 &&
    next?.segmentIndex === projection.segmentIndex + 1 &&
    next.fraction > 0
  );
}

/** The segment's nearest point is its start, which `previous` already covers. */
function isContinuationOf(
  projection: Projection,
  previous?: Projection,
): boolean {
  return (
    projection.fraction === 0 &&
    previous?.segmentIndex === projection.segmentIndex - 1
  );
}

/** Works in a plane centered on `target`; `lonScale` is the cosine of its latitude. */
function projectOntoSegment(
  { points }: Polyline,
  segmentIndex: number,
  target: Coordinates,
  lonScale: number,
): Projection {
  const start = getItem(points, segmentIndex);
  const end = getItem(points, segmentIndex + 1);
  const startX = (start.lon - target.lon) * lonScale;
  const startY = start.lat - target.lat;
  const deltaX = (end.lon - start.lon) * lonScale;
  const deltaY = end.lat - start.lat;
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  const ratio =
    squaredLength === 0
      ? 1
      : -(startX * deltaX + startY * deltaY) / squaredLength;
  const fraction = ratio < 0 ? 0 : Math.min(ratio, 1);
  const offsetX = startX + fraction * deltaX;
  const offsetY = startY + fraction * deltaY;
  return {
    segmentIndex,
    fraction,
    offsetMeters:
      Math.sqrt(offsetX * offsetX + offsetY * offsetY) * METERS_PER_DEGREE,
  };
}
