import L from 'leaflet';
import { useEffect } from 'react';
import type { MapLineProps } from '../../../src/contexts/mapAdapter';
import { useLeafletMap } from './mapContexts';

/** The z-index of Leaflet's overlay pane; labels and markers start at 500. */
const BASE_Z_INDEX = 400;

export function PreviewMapLine({
  points,
  color,
  width,
  zIndex = 0,
}: MapLineProps) {
  const map = useLeafletMap();

  useEffect(() => {
    const pane = `line${zIndex}`;
    if (!map.getPane(pane)) {
      map.createPane(pane).style.zIndex = String(BASE_Z_INDEX + zIndex);
    }
    const line = L.polyline(
      points.map(({ lat, lon }) => L.latLng(lat, lon)),
      { pane, color, weight: width, interactive: false, className: 'map-line' },
    ).addTo(map);
    return () => {
      line.remove();
    };
  }, [map, points, color, width, zIndex]);

  return null;
}
