import sortBy from 'lodash/sortBy';
import times from 'lodash/times';
import {
  RADIANS_PER_DEGREE,
  type Bounds,
  type Coordinates,
} from '../geo/coordinates';
import type { Stop } from '../timetable/model';
import { createMarkerGrid, type MarkerGrid } from './markerGrid';

/** One stop, or a cluster of several. */
export interface StopGroup extends Coordinates {
  stops: Stop[];
}

/** With the selected stop's own marker, the map has at most 200. */
const MAX_GROUP_COUNT = 199;
/** Groups that are closer than this would overlap on screen. */
const MIN_SPACING_POINTS = 46;

/**
 * Groups the stops in and just around `viewport` into markers. It is one pass
 * over `stops`, so there is no index to build before the map opens.
 */
export function listStopMarkers(
  stops: readonly Stop[],
  viewport: Bounds,
  mapWidth: number,
): StopGroup[] {
  const grid = createMarkerGrid(viewport, mapWidth, MAX_GROUP_COUNT);
  const groups = groupStopsByCell(stops, grid).map(createGroup);
  return mergeCloseGroups(groups, MIN_SPACING_POINTS * grid.lonDegreesPerPoint);
}

function groupStopsByCell(stops: readonly Stop[], grid: MarkerGrid): Stop[][] {
  const { cellWidthDegrees, firstColumn, columnCount } = grid;
  const { cellHeightDegrees, firstRow, rowCount } = grid;
  const cells = times(columnCount * rowCount, (): Stop[] => []);
  const { floor } = Math;
  for (const stop of stops) {
    const row = floor(stop.lat / cellHeightDegrees) - firstRow;
    if (row < 0 || row >= rowCount) {
      continue;
    }
    let column = floor(stop.lon / cellWidthDegrees) - firstColumn;
    if (column < 0) {
      // The grid may reach this stop across the antimeridian.
      column = floor((stop.lon + 360) / cellWidthDegrees) - firstColumn;
    }
    if (column < columnCount) {
      cells[row * columnCount + column]?.push(stop);
    }
  }
  return cells.filter(cell => cell.length > 0);
}

function createGroup(stops: Stop[]): StopGroup {
  let latSum = 0;
  let lonSum = 0;
  for (const stop of stops) {
    latSum += stop.lat;
    lonSum += stop.lon;
  }
  return { lat: latSum / stops.length, lon: lonSum / stops.length, stops };
}

/**
 * Stops on both sides of a cell border can be adjacent on screen. A merged
 * group keeps the position of its largest part, which preserves the spacing.
 */
function mergeCloseGroups(
  groups: StopGroup[],
  minLonSpacing: number,
): StopGroup[] {
  const mergedGroups: StopGroup[] = [];
  for (const group of sortBy(groups, ({ stops }) => -stops.length)) {
    const latScale = 1 / Math.cos(group.lat * RADIANS_PER_DEGREE);
    const neighbor = mergedGroups.find(other => {
      const x = other.lon - group.lon;
      const y = (other.lat - group.lat) * latScale;
      return x * x + y * y < minLonSpacing * minLonSpacing;
    });
    if (neighbor) {
      neighbor.stops = neighbor.stops.concat(group.stops);
    } else {
      mergedGroups.push(group);
    }
  }
  return mergedGroups;
}
