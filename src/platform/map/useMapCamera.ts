import { useImperativeHandle, useRef } from 'react';
import type NativeMapView from 'react-native-maps';
import type { Region } from 'react-native-maps';
import type { MapViewProps } from '../../contexts/mapAdapter';
import type { Bounds } from '../../domain/geo/coordinates';
import { toBounds, toCorners, toRegion } from './mapGeometry';

async function getVisibleBounds(map: NativeMapView): Promise<Bounds> {
  const { southWest, northEast } = await map.getMapBoundaries();
  return {
    south: southWest.latitude,
    west: southWest.longitude,
    north: northEast.latitude,
    east: northEast.longitude,
  };
}

/** Returns the native map's camera props. The camera outlives a remount of the native map. */
export function useMapCamera({
  ref,
  initialBounds,
  onViewportChange,
}: MapViewProps) {
  const mapRef = useRef<NativeMapView>(null);
  const readyMap = useRef<NativeMapView>(null);
  /** The latest requested or visible bounds. */
  const cameraBounds = useRef(initialBounds);

  const isMapReady = () => readyMap.current === mapRef.current;

  function fitBounds(bounds: Bounds, { isAnimated }: { isAnimated: boolean }) {
    cameraBounds.current = bounds;
    if (isMapReady()) {
      mapRef.current?.fitToCoordinates(toCorners(bounds), {
        animated: isAnimated,
      });
    }
  }

  useImperativeHandle(ref, () => ({ fitBounds }));

  async function handleMapReady() {
    const map = mapRef.current;
    // Android repeats the event when the screen reattaches.
    if (map === null || isMapReady()) {
      return;
    }
    readyMap.current = map;
    const firstBounds = cameraBounds.current;
    fitBounds(firstBounds, { isAnimated: false });

    // A fit that does not move the camera emits no region event.
    const visibleBounds = await getVisibleBounds(map).catch(() => firstBounds);
    if (cameraBounds.current === firstBounds) {
      onViewportChange?.(visibleBounds);
    }
  }

  function handleRegionChange(region: Region) {
    if (isMapReady()) {
      cameraBounds.current = toBounds(region);
      onViewportChange?.(cameraBounds.current);
    }
  }

  return {
    ref: mapRef,
    initialRegion: toRegion(cameraBounds.current),
    onMapReady: handleMapReady,
    onRegionChangeComplete: handleRegionChange,
  };
}
