import type { Map as LeafletMap } from 'leaflet';
import { createContext } from 'react';
import { useRequiredContext } from '../../../src/contexts/useRequiredContext';

export const BasemapUrlContext = createContext<string | null>(null);

export const LeafletMapContext = createContext<LeafletMap | null>(null);

export function useLeafletMap(): LeafletMap {
  return useRequiredContext(LeafletMapContext, 'PreviewMapView');
}
