import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { joinSpokenParts } from '../../domain/text/joinText';
import type { TripInstance } from '../../domain/timetable/tripInstance';
import {
  formatSpokenCell,
  getGridCell,
} from '../../domain/timetableGrid/gridCell';
import type { TimetableGrid } from '../../domain/timetableGrid/timetableGrid';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { DatedTimeText } from '../Days/DatedTimeText';
import { PressableSurface } from '../ui/PressableSurface';
import { ThemedText } from '../ui/ThemedText';
import { isRowStriped, type RowLayout } from './useRowLayouts';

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
  const styles = useThemedStyles(createStyles);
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
        isRowStriped(row) && styles.striped,
        isNext && styles.next,
        { top, height },
      ]}
    >
      {cell ? (
        <DatedTimeText
          time={cell}
          variant="time"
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

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    cell: {
      position: 'absolute',
      left: 0,
      right: 0,
      alignItems: 'center',
      justifyContent: 'center',
    },
    striped: { backgroundColor: colors.surfaceMuted },
    next: { backgroundColor: colors.highlight },
  });
