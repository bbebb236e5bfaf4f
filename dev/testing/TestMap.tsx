import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Pressable, View } from 'react-native';
import type {
  MapLineProps,
  MapMarkerProps,
  MapViewProps,
} from '../../src/contexts/mapAdapter';
import type { Bounds } from '../../src/domain/geo/coordinates';

/** The props of a host element that stands for a map component; see mapQueries.ts. */
export interface TestMapHostProps {
  mapProps: MapViewProps;
  camera: Bounds;
  onCameraMove(camera: Bounds): void;
}

/** A map whose viewport is exactly the bounds that it was last given. */
export function TestMapView(props: MapViewProps) {
  const [camera, setCamera] = useState(props.initialBounds);
  const latestProps = useRef(props);
  useImperativeHandle(props.ref, () => ({
    fitBounds: bounds => setCamera({ ...bounds }),
  }));
  useEffect(() => {
    latestProps.current = props;
  });
  useEffect(() => latestProps.current.onViewportChange?.(camera), [camera]);

  const hostProps: TestMapHostProps = {
    mapProps: props,
    camera,
    onCameraMove: setCamera,
  };
  return (
    <View testID="map" style={props.style} {...hostProps}>
      <Pressable testID="map-background" onPress={() => props.onPress?.()} />
      {props.children}
    </View>
  );
}

export function TestMapMarker(props: MapMarkerProps) {
  return (
    <Pressable
      testID="map-marker"
      accessible={false}
      onPress={() => props.onPress?.()}
      {...{ markerProps: props }}
    >
      {props.children}
    </Pressable>
  );
}

export function TestMapLine(props: MapLineProps) {
  return <View testID="map-line" {...{ lineProps: props }} />;
}
