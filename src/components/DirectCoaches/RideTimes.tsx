import { StyleSheet, View } from 'react-native';
import type { DirectCoachResult } from '../../domain/directCoaches/directCoachResult';
import { formatDuration } from '../../domain/time/formatTime';
import { useIsLargeText } from '../../hooks/useFontScale';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { DatedTimeText } from '../Days/DatedTimeText';
import { ThemedText } from '../ui/ThemedText';

interface Props {
  result: DirectCoachResult;
}

/** Departure and arrival with the duration between them, or below them in large text. */
export function RideTimes({ result }: Props) {
  const styles = useThemedStyles(createStyles);
  const isLargeText = useIsLargeText();
  const isCancelled = result.punctuality.kind === 'cancelled';
  const timeProps = {
    variant: isLargeText ? 'header' : 'departureTime',
    color: isCancelled ? 'textMuted' : 'textPrimary',
    style: isCancelled && styles.struckThrough,
  } as const;
  const duration = (
    <View style={[styles.duration, isLargeText && styles.fullWidth]}>
      <View style={styles.line} />
      <ThemedText variant="metadata" color="textMuted">
        {formatDuration(result.durationMinutes)}
      </ThemedText>
      <View style={styles.line} />
    </View>
  );
  return (
    <View style={styles.row}>
      <DatedTimeText time={result.departure} {...timeProps} />
      {!isLargeText && duration}
      <DatedTimeText time={result.arrival} {...timeProps} />
      {isLargeText && duration}
    </View>
  );
}

const createStyles = ({ colors, space }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
    },
    duration: {
      flexGrow: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.sm,
      paddingHorizontal: 10,
    },
    fullWidth: { width: '100%', paddingHorizontal: 0 },
    line: { flex: 1, height: 2, backgroundColor: colors.border },
    struckThrough: { textDecorationLine: 'line-through' },
  });
