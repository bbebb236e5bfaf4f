import { Platform, View } from 'react-native';
import { Marker } from 'react-native-maps';
import type { MapMarkerProps } from '../../contexts/mapAdapter';
import { toLatLng } from './mapGeometry';

const CENTER = { x: 0.5, y: 0.5 };

export function GoogleMapMarker({
  coordinates,
  label,
  image,
  children,
  anchor = CENTER,
  rotation,
  zIndex,
  onPress,
}: MapMarkerProps) {
  // On iOS `image` creates a view per marker, and `icon` a plain bitmap.
  const bitmapProps = Platform.OS === 'ios' ? { icon: image } : { image };
  const hasView = image === undefined;
  return (
    <Marker
      // Android reads `zIndex` only when it creates the marker.
      key={zIndex}
      {...bitmapProps}
      accessibilityLabel={label}
      coordinate={toLatLng(coordinates)}
      anchor={anchor}
      rotation={rotation}
      flat={rotation !== undefined}
      zIndex={zIndex}
      tracksViewChanges={hasView}
      // The press event would otherwise bubble to the map's `onPress`.
      stopPropagation
      onPress={() => onPress?.()}
    >
      {hasView && <View collapsable={false}>{children}</View>}
    </Marker>
  );
}
