import { StyleSheet, View } from 'react-native';
import { formatWeek, getWeek } from '../../domain/days/week';
import type { IsoDate } from '../../domain/time/calendar';
import { useTimetable } from '../../hooks/useTimetable';
import { useToday } from '../../hooks/useToday';
import { FontScaleLimit } from '../../theme/FontScaleLimit';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { IconButton } from '../ui/IconButton';
import { ThemedText } from '../ui/ThemedText';
import { TimeZoneNote } from '../ui/TimeZoneNote';
import { DayChipRow } from './DayChipRow';

interface Props {
  selectedDate: IsoDate;
  onSelect(date: IsoDate): void;
}

/** The week with its two steps and the time zone, above its Monday to Sunday chips. */
export function DayPicker({ selectedDate, onSelect }: Props) {
  const styles = useThemedStyles(createStyles);
  const today = useToday();
  const week = getWeek(selectedDate, today, useTimetable());
  const { previousWeekDate, nextWeekDate } = week;
  return (
    <View>
      <View style={styles.weekRow}>
        <View style={styles.weekLabel}>
          <ThemedText variant="labelStrong">{formatWeek(week)}</ThemedText>
          <FontScaleLimit>
            <TimeZoneNote isAlwaysVisible />
          </FontScaleLimit>
        </View>
        <IconButton
          icon="chevron-left"
          label="Previous week"
          isDisabled={previousWeekDate === null}
          onPress={() => previousWeekDate && onSelect(previousWeekDate)}
        />
        <IconButton
          icon="chevron-right"
          label="Next week"
          isDisabled={nextWeekDate === null}
          onPress={() => nextWeekDate && onSelect(nextWeekDate)}
        />
      </View>
      <DayChipRow
        dates={week.chipDates}
        selectedDate={selectedDate}
        today={today}
        onSelect={onSelect}
      />
    </View>
  );
}

const createStyles = ({ space }: Theme) =>
  StyleSheet.create({
    weekRow: { flexDirection: 'row', alignItems: 'center' },
    weekLabel: { flex: 1, paddingVertical: space.xs },
  });
