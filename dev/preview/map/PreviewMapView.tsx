import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import type { MapViewProps } from '../../../src/contexts/mapAdapter';
import { BasemapLayer } from './BasemapLayer';
import { fitPaddedBounds, getPaddedBounds, NO_PADDING } from './mapCamera';
import { LeafletMapContext } from './mapContexts';
import { useLeafletInstance } from './useLeafletInstance';
import { UserLocationDot } from './UserLocationDot';
import 'leaflet/dist/leaflet.css';
import './map.css';

export function PreviewMapView({
  ref,
  initialBounds,
  colorScheme,
  isInteractive,
  showsUserLocation,
  padding = NO_PADDING,
  onViewportChange,
  onPress,
  style,
  children,
}: MapViewProps) {
  const containerRef = useRef<HTMLDivElement>(null);
  const firstBounds = useRef(initialBounds);
  const map = useLeafletInstance(containerRef, createdMap =>
    fitPaddedBounds(createdMap, firstBounds.current, padding, false),
  );

  useImperativeHandle(ref, () => ({
    fitBounds(bounds, { isAnimated }) {
      if (map) {
        fitPaddedBounds(map, bounds, padding, isAnimated);
      } else {
        firstBounds.current = bounds;
      }
    },
  }));

  const reportViewport = useEffectEvent(
    () => map && onViewportChange?.(getPaddedBounds(map, padding)),
  );
  const reportPress = useEffectEvent(() => onPress?.());
  useEffect(() => {
    const handlers = {
      moveend: () => reportViewport(),
      click: () => reportPress(),
    };
    reportViewport();
    map?.on(handlers);
    return () => {
      map?.off(handlers);
    };
  }, [map]);

  return (
    <View testID="map" style={style}>
      <div
        className="map"
        data-color-scheme={colorScheme}
        inert={!isInteractive}
        // Phone maps expose nothing to screen readers.
        aria-hidden
      >
        <div ref={containerRef} />
        <small style={{ left: padding.left, bottom: padding.bottom }} />
      </div>
      {map && (
        <LeafletMapContext value={map}>
          <BasemapLayer />
          {showsUserLocation && <UserLocationDot />}
          {children}
        </LeafletMapContext>
      )}
    </View>
  );
}
