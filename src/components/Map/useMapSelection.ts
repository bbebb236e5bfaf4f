import { useCallback, useEffect, useRef, useState } from 'react';
import type { Bounds } from '../../domain/geo/coordinates';
import { getItem } from '../../domain/getItem';
import {
  getCameraAboveCard,
  getClusterCamera,
} from '../../domain/map/networkCamera';
import type { Stop } from '../../domain/timetable/model';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useTimetable } from '../../hooks/useTimetable';

/**
 * The stops that the user has pressed. The app never selects one itself,
 * because the card's request would then depend on the user's position.
 */
export function useMapSelection(
  viewport: Bounds,
  moveCamera: (bounds: Bounds) => void,
) {
  const timetable = useTimetable();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const selectedStops = selectedIds.flatMap(id => timetable.findStop(id) ?? []);
  // A ref keeps the callbacks stable, so a pan re-renders no pin.
  const viewportRef = useRef(viewport);
  useEffect(() => {
    viewportRef.current = viewport;
  }, [viewport]);

  const clearSelection = useCallback(() => setSelectedIds([]), []);

  const selectStops = useCallback(
    (stops: Stop[]) => {
      setSelectedIds(stops.map(stop => stop.id));
      const camera = getCameraAboveCard(viewportRef.current, getItem(stops, 0));
      if (camera) {
        moveCamera(camera);
      }
    },
    [moveCamera],
  );

  const selectStop = useCallback(
    (stop: Stop) => selectStops([stop]),
    [selectStops],
  );

  const openCluster = useCallback(
    (stops: Stop[]) => {
      const camera = getClusterCamera(stops);
      if (camera) {
        clearSelection();
        moveCamera(camera);
      } else {
        selectStops(stops);
      }
    },
    [clearSelection, moveCamera, selectStops],
  );

  useAndroidBack(selectedStops.length > 0, clearSelection);

  return { selectedStops, selectStop, openCluster, clearSelection };
}
