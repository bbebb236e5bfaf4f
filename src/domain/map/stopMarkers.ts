import sortBy from 'lodash/sortBy';
import type { Bounds, Coordinates } from '../geo/coordinates';
import type { Stop } from '../timetable/model';
import {
  createMarkerGrid,
  projectLatitude,
  type MarkerGrid,
} from './markerGrid';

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
  return mergeCloseGroups(groups, MIN_SPACING_POINTS * grid.degreesPerPoint);
}

function groupStopsByCell(stops: readonly Stop[], grid: MarkerGrid): Stop[][] {
  const { cellSize, firstColumn, firstRow, columnCount } = grid;
  const { south, west, north, east } = grid.bounds;
  const cells = new Array<Stop[] | undefined>(columnCount * grid.rowCount);
  for (const stop of stops) {
    const lon = stop.lon < west ? stop.lon + 360 : stop.lon;
    if (lon < east && stop.lat >= south && stop.lat < north) {
      const column = Math.floor(lon / cellSize) - firstColumn;
      const row = Math.floor(projectLatitude(stop.lat) / cellSize) - firstRow;
      (cells[row * columnCount + column] ??= []).push(stop);
    }
  }
  return cells.filter(cell => cell !== undefined);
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
  minSpacing: number,
): StopGroup[] {
  const markers: { x: number; y: number; group: StopGroup }[] = [];
  for (const group of sortBy(groups, ({ stops }) => -stops.length)) {
    const x = group.lon;
    const y = projectLatitude(group.lat);
    const neighbor = markers.find(
      other => Math.hypot(other.x - x, other.y - y) < minSpacing,
    );
    if (neighbor) {
      neighbor.group.stops = neighbor.group.stops.concat(group.stops);
    } else {
      markers.push({ x, y, group });
    }
  }
  return markers.map(({ group }) => group);
}
