import { StyleSheet, View } from 'react-native';
import { usePlatformAdapters } from '../../contexts/PlatformAdaptersContext';
import type { BoardEntry } from '../../domain/departures/boardEntry';
import { getDisplayedTime } from '../../domain/live/callTime';
import { formatClockTime } from '../../domain/time/formatTime';
import { useFontScale, useIsLargeText } from '../../hooks/useFontScale';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { ThemedText } from '../ui/ThemedText';
import { EntryCountdown } from './EntryCountdown';

interface Props {
  entry: BoardEntry;
  /** Adds "Sched. 09:55" under an expected time. */
  showsScheduledTime?: boolean;
}

/** The width of "Sched. 00:00", reserved so that names do not wrap again when live times arrive. */
const SCHEDULED_TIME_WIDTH = 74;

/** The clock time of a departure or an arrival with its day and countdown: a column, or a line with large text. */
export function BoardEntryTime({ entry, showsScheduledTime }: Props) {
  const styles = useThemedStyles(createStyles);
  const { timeZone } = usePlatformAdapters().configuration;
  const isCancelled = entry.punctuality.kind === 'cancelled';
  const isLargeText = useIsLargeText();
  const fontScale = useFontScale();
  const minWidth = showsScheduledTime ? SCHEDULED_TIME_WIDTH * fontScale : 0;
  const scheduledTime = showsScheduledTime && entry.expected !== null && (
    <ThemedText variant="metadata" color="textMuted">
      {`Sched. ${formatClockTime(entry.scheduled, timeZone)}`}
    </ThemedText>
  );
  return (
    <View style={isLargeText ? styles.line : [styles.column, { minWidth }]}>
      <ThemedText
        variant="departureTime"
        color={isCancelled ? 'textMuted' : 'textPrimary'}
        style={isCancelled && styles.struckThrough}
      >
        {formatClockTime(getDisplayedTime(entry), timeZone)}
      </ThemedText>
      {!isLargeText && scheduledTime}
      {entry.relativeDay !== null && (
        <ThemedText variant="metadata" color="textMuted">
          {entry.relativeDay}
        </ThemedText>
      )}
      <EntryCountdown entry={entry} />
      {isLargeText && scheduledTime}
    </View>
  );
}

const createStyles = ({ space }: Theme) =>
  StyleSheet.create({
    column: { alignItems: 'flex-end', rowGap: space.xxs },
    line: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: space.md,
    },
    struckThrough: { textDecorationLine: 'line-through' },
  });
