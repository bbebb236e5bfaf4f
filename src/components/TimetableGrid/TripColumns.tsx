import clamp from 'lodash/clamp';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  type SharedValue,
} from 'react-native-reanimated';
import { usePlatformAdapters } from '../../contexts/PlatformAdaptersContext';
import type { TripInstance } from '../../domain/timetable/tripInstance';
import {
  findNextColumnIndex,
  getOpeningColumnIndex,
} from '../../domain/timetableGrid/columnLabels';
import type { TimetableGrid } from '../../domain/timetableGrid/timetableGrid';
import { useClockSelector } from '../../hooks/useClockSelector';
import { useTheme } from '../../theme/ThemeContext';
import { TimeCell } from './TimeCell';
import { useColumnLayout } from './useColumnLayout';
import type { RowLayout } from './useRowLayouts';

interface Props {
  grid: TimetableGrid;
  /** The rows inside the render window. */
  rowLayouts: RowLayout[];
  height: number;
  /** Receives the horizontal scroll offset, which the header follows. */
  scrollOffset: SharedValue<number>;
  onTripPress(column: TripInstance): void;
}

/** The virtualized trip columns. They mount at the next trip. */
export function TripColumns({
  grid,
  rowLayouts,
  height,
  scrollOffset,
  onTripPress,
}: Props) {
  const { clock } = usePlatformAdapters();
  const { colors } = useTheme();
  const columnCount = grid.columns.length;
  const { tripColumnWidth: width, viewportWidth } =
    useColumnLayout(columnCount);
  const visibleCount = Math.floor(viewportWidth / width);
  const nextIndex = useClockSelector(now => findNextColumnIndex(grid, now));
  const [initialIndex] = useState(() => {
    const openingIndex = getOpeningColumnIndex(grid, clock.getNow());
    // With room for it, the previous trip stays in view: it may still be running.
    const firstIndex = visibleCount > 2 ? openingIndex - 1 : openingIndex;
    return clamp(firstIndex, 0, columnCount - visibleCount);
  });
  const onScroll = useAnimatedScrollHandler(event => {
    scrollOffset.set(event.contentOffset.x);
  });

  // Mounting at the first column sends no scroll event.
  useEffect(() => scrollOffset.set(0), [scrollOffset]);

  return (
    <Animated.FlatList
      horizontal
      testID="timetable-trip-columns"
      data={grid.columns}
      keyExtractor={column => column.trip.id}
      renderItem={({ item, index }) => (
        <View
          style={[
            { width, height },
            index === nextIndex && { backgroundColor: colors.highlight },
          ]}
        >
          {rowLayouts.map(rowLayout => (
            <TimeCell
              key={rowLayout.row.key}
              {...rowLayout}
              grid={grid}
              column={item}
              isNext={index === nextIndex}
              onPress={onTripPress}
            />
          ))}
        </View>
      )}
      getItemLayout={(_, index) => ({
        index,
        length: width,
        offset: width * index,
      })}
      initialScrollIndex={initialIndex}
      initialNumToRender={visibleCount + 1}
      maxToRenderPerBatch={2}
      windowSize={3}
      snapToInterval={width}
      // The end of the list is then a snap position, with no column cut at the leading edge.
      contentContainerStyle={{ paddingRight: viewportWidth % width }}
      onScroll={onScroll}
      scrollEventThrottle={1}
    />
  );
}
