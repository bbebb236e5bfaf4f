import L from 'leaflet';
import mapValues from 'lodash/mapValues';
import { useEffect } from 'react';
import { useRequiredContext } from '../../../src/contexts/useRequiredContext';
import type { BasemapFeatures, Town } from '../basemap/basemapTypes';
import { getPaddedBounds } from './mapCamera';
import { BasemapUrlContext, useLeafletMap } from './mapContexts';

/** Features load this far beyond each edge, so that a pan reveals no gap. */
const OVERSCAN = { top: -400, right: -400, bottom: -400, left: -400 };
const PANE = 'tilePane';

/** Draws land, roads and town names, and reloads them after each camera movement. */
export function BasemapLayer() {
  const map = useLeafletMap();
  const basemapUrl = useRequiredContext(BasemapUrlContext, 'BasemapUrlContext');

  useEffect(() => {
    const renderer = L.svg({ pane: PANE, padding: 1 });
    const layers = L.layerGroup().addTo(map);
    let latestRequestId = 0;

    async function loadFeatures() {
      const requestId = ++latestRequestId;
      const query = { ...getPaddedBounds(map, OVERSCAN), zoom: map.getZoom() };
      const features: BasemapFeatures = await fetch(
        `${basemapUrl}/?${new URLSearchParams(mapValues(query, String))}`,
      ).then(response => response.json());
      if (requestId === latestRequestId) {
        layers.clearLayers();
        createLayers(features, renderer, query.zoom).forEach(layer =>
          layers.addLayer(layer),
        );
      }
    }

    const reloadFeatures = () =>
      loadFeatures().catch(error => console.warn('Basemap failed:', error));
    reloadFeatures();
    map.on('moveend', reloadFeatures);
    return () => {
      latestRequestId += 1;
      map.off('moveend', reloadFeatures);
      layers.remove();
    };
  }, [basemapUrl, map]);

  return null;
}

function createLayers(
  { land, roads, towns }: BasemapFeatures,
  renderer: L.Renderer,
  zoom: number,
): L.Layer[] {
  const options = { renderer, interactive: false };
  const roadWidth = Math.max(1.5, (zoom - 4) * 0.6);
  return [
    L.polygon(land, { ...options, className: 'map-land', stroke: false }),
    L.polyline(roads, { ...options, className: 'map-road', weight: roadWidth }),
    ...towns.map(createTownLabel),
  ];
}

function createTownLabel({ name, point }: Town): L.Marker {
  // CSS draws the name, which keeps it out of text queries for stop names.
  const label = document.createElement('span');
  label.dataset.name = name;
  return L.marker(point, {
    icon: L.divIcon({ html: label, className: 'map-town', iconSize: [0, 0] }),
    pane: 'shadowPane',
    interactive: false,
    keyboard: false,
  });
}
