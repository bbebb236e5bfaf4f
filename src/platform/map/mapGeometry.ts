import mapValues from 'lodash/mapValues';
import type { LatLng, Region } from 'react-native-maps';
import type { MapPadding } from '../../contexts/mapAdapter';
import type { Bounds, Coordinates } from '../../domain/geo/coordinates';

/** Android throws on a camera fit when the padding leaves no area. */
const MAX_PADDED_FRACTION = 0.8;

export interface MapSize {
  width: number;
  height: number;
}

export function toLatLng({ lat, lon }: Coordinates): LatLng {
  return { latitude: lat, longitude: lon };
}

export function toCorners({ south, west, north, east }: Bounds): LatLng[] {
  return [
    { latitude: south, longitude: west },
    { latitude: north, longitude: east },
  ];
}

export function toRegion({ south, west, north, east }: Bounds): Region {
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

export function toBounds(region: Region): Bounds {
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;
  // Android reports a negative delta across the antimeridian.
  const lonSpan = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  return {
    south: latitude - latitudeDelta / 2,
    west: longitude - lonSpan / 2,
    north: latitude + latitudeDelta / 2,
    east: longitude + lonSpan / 2,
  };
}

/** Returns `padding` in whole points, scaled down until it leaves part of the map visible. */
export function limitPadding(padding: MapPadding, size: MapSize): MapPadding {
  const paddedFraction = Math.max(
    (padding.left + padding.right) / size.width,
    (padding.top + padding.bottom) / size.height,
  );
  const scale = Math.min(1, MAX_PADDED_FRACTION / paddedFraction);
  return mapValues(padding, value => Math.round(value * scale));
}
