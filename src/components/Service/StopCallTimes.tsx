import { StyleSheet, View } from 'react-native';
import type { FormattedCall } from '../../domain/service/formatStopTimes';
import { joinSpokenParts } from '../../domain/text/joinText';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { ThemedText } from '../ui/ThemedText';

interface Props {
  calls: FormattedCall[];
  isCancelled: boolean;
}

/** A stop's arrival and departure, side by side. */
export function StopCallTimes({ calls, isCancelled }: Props) {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.calls}>
      {calls.map(({ label, clockTime, scheduledClockTime }) => {
        const note = isCancelled
          ? 'Cancelled'
          : scheduledClockTime && `Scheduled ${scheduledClockTime}`;
        return (
          <View
            key={label}
            accessible
            role="group"
            aria-label={joinSpokenParts(`${label} ${clockTime}`, note)}
            style={styles.call}
          >
            <ThemedText variant="sectionLabel" color="textMuted">
              {label}
            </ThemedText>
            <ThemedText
              variant="departureTime"
              style={isCancelled && styles.cancelled}
            >
              {clockTime}
            </ThemedText>
            {note && (
              <ThemedText variant="metadata" color="textMuted">
                {note}
              </ThemedText>
            )}
          </View>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors, space }: Theme) =>
  StyleSheet.create({
    calls: { flexDirection: 'row', gap: space.sm, paddingBottom: space.xs },
    call: { flex: 1, gap: space.xxs },
    cancelled: { color: colors.textMuted, textDecorationLine: 'line-through' },
  });
