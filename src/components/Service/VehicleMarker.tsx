import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePlatformAdapters } from '../../contexts/PlatformAdaptersContext';
import { formatLastSeen } from '../../domain/service/formatService';
import type { TrackedVehicle } from '../../domain/service/tripProgress';
import { useInterpolatedCoordinates } from '../../hooks/useInterpolatedCoordinates';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { MARKER_Z_INDEXES } from '../Map/markerZIndexes';
import { ThemedText } from '../ui/ThemedText';
import { HeadingGraphic, VehicleGraphic } from './VehicleGraphic';

interface Props {
  vehicle: TrackedVehicle;
  routeId: string;
}

const GRAPHIC_SIZE = 60;
const LABELED_WIDTH = 190;
const LABELED_ANCHOR = { x: GRAPHIC_SIZE / 2 / LABELED_WIDTH, y: 0.5 };

/**
 * The arrow is a marker of its own, so that the map turns it while the coach and its
 * label stay upright. Android snapshots a marker's view, so a new look needs a new key.
 */
export function VehicleMarker({ vehicle, routeId }: Props) {
  const { MapMarker, configuration } = usePlatformAdapters();
  const styles = useThemedStyles(createStyles);
  const coordinates = useInterpolatedCoordinates(vehicle);
  const { isStale, heading, recordedAt } = vehicle;
  const lastSeen =
    isStale && formatLastSeen(recordedAt, configuration.timeZone);
  const graphicProps = { routeId, isStale, size: GRAPHIC_SIZE };
  return (
    <Fragment key={lastSeen || 'current'}>
      {heading !== null && (
        <MapMarker
          label="Coach heading"
          coordinates={coordinates}
          rotation={heading}
          zIndex={MARKER_Z_INDEXES.vehicle}
        >
          <View collapsable={false} style={styles.graphic}>
            <HeadingGraphic {...graphicProps} />
          </View>
        </MapMarker>
      )}
      <MapMarker
        label="Coach"
        coordinates={coordinates}
        anchor={lastSeen ? LABELED_ANCHOR : undefined}
        zIndex={MARKER_Z_INDEXES.vehicle + 1}
      >
        <View
          collapsable={false}
          style={[styles.graphic, isStale && styles.labeled]}
        >
          <VehicleGraphic {...graphicProps} />
          {lastSeen && (
            <View style={styles.label}>
              <ThemedText
                variant="badge"
                color="onRoute"
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {lastSeen}
              </ThemedText>
            </View>
          )}
        </View>
      </MapMarker>
    </Fragment>
  );
}

const createStyles = ({ colors, radius, space }: Theme) =>
  StyleSheet.create({
    graphic: { width: GRAPHIC_SIZE, height: GRAPHIC_SIZE },
    labeled: {
      width: LABELED_WIDTH,
      flexDirection: 'row',
      alignItems: 'center',
    },
    label: {
      paddingHorizontal: space.sm,
      paddingVertical: space.xs,
      borderRadius: radius.pill,
      backgroundColor: colors.staleVehicle,
    },
  });
