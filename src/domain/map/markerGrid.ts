import clamp from 'lodash/clamp';
import { RADIANS_PER_DEGREE, type Bounds } from '../geo/coordinates';

/**
 * Cells that cover a viewport and are about square on screen. They are aligned
 * to the globe, not to the viewport, so a pan leaves each stop in its cell.
 */
export interface MarkerGrid {
  cellWidthDegrees: number;
  cellHeightDegrees: number;
  /** Columns count east from the prime meridian, and continue past the antimeridian. */
  firstColumn: number;
  columnCount: number;
  /** Rows count north from the equator. */
  firstRow: number;
  rowCount: number;
  lonDegreesPerPoint: number;
}

const MIN_CELL_SIZE_POINTS = 52;
/** Cell widths are powers of this factor, so a small zoom keeps the grid. */
const CELL_SIZE_FACTOR = Math.SQRT2;
/** The cells' aspect ratio changes only when a pan crosses into another band. */
const LATITUDE_BAND_DEGREES = 10;
const MAX_BAND_LATITUDE = 80;
/** Guards the logarithm against a viewport without width. */
const MIN_LON_SPAN = 1e-6;

/** Returns the finest grid over `viewport` that has at most `maxCellCount` cells. */
export function createMarkerGrid(
  viewport: Bounds,
  mapWidth: number,
  maxCellCount: number,
): MarkerGrid {
  const { south, north } = viewport;
  // Maps report a viewport across the antimeridian in several ways.
  const west = viewport.west < -180 ? viewport.west + 360 : viewport.west;
  const lonDelta = viewport.east - viewport.west;
  const lonSpan = Math.max(
    lonDelta < 0 ? lonDelta + 360 : lonDelta,
    MIN_LON_SPAN,
  );
  const lonDegreesPerPoint = lonSpan / mapWidth;
  const aspectRatio = getCellAspectRatio((south + north) / 2);

  function createGrid(exponent: number): MarkerGrid {
    const cellWidthDegrees = CELL_SIZE_FACTOR ** exponent;
    const cellHeightDegrees = cellWidthDegrees * aspectRatio;
    const firstColumn = Math.floor(west / cellWidthDegrees);
    const lastColumn = Math.floor((west + lonSpan) / cellWidthDegrees);
    const firstRow = Math.floor(south / cellHeightDegrees);
    const lastRow = Math.floor(north / cellHeightDegrees);
    const columnCount = lastColumn - firstColumn + 1;
    const rowCount = lastRow - firstRow + 1;
    return columnCount * rowCount > maxCellCount
      ? createGrid(exponent + 1)
      : {
          cellWidthDegrees,
          cellHeightDegrees,
          firstColumn,
          columnCount,
          firstRow,
          rowCount,
          lonDegreesPerPoint,
        };
  }

  const minCellWidth = MIN_CELL_SIZE_POINTS * lonDegreesPerPoint;
  return createGrid(
    Math.ceil(Math.log(minCellWidth) / Math.log(CELL_SIZE_FACTOR)),
  );
}

/** On a Mercator map, a degree of latitude is 1 / cos(lat) times as long as one of longitude. */
function getCellAspectRatio(lat: number): number {
  const bandLat =
    Math.round(lat / LATITUDE_BAND_DEGREES) * LATITUDE_BAND_DEGREES;
  return Math.cos(
    clamp(bandLat, -MAX_BAND_LATITUDE, MAX_BAND_LATITUDE) * RADIANS_PER_DEGREE,
  );
}
