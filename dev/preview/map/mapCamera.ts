import type { Map as LeafletMap } from 'leaflet';
import type { MapPadding } from '../../../src/contexts/mapAdapter';
import type { Bounds } from '../../../src/domain/geo/coordinates';

export const NO_PADDING: MapPadding = { top: 0, right: 0, bottom: 0, left: 0 };

export function fitPaddedBounds(
  map: LeafletMap,
  { south, west, north, east }: Bounds,
  padding: MapPadding,
  isAnimated: boolean,
): void {
  map.fitBounds(
    [
      [south, west],
      [north, east],
    ],
    {
      paddingTopLeft: [padding.left, padding.top],
      paddingBottomRight: [padding.right, padding.bottom],
      animate: isAnimated,
    },
  );
}

/** Returns the bounds inside `padding`, as Google Maps reports them. A negative padding extends them. */
export function getPaddedBounds(map: LeafletMap, padding: MapPadding): Bounds {
  const size = map.getSize();
  const northWest = map.containerPointToLatLng([padding.left, padding.top]);
  const southEast = map.containerPointToLatLng([
    size.x - padding.right,
    size.y - padding.bottom,
  ]);
  return {
    south: southEast.lat,
    west: northWest.lng,
    north: northWest.lat,
    east: southEast.lng,
  };
}
