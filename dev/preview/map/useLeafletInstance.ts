import L from 'leaflet';
import { useEffect, useEffectEvent, useState, type RefObject } from 'react';

const ZOOM_ANIMATION_MS = 300;
const MAP_OPTIONS: L.MapOptions = {
  zoomControl: false,
  attributionControl: false,
  keyboard: false,
  trackResize: false,
  zoomSnap: 0,
  minZoom: 2,
  maxZoom: 18,
};

/** Creates the map once its container has a size, which the first camera needs. */
export function useLeafletInstance(
  containerRef: RefObject<HTMLDivElement | null>,
  setFirstCamera: (map: L.Map) => void,
): L.Map | null {
  const [readyMap, setReadyMap] = useState<L.Map | null>(null);
  const onCreate = useEffectEvent(setFirstCamera);

  useEffect(() => {
    const container = containerRef.current;
    if (!container) {
      return;
    }
    let map: L.Map | undefined;
    const observer = new ResizeObserver(() => {
      if (container.clientWidth === 0 || container.clientHeight === 0) {
        return;
      }
      if (map) {
        map.invalidateSize();
      } else {
        map = L.map(container, MAP_OPTIONS);
        onCreate(map);
        setReadyMap(map);
      }
    });
    observer.observe(container);
    return () => {
      observer.disconnect();
      // Leaflet throws when a zoom animation ends on a removed map.
      setTimeout(() => map?.remove(), ZOOM_ANIMATION_MS);
    };
  }, [containerRef]);

  return readyMap;
}
