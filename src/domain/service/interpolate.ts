import clamp from 'lodash/clamp';
import type { Coordinates } from '../geo/coordinates';

export function interpolateNumber(from: number, to: number, fraction: number) {
  return from + (to - from) * fraction;
}

export function interpolateCoordinates(
  from: Coordinates,
  to: Coordinates,
  fraction: number,
): Coordinates {
  return {
    lat: interpolateNumber(from.lat, to.lat, fraction),
    lon: interpolateNumber(from.lon, to.lon, fraction),
  };
}

/** The inverse of `interpolate`, limited to 0–1. An empty range gives 0. */
export function getFraction(from: number, to: number, value: number): number {
  return to > from ? clamp((value - from) / (to - from), 0, 1) : 0;
}
