import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { usePlatformAdapters } from '../../contexts/PlatformAdaptersContext';
import type { BoardEntry } from '../../domain/departures/boardEntry';
import { getDisplayedTime } from '../../domain/live/callTime';
import { formatClockTime } from '../../domain/time/formatTime';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { ThemedText } from '../ui/ThemedText';
import { EntryCountdown } from './EntryCountdown';

interface Props {
  entry: BoardEntry;
  /** Adds "Sched. 09:55" under an expected time. */
  showsScheduledTime?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The clock time of a departure or an arrival, above its day and its countdown. */
export function BoardEntryTime({ entry, showsScheduledTime, style }: Props) {
  const styles = useThemedStyles(createStyles);
  const { timeZone } = usePlatformAdapters().configuration;
  const isCancelled = entry.punctuality.kind === 'cancelled';
  return (
    <View style={[styles.column, style]}>
      <ThemedText
        variant="departureTime"
        color={isCancelled ? 'textMuted' : 'textPrimary'}
        style={isCancelled && styles.struckThrough}
      >
        {formatClockTime(getDisplayedTime(entry), timeZone)}
      </ThemedText>
      {showsScheduledTime && entry.expected !== null && (
        <ThemedText variant="metadata" color="textMuted">
          {`Sched. ${formatClockTime(entry.scheduled, timeZone)}`}
        </ThemedText>
      )}
      {entry.relativeDay !== null && (
        <ThemedText variant="metadata" color="textMuted">
          {entry.relativeDay}
        </ThemedText>
      )}
      <EntryCountdown entry={entry} />
    </View>
  );
}

const createStyles = ({ space }: Theme) =>
  StyleSheet.create({
    column: { alignItems: 'flex-end', rowGap: space.xxs },
    struckThrough: { textDecorationLine: 'line-through' },
  });
