import type { ReactNode, Ref } from 'react';
import type { ImageRequireSource, StyleProp, ViewStyle } from 'react-native';
import type { Bounds, Coordinates } from '../domain/geo/coordinates';

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapViewHandle {
  /** Fits `bounds` into the padded area. A call before the map is ready applies when it is. */
  fitBounds(bounds: Bounds, options: { isAnimated: boolean }): void;
}

export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  /** The first camera. Later values do not move the camera. */
  initialBounds: Bounds;
  colorScheme: 'light' | 'dark';
  /** False makes the map a picture that ignores touches. */
  isInteractive: boolean;
  /** Pass true only once location permission is granted; iOS prompts otherwise. */
  showsUserLocation: boolean;
  /** Area that overlays cover. The camera and the Google logo stay inside the rest. */
  padding?: MapPadding;
  /** Called once the map is ready, and after each camera movement ends. */
  onViewportChange?(visibleBounds: Bounds): void;
  /** Called for a press on the map itself, not on a marker. */
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
  /** `MapMarker` and `MapLine` elements, directly or inside components. */
  children?: ReactNode;
}

export interface MapMarkerProps {
  coordinates: Coordinates;
  /** Names the marker in tests and the preview. Phone maps do not expose it to screen readers. */
  label: string;
  /** A bitmap, centered on `coordinates`. Use it for everything but the vehicle. */
  image?: ImageRequireSource;
  /** A view of fixed size in place of `image`. The map snapshots it, so use few. */
  children?: ReactNode;
  /** The point of the marker at `coordinates`, in fractions of its size. Default: the center. */
  anchor?: { x: number; y: number };
  /** Degrees clockwise from north. Rotates the whole marker. */
  rotation?: number;
  zIndex?: number;
  onPress?(): void;
}

export interface MapLineProps {
  points: Coordinates[];
  color: string;
  width: number;
  zIndex?: number;
}
