import { useState } from 'react';
import {
  Platform,
  StyleSheet,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import NativeMapView, { PROVIDER_GOOGLE } from 'react-native-maps';
import type { MapViewProps } from '../../contexts/mapAdapter';
import { limitPadding, type MapSize } from './mapGeometry';
import { useMapCamera } from './useMapCamera';

export function GoogleMapView(props: MapViewProps) {
  const { colorScheme, isInteractive, padding, onPress } = props;
  const cameraProps = useMapCamera(props);
  // The map mounts once it has a size, since Android throws when it fits an empty view.
  const [size, setSize] = useState<MapSize | null>(null);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.width > 0 && layout.height > 0) {
      setSize(layout);
    }
  }

  return (
    <View
      testID="mapContainer"
      style={props.style}
      pointerEvents={isInteractive ? 'auto' : 'none'}
      onLayout={handleLayout}
    >
      {size && (
        <NativeMapView
          // Android reads the color scheme only when it creates the map.
          key={Platform.OS === 'android' ? colorScheme : undefined}
          {...cameraProps}
          provider={PROVIDER_GOOGLE}
          style={StyleSheet.absoluteFill}
          userInterfaceStyle={colorScheme}
          mapPadding={padding && limitPadding(padding, size)}
          showsUserLocation={props.showsUserLocation}
          scrollEnabled={isInteractive}
          zoomEnabled={isInteractive}
          rotateEnabled={false}
          pitchEnabled={false}
          showsMyLocationButton={false}
          showsIndoors={false}
          toolbarEnabled={false}
          zoomControlEnabled={false}
          moveOnMarkerPress={false}
          onPress={() => onPress?.()}
          // A press on a shop or a landmark emits no `onPress` event.
          onPoiClick={() => onPress?.()}
        >
          {props.children}
        </NativeMapView>
      )}
    </View>
  );
}
