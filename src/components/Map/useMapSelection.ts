import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import type { Bounds } from '../../domain/geo/coordinates';
import {
  getClusterCamera,
  getPannedCamera,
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
  const [panelHeight, setPanelHeight] = useState(0);
  const selectedStops = selectedIds.flatMap(id => timetable.findStop(id) ?? []);
  const isPanelMeasured = panelHeight > 0;

  const centerSelection = useEffectEvent(() => {
    if (selectedStops[0]) {
      moveCamera(getPannedCamera(viewport, selectedStops[0]));
    }
  });
  // Once per selection, after the map is padded, so the panel never hides the pin.
  useEffect(() => {
    if (isPanelMeasured) {
      centerSelection();
    }
  }, [isPanelMeasured, selectedIds]);

  const clearSelection = useCallback(() => {
    setSelectedIds([]);
    setPanelHeight(0);
  }, []);

  const selectStop = useCallback((stop: Stop) => setSelectedIds([stop.id]), []);

  const openCluster = useCallback(
    (stops: Stop[]) => {
      const camera = getClusterCamera(stops);
      if (camera) {
        clearSelection();
        moveCamera(camera);
      } else {
        setSelectedIds(stops.map(stop => stop.id));
      }
    },
    [clearSelection, moveCamera],
  );

  useAndroidBack(selectedStops.length > 0, clearSelection);

  return {
    selectedStops,
    panelHeight,
    setPanelHeight,
    selectStop,
    openCluster,
    clearSelection,
  };
}
