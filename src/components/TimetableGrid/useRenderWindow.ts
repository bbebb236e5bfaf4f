import { useMemo, useState } from 'react';
import {
  useWindowDimensions,
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';

/** The vertical range, from the top of the grid, in which rows are mounted. */
export interface RenderWindow {
  top: number;
  bottom: number;
}

/** Follows the page's scroll position in steps of half a screen, with a step of margin. */
export function useRenderWindow() {
  const stepHeight = useWindowDimensions().height / 2;
  const [stepIndex, setStepIndex] = useState(0);
  const [headingHeight, setHeadingHeight] = useState(0);
  const renderWindow = useMemo<RenderWindow>(
    () => ({
      top: (stepIndex - 1) * stepHeight - headingHeight,
      bottom: (stepIndex + 3) * stepHeight - headingHeight,
    }),
    [headingHeight, stepHeight, stepIndex],
  );
  return {
    renderWindow,
    onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
      setStepIndex(Math.round(nativeEvent.contentOffset.y / stepHeight));
    },
    onHeadingLayout({ nativeEvent }: LayoutChangeEvent) {
      setHeadingHeight(nativeEvent.layout.height);
    },
  };
}
