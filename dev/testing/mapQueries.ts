import { fireEvent, screen } from '@testing-library/react-native';
import type {
  MapLineProps,
  MapMarkerProps,
  MapViewProps,
} from '../../src/contexts/mapAdapter';
import type { Bounds } from '../../src/domain/geo/coordinates';

/** Prefers an accessible map; a decorative one is hidden from screen readers. */
function getMapElement() {
  const visibleMaps = screen.queryAllByTestId('map');
  const map =
    visibleMaps.at(-1) ??
    screen.queryAllByTestId('map', { includeHiddenElements: true }).at(-1);
  if (!map) {
    throw new Error('No map is rendered');
  }
  return map;
}

function listMapElements(testID: string) {
  return getMapElement().findAll(
    element =>
      typeof element.type === 'string' && element.props.testID === testID,
  );
}

export function getMapProps(): MapViewProps {
  return getMapElement().props.mapProps;
}

/** Returns the bounds from `initialBounds`, the last `fitBounds` or `setMapViewport`. */
export function getMapCamera(): Bounds {
  return getMapElement().props.camera;
}

/** Moves the camera as a pan or a zoom does. */
export function setMapViewport(viewport: Bounds): void {
  getMapElement().props.onCameraMove(viewport);
}

export function pressMapBackground(): void {
  listMapElements('map-background').forEach(element =>
    fireEvent.press(element),
  );
}

export function listMarkers(): MapMarkerProps[] {
  return listMapElements('map-marker').map(({ props }) => props.markerProps);
}

export function listLines(): MapLineProps[] {
  return listMapElements('map-line').map(({ props }) => props.lineProps);
}

export function getMarkerElement(label: string | RegExp) {
  const matches = listMapElements('map-marker').filter(({ props }) =>
    typeof label === 'string'
      ? props.markerProps.label === label
      : label.test(props.markerProps.label),
  );
  const [marker] = matches;
  if (!marker || matches.length > 1) {
    const labels = listMarkers().map(props => props.label);
    throw new Error(
      `Expected 1 marker with label ${label}, found ${matches.length} among: ${labels.join(', ')}`,
    );
  }
  return marker;
}

export function getMarker(label: string | RegExp): MapMarkerProps {
  return getMarkerElement(label).props.markerProps;
}
