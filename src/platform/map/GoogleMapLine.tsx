import { useMemo } from 'react';
import { Polyline } from 'react-native-maps';
import type { MapLineProps } from '../../contexts/mapAdapter';
import { toLatLng } from './mapGeometry';

export function GoogleMapLine({ points, color, width, zIndex }: MapLineProps) {
  const coordinates = useMemo(() => points.map(toLatLng), [points]);
  return (
    <Polyline
      coordinates={coordinates}
      strokeColor={color}
      strokeWidth={width}
      zIndex={zIndex}
    />
  );
}
