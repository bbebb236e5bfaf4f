import L from 'leaflet';
import { useEffect, useEffectEvent, useState } from 'react';
import { createPortal } from 'react-dom';
import { Image } from 'react-native';
import type { MapMarkerProps } from '../../../src/contexts/mapAdapter';
import { useLeafletMap } from './mapContexts';

/** Leaflet adds a marker's y position in pixels to its z-index. */
const Z_INDEX_STEP = 10_000;

export function PreviewMapMarker({
  coordinates: { lat, lon },
  label,
  image,
  children,
  anchor = { x: 0.5, y: 0.5 },
  rotation = 0,
  zIndex = 0,
  onPress,
}: MapMarkerProps) {
  const map = useLeafletMap();
  const [element] = useState(() => document.createElement('div'));
  const [marker] = useState(() =>
    L.marker([lat, lon], {
      icon: L.divIcon({ html: element, className: '', iconSize: [0, 0] }),
      keyboard: false,
    }),
  );
  const reportPress = useEffectEvent(() => onPress?.());

  useEffect(() => {
    marker.addTo(map).on('click', () => reportPress());
    return () => {
      marker.remove().off('click');
    };
  }, [map, marker]);

  useEffect(() => {
    marker.setLatLng([lat, lon]).setZIndexOffset(zIndex * Z_INDEX_STEP);
  }, [marker, lat, lon, zIndex]);

  const placement = {
    translate: `${-anchor.x * 100}% ${-anchor.y * 100}%`,
    transformOrigin: `${anchor.x * 100}% ${anchor.y * 100}%`,
    rotate: `${rotation}deg`,
  };
  return createPortal(
    <div
      className="map-marker"
      data-testid="map-marker"
      data-label={label}
      data-coordinates={`${lat},${lon}`}
      style={placement}
    >
      {image ? <Image source={image} /> : children}
    </div>,
    element,
  );
}
