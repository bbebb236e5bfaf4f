import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { BYTES_PER_MEGABYTE } from '../../domain/feed/model';
import { useStyleTransition } from '../../hooks/useStyleTransition';
import { useTimetableState } from '../../hooks/useTimetable';
import type { TimetableState } from '../../persistence/timetable/timetableState';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { ThemedText } from '../ui/ThemedText';

/** The bar's position until the conversion starts; a compressed download has no known total. */
const DOWNLOAD_PERCENT = 10;

export function TimetableGateProgress() {
  const styles = useThemedStyles(createStyles);
  const growTransition = useStyleTransition('width');
  const label = useTimetableState(formatProgress);
  const percent = useTimetableState(getPercent);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}
    >
      <ThemedText variant="metadata" color="textSecondary">
        {label}
      </ThemedText>
      <View style={styles.track}>
        <Animated.View
          style={[styles.fill, growTransition, { width: `${percent}%` }]}
        />
      </View>
    </View>
  );
}

function formatProgress({ progress }: TimetableState): string {
  if (progress?.phase === 'converting') {
    return 'Preparing the timetable…';
  }
  const megabytes = (progress?.receivedBytes ?? 0) / BYTES_PER_MEGABYTE;
  return megabytes < 0.1
    ? 'Downloading the timetable…'
    : `Downloading the timetable… ${megabytes.toFixed(1)} MB`;
}

function getPercent({ progress }: TimetableState): number {
  const fraction = progress?.phase === 'converting' ? progress.fraction : 0;
  return Math.round(DOWNLOAD_PERCENT + fraction * (100 - DOWNLOAD_PERCENT));
}

const createStyles = ({ colors, radius, space }: Theme) =>
  StyleSheet.create({
    container: {
      gap: space.sm,
      paddingHorizontal: space.gutter,
      paddingVertical: space.md,
    },
    track: {
      height: 4,
      overflow: 'hidden',
      borderRadius: radius.pill,
      backgroundColor: colors.border,
    },
    fill: { height: 4, backgroundColor: colors.accent },
  });
