import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';

interface Props {
  /** Colors of the line above and below the dot; omit one at a terminus. */
  colorAbove?: string;
  colorBelow?: string;
  dot?: { color: string; variant: 'ring' | 'solid' | 'passed' };
  /** Replaces the dot, as the vehicle does. */
  children?: ReactNode;
}

export const TIMELINE_TRACK_WIDTH = 40;

/** One row's part of a vertical route line. It stretches to the row's height. */
export function TimelineTrack({
  colorAbove,
  colorBelow,
  dot,
  children,
}: Props) {
  const styles = useThemedStyles(createStyles);
  return (
    <View aria-hidden style={styles.track}>
      <View
        style={[styles.line, styles.above, { backgroundColor: colorAbove }]}
      />
      <View
        style={[styles.line, styles.below, { backgroundColor: colorBelow }]}
      />
      {dot && (
        <View
          style={[styles.dot, styles[dot.variant], { borderColor: dot.color }]}
        />
      )}
      {children}
    </View>
  );
}

const LINE_WIDTH = 4;

const createStyles = ({ colors, radius }: Theme) =>
  StyleSheet.create({
    track: {
      width: TIMELINE_TRACK_WIDTH,
      alignSelf: 'stretch',
      alignItems: 'center',
      justifyContent: 'center',
    },
    line: {
      position: 'absolute',
      left: (TIMELINE_TRACK_WIDTH - LINE_WIDTH) / 2,
      width: LINE_WIDTH,
    },
    // Each half overlaps the next row by a point, so that rounding leaves no gap.
    above: { top: -1, bottom: '50%' },
    below: { top: '50%', bottom: -1 },
    dot: { borderRadius: radius.pill, backgroundColor: colors.background },
    ring: { width: 15, height: 15, borderWidth: 3.5 },
    solid: { width: 18, height: 18, borderWidth: 9 },
    passed: { width: 10, height: 10, borderWidth: 5 },
  });
