import { useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { MapViewHandle } from '../../contexts/mapAdapter';
import { getCameraBounds } from '../../domain/map/cameraBounds';
import type { PassengerStops } from '../../domain/service/passengerStops';
import type { Service } from '../../domain/service/service';
import type { MapProgress } from '../../domain/service/servicePage';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { MapButton } from '../Map/MapButton';
import { ThemedMap } from '../Map/ThemedMap';
import { ServiceRouteLayer } from './ServiceRouteLayer';
import { VehicleMarker } from './VehicleMarker';
import { VehicleTrail } from './VehicleTrail';

interface Props {
  service: Service;
  progress: MapProgress;
  passengerStops: PassengerStops;
  onStopPress(stopIndex: number): void;
}

const VEHICLE_VIEW_RADIUS_METERS = 2000;

export function ServiceMap({
  service,
  progress,
  passengerStops,
  onStopPress,
}: Props) {
  const styles = useThemedStyles(createStyles);
  const mapRef = useRef<MapViewHandle>(null);
  const isAnimated = !useReducedMotion();
  const { bottom } = useSafeAreaInsets();
  const buttonBottom = useBottomPadding();
  const { path, instance } = service;
  const { vehicle, vehiclePosition } = progress;
  const routeBounds = useMemo(() => getCameraBounds(path.line.points), [path]);

  function moveCamera() {
    const bounds = vehicle
      ? getCameraBounds([vehicle], VEHICLE_VIEW_RADIUS_METERS)
      : routeBounds;
    mapRef.current?.fitBounds(bounds, { isAnimated });
  }

  return (
    <View style={styles.container}>
      <ThemedMap
        ref={mapRef}
        initialBounds={routeBounds}
        padding={{ top: 0, right: 0, bottom, left: 0 }}
      >
        <ServiceRouteLayer
          service={service}
          passedStopCount={progress.passedStopCount}
          reachedStopIndex={progress.reachedStopIndex}
          passengerStops={passengerStops}
          onStopPress={onStopPress}
        />
        {vehiclePosition !== null && (
          <VehicleTrail path={path} position={vehiclePosition} />
        )}
        {vehicle && (
          <VehicleMarker vehicle={vehicle} routeId={instance.route.id} />
        )}
      </ThemedMap>
      <MapButton
        icon={vehicle ? 'bus-marker' : 'fit-to-screen-outline'}
        accessibilityLabel={vehicle ? 'Find the coach' : 'Show the whole route'}
        onPress={moveCamera}
        style={[styles.button, { bottom: buttonBottom }]}
      />
    </View>
  );
}

const createStyles = ({ space }: Theme) =>
  StyleSheet.create({
    container: { flex: 1 },
    button: { position: 'absolute', right: space.gutter },
  });
