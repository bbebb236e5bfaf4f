import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { getIsoWeekday, type IsoDate } from '../../domain/time/calendar';
import { useFontScale } from '../../hooks/useFontScale';
import type { Theme } from '../../theme/theme';
import { useTheme, useThemedStyles } from '../../theme/ThemeContext';
import { TabList } from '../ui/TabList';
import { DAY_CHIP_MARGIN, DayChip } from './DayChip';

interface Props {
  dates: IsoDate[];
  selectedDate: IsoDate;
  today: IsoDate;
  onSelect(date: IsoDate): void;
}

/** Fits "Wed" at font scale 1. */
const CHIP_TEXT_WIDTH = 34;

/** One row of chips. Where they do not fit, it scrolls through the gutters and centers the selected chip. */
export function DayChipRow({ dates, selectedDate, today, onSelect }: Props) {
  const styles = useThemedStyles(createStyles);
  const { space, touchTarget } = useTheme();
  const scrollRef = useRef<ScrollView>(null);
  const [viewportWidth, setViewportWidth] = useState(0);
  const chipWidth = Math.max(touchTarget, CHIP_TEXT_WIDTH * useFontScale());
  const selectedCenter =
    space.gutter + (dates.indexOf(selectedDate) + 0.5) * chipWidth;

  useEffect(() => {
    if (viewportWidth > 0) {
      scrollRef.current?.scrollTo({
        x: selectedCenter - viewportWidth / 2,
        animated: false,
      });
    }
  }, [selectedCenter, viewportWidth]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      onLayout={event => setViewportWidth(event.nativeEvent.layout.width)}
      style={styles.viewport}
      contentContainerStyle={styles.content}
    >
      <TabList style={styles.chips}>
        {dates.map(date => (
          <DayChip
            key={getIsoWeekday(date)}
            date={date}
            minWidth={chipWidth}
            isSelected={date === selectedDate}
            isToday={date === today}
            onSelect={onSelect}
          />
        ))}
      </TabList>
    </ScrollView>
  );
}

const createStyles = ({ space }: Theme) =>
  StyleSheet.create({
    viewport: { flexGrow: 0, marginHorizontal: -space.gutter },
    content: { flexGrow: 1 },
    chips: {
      flexGrow: 1,
      flexDirection: 'row',
      paddingHorizontal: space.gutter - DAY_CHIP_MARGIN,
    },
  });
