import clamp from 'lodash/clamp';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFontScale } from '../../hooks/useFontScale';

/** Widths at font scale 1. The narrowest trip column fits "00:05+1" and "RUNNING". */
const MIN_TRIP_WIDTH = 68;
const MAX_TRIP_WIDTH = 96;
const PREFERRED_STOP_WIDTH = 150;

/** How much of a second trip column stays visible, to show that the grid scrolls. */
const MIN_PARTIAL_COLUMN_WIDTH = 12;

export interface ColumnLayout {
  stopColumnWidth: number;
  tripColumnWidth: number;
  /** The width in which the trip columns scroll. */
  viewportWidth: number;
}

/** Divides the screen's width. With few trips, the stop names take the spare width. */
export function useColumnLayout(columnCount: number): ColumnLayout {
  const fontScale = useFontScale();
  const { left, right } = useSafeAreaInsets();
  const gridWidth = useWindowDimensions().width - left - right;
  const minTripWidth = Math.ceil(MIN_TRIP_WIDTH * fontScale);
  const maxViewportWidth = Math.max(
    gridWidth - PREFERRED_STOP_WIDTH * fontScale,
    minTripWidth + MIN_PARTIAL_COLUMN_WIDTH,
  );
  const tripColumnWidth = Math.floor(
    clamp(
      maxViewportWidth / columnCount,
      minTripWidth,
      MAX_TRIP_WIDTH * fontScale,
    ),
  );
  const viewportWidth = Math.min(
    maxViewportWidth,
    tripColumnWidth * columnCount,
  );
  return {
    stopColumnWidth: gridWidth - viewportWidth,
    tripColumnWidth,
    viewportWidth,
  };
}
