import { StyleSheet, View } from 'react-native';
import { joinSpokenParts } from '../../domain/text/joinText';
import type { IsoDate } from '../../domain/time/calendar';
import { formatLongDate, formatShortDate } from '../../domain/time/formatTime';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { PressableSurface } from '../ui/PressableSurface';
import { ThemedText } from '../ui/ThemedText';

interface Props {
  date: IsoDate;
  minWidth: number;
  isSelected: boolean;
  isToday: boolean;
  onSelect(date: IsoDate): void;
}

/** The space around a chip, which belongs to its touch target. */
export const DAY_CHIP_MARGIN = 3;

export function DayChip({
  date,
  minWidth,
  isSelected,
  isToday,
  onSelect,
}: Props) {
  const styles = useThemedStyles(createStyles);
  const [weekday, dayOfMonth] = formatShortDate(date).split(' ');
  const color = isSelected ? 'onPrimary' : 'textSecondary';
  return (
    <PressableSurface
      role="tab"
      aria-label={joinSpokenParts(formatLongDate(date), isToday && 'today')}
      aria-selected={isSelected}
      onPress={() => onSelect(date)}
      style={[styles.target, { width: minWidth }]}
    >
      <View
        style={[
          styles.chip,
          isToday && styles.today,
          isSelected && styles.selected,
        ]}
      >
        <ThemedText variant="badge" color={color}>
          {weekday}
        </ThemedText>
        <ThemedText variant="time" color={color}>
          {dayOfMonth}
        </ThemedText>
      </View>
    </PressableSurface>
  );
}

const createStyles = ({ colors, radius, space, touchTarget }: Theme) =>
  StyleSheet.create({
    target: {
      flexGrow: 1,
      padding: DAY_CHIP_MARGIN,
      borderRadius: radius.control,
    },
    chip: {
      minHeight: touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      paddingVertical: space.xs,
      borderWidth: 1.5,
      borderColor: colors.track,
      borderRadius: radius.control,
      backgroundColor: colors.track,
    },
    today: { borderColor: colors.inactive },
    selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  });
