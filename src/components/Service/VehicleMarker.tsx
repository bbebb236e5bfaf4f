import { StyleSheet, View } from 'react-native';
import { usePlatformAdapters } from '../../contexts/PlatformAdaptersContext';
import { formatLastSeen } from '../../domain/service/formatService';
import type { TrackedVehicle } from '../../domain/service/tripProgress';
import { useInterpolatedCoordinates } from '../../hooks/useInterpolatedCoordinates';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { MARKER_Z_INDEXES } from '../Map/markerZIndexes';
import { ThemedText } from '../ui/ThemedText';
import { VehicleGraphic } from './VehicleGraphic';

interface Props {
  vehicle: TrackedVehicle;
  routeId: string;
}

const GRAPHIC_SIZE = 60;
const STALE_WIDTH = 136;
const STALE_HEIGHT = 88;
const STALE_ANCHOR = { x: 0.5, y: GRAPHIC_SIZE / 2 / STALE_HEIGHT };

export function VehicleMarker({ vehicle, routeId }: Props) {
  const { MapMarker, configuration } = usePlatformAdapters();
  const styles = useThemedStyles(createStyles);
  const coordinates = useInterpolatedCoordinates(vehicle);
  const { isStale, heading, recordedAt } = vehicle;
  const lastSeen =
    isStale && formatLastSeen(recordedAt, configuration.timeZone);
  return (
    <MapMarker
      // Android shows a snapshot of the view, and takes a new one only for a new marker.
      key={`${lastSeen} ${heading}`}
      label="Coach"
      coordinates={coordinates}
      anchor={lastSeen ? STALE_ANCHOR : undefined}
      zIndex={MARKER_Z_INDEXES.vehicle}
    >
      <View collapsable={false} style={lastSeen ? styles.stale : styles.live}>
        <VehicleGraphic
          routeId={routeId}
          isStale={isStale}
          heading={heading}
          size={GRAPHIC_SIZE}
        />
        {lastSeen && (
          <View style={styles.label}>
            <ThemedText
              variant="badge"
              color="onRoute"
              maxFontSizeMultiplier={1.2}
            >
              {lastSeen}
            </ThemedText>
          </View>
        )}
      </View>
    </MapMarker>
  );
}

const createStyles = ({ colors, radius, space }: Theme) =>
  StyleSheet.create({
    live: { width: GRAPHIC_SIZE, height: GRAPHIC_SIZE },
    stale: { width: STALE_WIDTH, height: STALE_HEIGHT, alignItems: 'center' },
    label: {
      paddingHorizontal: 10,
      paddingVertical: space.xs,
      borderRadius: radius.pill,
      backgroundColor: colors.staleVehicle,
    },
  });
