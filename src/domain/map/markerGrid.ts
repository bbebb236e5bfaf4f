import { RADIANS_PER_DEGREE, type Bounds } from '../geo/coordinates';

/**
 * Square cells of the Mercator plane that cover a viewport. They are aligned
 * to the globe, not to the viewport, so a pan leaves each stop in its cell.
 */
export interface MarkerGrid {
  /** In degrees of longitude. */
  cellSize: number;
  firstColumn: number;
  firstRow: number;
  columnCount: number;
  rowCount: number;
  /** The area of all cells. `east` exceeds 180 across the antimeridian. */
  bounds: Bounds;
  degreesPerPoint: number;
}

const MIN_CELL_SIZE_POINTS = 52;
/** Cell sizes are powers of this factor, so a small zoom keeps the grid. */
const CELL_SIZE_FACTOR = Math.SQRT2;
/** Guards the logarithm against a viewport without width. */
const MIN_LON_SPAN = 1e-6;

/** Returns the Mercator y of `lat`, on the scale of degrees of longitude. */
export function projectLatitude(lat: number): number {
  return Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

function unprojectLatitude(y: number): number {
  return Math.atan(Math.sinh(y * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

/** Returns the finest grid over `viewport` that has at most `maxCellCount` cells. */
export function createMarkerGrid(
  viewport: Bounds,
  mapWidth: number,
  maxCellCount: number,
): MarkerGrid {
  const { south, west, north } = viewport;
  const east = viewport.east < west ? viewport.east + 360 : viewport.east;
  const degreesPerPoint = Math.max(east - west, MIN_LON_SPAN) / mapWidth;
  const minCellSize = MIN_CELL_SIZE_POINTS * degreesPerPoint;
  let exponent = Math.ceil(Math.log(minCellSize) / Math.log(CELL_SIZE_FACTOR));
  let grid: MarkerGrid;
  do {
    const cellSize = CELL_SIZE_FACTOR ** exponent;
    grid = coverBounds({ south, west, north, east }, cellSize, degreesPerPoint);
    exponent += 1;
  } while (grid.columnCount * grid.rowCount > maxCellCount);
  return grid;
}

function coverBounds(
  bounds: Bounds,
  cellSize: number,
  degreesPerPoint: number,
): MarkerGrid {
  const firstColumn = Math.floor(bounds.west / cellSize);
  const endColumn = Math.floor(bounds.east / cellSize) + 1;
  const firstRow = Math.floor(projectLatitude(bounds.south) / cellSize);
  const endRow = Math.floor(projectLatitude(bounds.north) / cellSize) + 1;
  return {
    cellSize,
    firstColumn,
    firstRow,
    columnCount: endColumn - firstColumn,
    rowCount: endRow - firstRow,
    bounds: {
      south: unprojectLatitude(firstRow * cellSize),
      west: firstColumn * cellSize,
      north: unprojectLatitude(endRow * cellSize),
      east: endColumn * cellSize,
    },
    degreesPerPoint,
  };
}
