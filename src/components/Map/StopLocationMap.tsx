import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { getCameraBounds } from '../../domain/map/cameraBounds';
import type { Stop } from '../../domain/timetable/model';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { StopMarker } from './StopMarker';
import { ThemedMap } from './ThemedMap';

interface Props {
  stop: Stop;
}

const RADIUS_METERS = 120;

/** A small picture of the stop's surroundings. `children` sit at the top right, clear of the map's logo. */
export function StopLocationMap({ stop, children }: PropsWithChildren<Props>) {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.frame}>
      <ThemedMap
        // A new position needs a new camera.
        key={`${stop.lat},${stop.lon}`}
        initialBounds={getCameraBounds([stop], RADIUS_METERS)}
        isInteractive={false}
      >
        <StopMarker stop={stop} variant="selected" />
      </ThemedMap>
      <View style={styles.overlay}>{children}</View>
    </View>
  );
}

const createStyles = ({ colors, radius, space }: Theme) =>
  StyleSheet.create({
    frame: {
      height: 128,
      overflow: 'hidden',
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.card,
      backgroundColor: colors.track,
    },
    overlay: { position: 'absolute', top: space.xs, right: space.sm },
  });
