import { StyleSheet, View } from 'react-native';
import type { BoardEntry } from '../../domain/departures/boardEntry';
import { formatEntryCountdown } from '../../domain/departures/formatBoardEntry';
import { useClockSelector } from '../../hooks/useClockSelector';
import { useFontScale } from '../../hooks/useFontScale';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { ThemedIcon } from '../ui/ThemedIcon';
import { ThemedText } from '../ui/ThemedText';

interface Props {
  entry: BoardEntry;
}

/** The minutes to go within the last hour, with the live icon for a current prediction. */
export function EntryCountdown({ entry }: Props) {
  const styles = useThemedStyles(createStyles);
  const fontScale = useFontScale();
  const countdown = useClockSelector(now => formatEntryCountdown(entry, now));
  if (countdown === null) {
    return null;
  }
  return (
    <View style={styles.countdown}>
      {entry.expected !== null && (
        <ThemedIcon
          name="access-point"
          size={15 * fontScale}
          color="successText"
        />
      )}
      <ThemedText variant="labelStrong">{countdown}</ThemedText>
    </View>
  );
}

const createStyles = ({ space }: Theme) =>
  StyleSheet.create({
    countdown: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  });
