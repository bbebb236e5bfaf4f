import {
  RADIANS_PER_DEGREE,
  type Bounds,
} from '../../../src/domain/geo/coordinates';
import type { BasemapFeatures, BasemapPoint, Town } from './basemapTypes';
import { areBeyondOneEdge, cropPaths, type BoundedPath } from './cropPaths';
import { loadWorld } from './loadWorld';

const TILE_SIZE_PIXELS = 256;
/** Above this zoom the coastline is too coarse, and would put coastal stops in the sea. */
const MAX_COASTLINE_ZOOM = 12;
const TOWN_SPACING_PIXELS = { x: 130, y: 75 };

export function getBasemapFeatures(
  roads: BoundedPath[],
  area: Bounds,
  zoom: number,
): BasemapFeatures {
  const { land, towns } = loadWorld();
  const degreesPerPixel = 360 / (TILE_SIZE_PIXELS * 2 ** zoom);
  return {
    land:
      zoom > MAX_COASTLINE_ZOOM
        ? [getCorners(area)]
        : cropPaths(land, area, degreesPerPixel),
    roads: cropPaths(roads, area, 2 * degreesPerPixel),
    towns: selectTowns(towns, area, degreesPerPixel),
  };
}

function getCorners({ south, west, north, east }: Bounds): BasemapPoint[] {
  return [
    [south, west],
    [north, west],
    [north, east],
    [south, east],
  ];
}

/** Takes `towns` in order and skips each one whose label would crowd an earlier one. */
function selectTowns(towns: Town[], area: Bounds, degreesPerPixel: number) {
  const latScale = Math.cos(
    ((area.south + area.north) / 2) * RADIANS_PER_DEGREE,
  );
  const minLatGap = TOWN_SPACING_PIXELS.y * degreesPerPixel * latScale;
  const minLonGap = TOWN_SPACING_PIXELS.x * degreesPerPixel;
  const selectedTowns: Town[] = [];
  for (const town of towns) {
    const [lat, lon] = town.point;
    const isNear = ({ point }: Town) =>
      Math.abs(point[0] - lat) < minLatGap &&
      Math.abs(point[1] - lon) < minLonGap;
    if (!areBeyondOneEdge(area, [town.point]) && !selectedTowns.some(isNear)) {
      selectedTowns.push(town);
    }
  }
  return selectedTowns;
}
