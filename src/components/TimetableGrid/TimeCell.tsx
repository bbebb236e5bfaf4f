import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { joinSpokenParts } from '../../domain/text/joinText';
import type { TripInstance } from '../../domain/timetable/tripInstance';
import {
  formatSpokenCell,
  getGridCell,
} from '../../domain/timetableGrid/gridCell';
import type { TimetableGrid } from '../../domain/timetableGrid/timetableGrid';
import { useIsLargeText } from '../../hooks/useFontScale';
import { DatedTimeText } from '../Days/DatedTimeText';
import { PressableSurface } from '../ui/PressableSurface';
import { ThemedText } from '../ui/ThemedText';
import { ROW_PADDING, type RowLayout } from './useRowLayouts';

interface Props extends RowLayout {
  grid: TimetableGrid;
  column: TripInstance;
  isNext: boolean;
  onPress(column: TripInstance): void;
}

export const TimeCell = memo(function TimeCell({
  grid,
  row,
  column,
  top,
  height,
  isNext,
  onPress,
}: Props) {
  // In large text, "arr" stands below the stop's name, and its time must be beside it.
  const isBottomAligned = useIsLargeText() && row.kind === 'arrival';
  const cell = getGridCell(grid, row, column);
  return (
    <PressableSurface
      aria-label={joinSpokenParts(
        formatSpokenCell(grid, row, cell),
        isNext && 'next coach',
      )}
      onPress={() => onPress(column)}
      style={[
        styles.cell,
        isBottomAligned && styles.bottomAligned,
        { top, height },
      ]}
    >
      {cell ? (
        <DatedTimeText
          time={cell}
          variant="time"
          isOffsetOutside
          color={isNext ? 'link' : 'textPrimary'}
        />
      ) : (
        <ThemedText variant="time" color="textMuted">
          –
        </ThemedText>
      )}
    </PressableSurface>
  );
});

const styles = StyleSheet.create({
  cell: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  bottomAligned: { justifyContent: 'flex-end', paddingBottom: ROW_PADDING },
});
