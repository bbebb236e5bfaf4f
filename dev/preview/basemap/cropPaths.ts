import { getBounds, type Bounds } from '../../../src/domain/geo/coordinates';
import type { BasemapPoint } from './basemapTypes';

export interface BoundedPath {
  points: BasemapPoint[];
  bounds: Bounds;
}

export function addPathBounds(paths: BasemapPoint[][]): BoundedPath[] {
  return paths.flatMap(points => {
    const bounds = getBounds(points.map(([lat, lon]) => ({ lat, lon })));
    return bounds ? [{ points, bounds }] : [];
  });
}

/** Returns the lines or rings with only the points that affect their drawing inside `area`. */
export function cropPaths(
  paths: BoundedPath[],
  area: Bounds,
  toleranceDegrees: number,
): BasemapPoint[][] {
  return paths
    .filter(
      ({ bounds: { south, west, north, east } }) =>
        !areBeyondOneEdge(area, [
          [south, west],
          [north, east],
        ]),
    )
    .map(({ points }) => cropPath(points, area, toleranceDegrees));
}

function cropPath(
  points: BasemapPoint[],
  area: Bounds,
  toleranceDegrees: number,
): BasemapPoint[] {
  const keptPoints: BasemapPoint[] = [];
  points.forEach((point, index) => {
    const previous = keptPoints.at(-1);
    const next = points[index + 1];
    const isRedundant =
      previous &&
      next &&
      (Math.hypot(point[0] - previous[0], point[1] - previous[1]) <
        toleranceDegrees ||
        areBeyondOneEdge(area, [previous, point, next]));
    if (!isRedundant) {
      keptPoints.push(point);
    }
  });
  return keptPoints;
}

export function areBeyondOneEdge(area: Bounds, points: BasemapPoint[]) {
  return (
    points.every(([lat]) => lat < area.south) ||
    points.every(([lat]) => lat > area.north) ||
    points.every(([, lon]) => lon < area.west) ||
    points.every(([, lon]) => lon > area.east)
  );
}
