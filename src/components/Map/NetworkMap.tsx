import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocationContext } from '../../contexts/LocationContext';
import { getUserCoordinates } from '../../domain/location/userLocation';
import { getNetworkCamera } from '../../domain/map/networkCamera';
import { listStopMarkers } from '../../domain/map/stopMarkers';
import { useNetworkCamera } from '../../hooks/useNetworkCamera';
import { useTimetable } from '../../hooks/useTimetable';
import { useUserLocation } from '../../hooks/useUserLocation';
import { MapOverlay } from './MapOverlay';
import { MapSelectionPanel } from './MapSelectionPanel';
import { MapStatusBanner } from './MapStatusBanner';
import { NetworkMarkers } from './NetworkMarkers';
import { StatusBarScrim } from './StatusBarScrim';
import { ThemedMap } from './ThemedMap';
import { useMapSelection } from './useMapSelection';

/** The map of all stops, with its banner, its button and the selected stop's card. */
export function NetworkMap() {
  const timetable = useTimetable();
  const { top, left, right } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const { requestPermission } = useLocationContext();
  const location = useUserLocation();
  const camera = useNetworkCamera(getUserCoordinates(location));
  const [viewport, setViewport] = useState(camera.initialBounds);
  // A user who browses the map without a position is not reminded of it.
  const [isBrowsing, setIsBrowsing] = useState(false);
  const selection = useMapSelection(viewport, camera.moveCamera);
  const { selectedStops, selectStop, clearSelection } = selection;
  const hasSelection = selectedStops.length > 0;
  const groups = useMemo(
    () => listStopMarkers(timetable.stops, viewport, width),
    [timetable, viewport, width],
  );

  useFocusEffect(
    useCallback(() => {
      requestPermission();
    }, [requestPermission]),
  );

  function handleMapTouch() {
    setIsBrowsing(true);
    camera.cancelAutoCenter();
  }

  function recenterMap() {
    setIsBrowsing(false);
    clearSelection();
    camera.recenterCamera();
  }

  return (
    <View style={styles.fill}>
      <View style={styles.fill} onTouchStart={handleMapTouch}>
        <ThemedMap
          ref={camera.mapRef}
          initialBounds={camera.initialBounds}
          padding={{
            top,
            left,
            right,
            bottom: hasSelection ? selection.panelHeight : 0,
          }}
          onViewportChange={setViewport}
          onPress={clearSelection}
        >
          <NetworkMarkers
            groups={groups}
            selectedStop={selectedStops[0]}
            onStopPress={selectStop}
            onClusterPress={selection.openCluster}
            onSelectedStopPress={clearSelection}
          />
        </ThemedMap>
      </View>
      <StatusBarScrim />
      <MapOverlay
        banner={
          !hasSelection && (
            <MapStatusBanner
              hasVisibleStops={groups.length > 0}
              showsLocationStatus={!isBrowsing}
              onShowAllStops={() =>
                camera.moveCamera(getNetworkCamera(timetable))
              }
            />
          )
        }
        panel={
          hasSelection && (
            <MapSelectionPanel
              stops={selectedStops}
              location={location}
              onStopSelect={selectStop}
            />
          )
        }
        onRecenter={recenterMap}
        onPanelHeightChange={selection.setPanelHeight}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
