import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { getCameraBounds } from '../../domain/map/cameraBounds';
import type { Stop } from '../../domain/timetable/model';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { StopMarker } from './StopMarker';
import { ThemedMap } from './ThemedMap';

interface Props {
  stop: Stop;
}

const RADIUS_METERS = 120;
const REGULAR_HEIGHT = 128;
const SHORT_HEIGHT = 96;

/** A small picture of the stop's surroundings. `children` sit at the top right, clear of the map's logo. */
export function StopLocationMap({ stop, children }: PropsWithChildren<Props>) {
  const styles = useThemedStyles(createStyles);
  const height = useIsShortWindow() ? SHORT_HEIGHT : REGULAR_HEIGHT;
  return (
    <View style={[styles.frame, { height }]}>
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
      overflow: 'hidden',
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.card,
      backgroundColor: colors.track,
    },
    overlay: { position: 'absolute', top: space.xs, right: space.sm },
  });
