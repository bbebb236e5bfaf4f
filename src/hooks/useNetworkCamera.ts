import { useCallback, useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { MapViewHandle } from '../contexts/mapAdapter';
import type { Bounds, Coordinates } from '../domain/geo/coordinates';
import { getNetworkCamera, getUserCamera } from '../domain/map/networkCamera';
import { useTimetable } from './useTimetable';

/** The camera of the Map tab: on the user's `position`, else on the whole network. */
export function useNetworkCamera(position: Coordinates | null) {
  const timetable = useTimetable();
  const isMotionReduced = useReducedMotion();
  const mapRef = useRef<MapViewHandle>(null);
  const getHomeCamera = () =>
    position
      ? getUserCamera(timetable.stops, position)
      : getNetworkCamera(timetable);
  const [initialBounds] = useState(getHomeCamera);
  /** While true, the first position to arrive moves the camera. Later ones never do. */
  const isAwaitingPosition = useRef(position === null);

  const cancelAutoCenter = useCallback(() => {
    isAwaitingPosition.current = false;
  }, []);

  const moveCamera = useCallback(
    (bounds: Bounds) => {
      cancelAutoCenter();
      mapRef.current?.fitBounds(bounds, { isAnimated: !isMotionReduced });
    },
    [cancelAutoCenter, isMotionReduced],
  );

  useEffect(() => {
    if (position && isAwaitingPosition.current) {
      moveCamera(getUserCamera(timetable.stops, position));
    }
  }, [moveCamera, position, timetable]);

  function recenterCamera() {
    moveCamera(getHomeCamera());
    isAwaitingPosition.current = position === null;
  }

  return {
    mapRef,
    initialBounds,
    moveCamera,
    recenterCamera,
    cancelAutoCenter,
  };
}
