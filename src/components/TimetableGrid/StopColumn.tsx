import clamp from 'lodash/clamp';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GridRow } from '../../domain/timetableGrid/timetableGrid';
import { useIsLargeText } from '../../hooks/useFontScale';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { MAX_FONT_SCALE } from '../../theme/typography';
import { ThemedText } from '../ui/ThemedText';
import { MIN_ROW_HEIGHT, ROW_PADDING, type RowLayout } from './useRowLayouts';

interface Props {
  /** The rows inside the render window. */
  rowLayouts: RowLayout[];
  width: number;
  onRowLayout(rowKey: string, height: number): void;
}

/** Fits a word such as "Wolverhampton" at font scale 1. Names stop growing before such a word would break. */
const MIN_COLUMN_WIDTH = 120;

/** Hidden from screen readers, since each time cell names its stop. */
export function StopColumn({ rowLayouts, width, onRowLayout }: Props) {
  const styles = useThemedStyles(createStyles);
  const maxNameScale = clamp(width / MIN_COLUMN_WIDTH, 1, MAX_FONT_SCALE);
  return (
    <View aria-hidden style={[styles.column, { width }]}>
      {rowLayouts.map(({ row, top }) => (
        <StopCell
          key={row.key}
          row={row}
          top={top}
          maxNameScale={maxNameScale}
          onRowLayout={onRowLayout}
        />
      ))}
    </View>
  );
}

interface StopCellProps extends Pick<Props, 'onRowLayout'> {
  row: GridRow;
  top: number;
  maxNameScale: number;
}

const KIND_LABELS = { arrival: 'arr', departure: 'dep' };

const StopCell = memo(function StopCell({
  row,
  top,
  maxNameScale,
  onRowLayout,
}: StopCellProps) {
  const styles = useThemedStyles(createStyles);
  const isLargeText = useIsLargeText();
  return (
    <View
      testID="timetable-stop-cell"
      onLayout={event => onRowLayout(row.key, event.nativeEvent.layout.height)}
      style={[styles.cell, !isLargeText && styles.inlineCell, { top }]}
    >
      {row.kind !== 'departure' && (
        <ThemedText
          variant="label"
          maxFontSizeMultiplier={maxNameScale}
          style={styles.name}
        >
          {row.stop.name}
        </ThemedText>
      )}
      {row.kind !== 'call' && (
        <ThemedText
          variant="metadata"
          color="textMuted"
          maxFontSizeMultiplier={maxNameScale}
          style={styles.kind}
        >
          {KIND_LABELS[row.kind]}
        </ThemedText>
      )}
    </View>
  );
});

const createStyles = ({ colors, space }: Theme) =>
  StyleSheet.create({
    column: { borderRightWidth: 1, borderRightColor: colors.border },
    cell: {
      position: 'absolute',
      left: 0,
      right: 0,
      minHeight: MIN_ROW_HEIGHT,
      justifyContent: 'center',
      paddingLeft: space.gutter,
      paddingRight: space.sm,
      paddingVertical: ROW_PADDING,
    },
    inlineCell: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'flex-start',
      gap: space.xs,
    },
    name: { flexShrink: 1, lineHeight: 18 },
    kind: { marginLeft: 'auto' },
  });
