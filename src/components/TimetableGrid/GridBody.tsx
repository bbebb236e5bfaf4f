import sumBy from 'lodash/sumBy';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import type { TripInstance } from '../../domain/timetable/tripInstance';
import type { TimetableGrid } from '../../domain/timetableGrid/timetableGrid';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { ThemedText } from '../ui/ThemedText';
import { StopColumn } from './StopColumn';
import { TripColumns } from './TripColumns';
import { useColumnLayout } from './useColumnLayout';
import type { RenderWindow } from './useRenderWindow';
import { useRowLayouts } from './useRowLayouts';

interface Props {
  grid: TimetableGrid;
  renderWindow: RenderWindow;
  scrollOffset: SharedValue<number>;
  onTripPress(column: TripInstance): void;
}

const LEGEND = [
  '–  does not stop',
  '+1  next day',
  'Tap a column to follow it',
];
const SCROLL_HINT = 'Swipe sideways for more coaches';

/** The fixed stop column beside the scrolling trip columns, above the legend. */
export function GridBody({
  grid,
  renderWindow,
  scrollOffset,
  onTripPress,
}: Props) {
  const styles = useThemedStyles(createStyles);
  const { stopColumnWidth, tripColumnWidth, viewportWidth } = useColumnLayout(
    grid.columns.length,
  );
  const isScrollable = tripColumnWidth * grid.columns.length > viewportWidth;
  const { rowLayouts, setRowHeight } = useRowLayouts(grid.rows);
  const renderedRows = rowLayouts.filter(
    ({ top, height }) =>
      top + height > renderWindow.top && top < renderWindow.bottom,
  );
  // The arrival and departure rows of one stop share a stripe.
  const stripedRows = renderedRows.filter(
    ({ row }) => row.directionStopIndex % 2 === 1,
  );
  return (
    <>
      <View style={styles.columns}>
        {stripedRows.map(({ row, top, height }) => (
          <View key={row.key} style={[styles.stripe, { top, height }]} />
        ))}
        <StopColumn
          rowLayouts={renderedRows}
          width={stopColumnWidth}
          onRowLayout={setRowHeight}
        />
        <TripColumns
          key={`${grid.date}/${tripColumnWidth}`}
          grid={grid}
          rowLayouts={renderedRows}
          height={sumBy(rowLayouts, ({ height }) => height)}
          scrollOffset={scrollOffset}
          onTripPress={onTripPress}
        />
        {isScrollable && (
          <View
            style={[styles.fade, { width: viewportWidth % tripColumnWidth }]}
          />
        )}
      </View>
      <View aria-hidden style={styles.legend}>
        {(isScrollable ? [...LEGEND, SCROLL_HINT] : LEGEND).map(text => (
          <ThemedText key={text} variant="metadata" color="textMuted">
            {text}
          </ThemedText>
        ))}
      </View>
    </>
  );
}

const createStyles = ({ colors, space }: Theme) =>
  StyleSheet.create({
    columns: { flexDirection: 'row' },
    stripe: {
      position: 'absolute',
      left: 0,
      right: 0,
      backgroundColor: colors.surfaceMuted,
    },
    // Fades the partly visible column at the trailing edge.
    fade: {
      position: 'absolute',
      top: 0,
      right: 0,
      bottom: 0,
      pointerEvents: 'none',
      boxShadow: `inset -16px 0px 12px 0px ${colors.background}`,
    },
    legend: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      columnGap: space.gutter,
      rowGap: space.xs,
      paddingHorizontal: space.gutter,
      paddingTop: space.gutter,
    },
  });
