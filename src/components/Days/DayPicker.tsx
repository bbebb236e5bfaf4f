import { StyleSheet, View } from 'react-native';
import { formatWeek, getWeek } from '../../domain/days/week';
import { getIsoWeekday, type IsoDate } from '../../domain/time/calendar';
import { useTimetable } from '../../hooks/useTimetable';
import { useToday } from '../../hooks/useToday';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { IconButton } from '../ui/IconButton';
import { ThemedText } from '../ui/ThemedText';
import { TimeZoneNote } from '../ui/TimeZoneNote';
import { DAY_CHIP_MARGIN, DayChip } from './DayChip';

interface Props {
  selectedDate: IsoDate;
  onSelect(date: IsoDate): void;
}

/** Monday to Sunday chips, the week that they cover with its two steps, and the time zone. */
export function DayPicker({ selectedDate, onSelect }: Props) {
  const styles = useThemedStyles(createStyles);
  const today = useToday();
  const week = getWeek(selectedDate, today, useTimetable());
  const { previousWeekDate, nextWeekDate } = week;
  return (
    <View style={styles.picker}>
      <View role="tablist" style={styles.chips}>
        {week.chipDates.map(date => (
          <DayChip
            key={getIsoWeekday(date)}
            date={date}
            isSelected={date === selectedDate}
            isToday={date === today}
            onSelect={onSelect}
          />
        ))}
      </View>
      <View style={styles.weekRow}>
        <IconButton
          icon="chevron-double-left"
          label="Previous week"
          isDisabled={previousWeekDate === null}
          onPress={() => previousWeekDate && onSelect(previousWeekDate)}
        />
        <View style={styles.weekLabel}>
          <ThemedText variant="label" style={styles.centered}>
            {formatWeek(week)}
          </ThemedText>
          <TimeZoneNote isAlwaysVisible style={styles.centered} />
        </View>
        <IconButton
          icon="chevron-double-right"
          label="Next week"
          isDisabled={nextWeekDate === null}
          onPress={() => nextWeekDate && onSelect(nextWeekDate)}
        />
      </View>
    </View>
  );
}

const createStyles = ({ space }: Theme) =>
  StyleSheet.create({
    picker: { marginHorizontal: -DAY_CHIP_MARGIN, gap: space.xxs },
    chips: { flexDirection: 'row', flexWrap: 'wrap' },
    weekRow: { flexDirection: 'row', alignItems: 'center' },
    weekLabel: { flex: 1 },
    centered: { textAlign: 'center' },
  });
