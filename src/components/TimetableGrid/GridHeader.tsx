import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import {
  listColumnLabels,
  type ColumnLabel,
} from '../../domain/timetableGrid/columnLabels';
import type { TimetableGrid } from '../../domain/timetableGrid/timetableGrid';
import { useClockSelector } from '../../hooks/useClockSelector';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { ThemedText } from '../ui/ThemedText';
import { useColumnLayout } from './useColumnLayout';

interface Props {
  grid: TimetableGrid;
  /** The horizontal scroll offset of the trip columns. */
  scrollOffset: SharedValue<number>;
}

const LABEL_TEXTS: Record<ColumnLabel, string> = {
  next: 'Next',
  running: 'Running',
  only: 'Only',
  first: 'First',
  last: 'Last',
};

/** Hidden from screen readers, since each time cell is a complete phrase. */
export function GridHeader({ grid, scrollOffset }: Props) {
  const styles = useThemedStyles(createStyles);
  const { stopColumnWidth, tripColumnWidth: width } = useColumnLayout(
    grid.columns.length,
  );
  const labels = useClockSelector(now => listColumnLabels(grid, now));
  const scrolledStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -scrollOffset.get() }],
  }));
  return (
    <View aria-hidden style={styles.header}>
      <View style={[styles.stopLabel, { width: stopColumnWidth }]}>
        <ThemedText variant="sectionLabel" color="textMuted">
          Stop
        </ThemedText>
      </View>
      <View style={styles.viewport}>
        <Animated.View
          style={[
            styles.labels,
            { width: width * labels.length },
            scrolledStyle,
          ]}
        >
          {labels.map(
            (label, index) =>
              label && (
                <View
                  key={index}
                  style={[
                    styles.label,
                    label === 'next' && styles.next,
                    { left: width * index, width },
                  ]}
                >
                  <ThemedText
                    variant="sectionLabel"
                    color={label === 'next' ? 'link' : 'textMuted'}
                    style={styles.labelText}
                  >
                    {LABEL_TEXTS[label]}
                  </ThemedText>
                </View>
              ),
          )}
        </Animated.View>
      </View>
    </View>
  );
}

const createStyles = ({ colors, space }: Theme) =>
  StyleSheet.create({
    header: {
      flexDirection: 'row',
      borderBottomWidth: 1,
      borderBottomColor: colors.border,
      backgroundColor: colors.background,
    },
    stopLabel: { paddingLeft: space.gutter, paddingVertical: 10 },
    viewport: { flex: 1, overflow: 'hidden' },
    labels: { flex: 1 },
    label: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      alignItems: 'center',
      justifyContent: 'center',
    },
    // Keeps two adjacent "RUNNING" labels apart.
    labelText: { fontSize: 11, letterSpacing: 0.2 },
    next: { backgroundColor: colors.highlight },
  });
