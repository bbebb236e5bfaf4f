import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFontScale, useIsLargeText } from '../../hooks/useFontScale';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';

interface Props {
  times?: ReactNode;
  track: ReactNode;
}

const TIME_COLUMN_WIDTH = 44;

/** Aligns the times, the route line and the text of every row. Large text moves the times above the text. */
export function TimelineRowLayout({
  times,
  track,
  children,
}: PropsWithChildren<Props>) {
  const styles = useThemedStyles(createStyles);
  const width = TIME_COLUMN_WIDTH * useFontScale();
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.row, isLargeText && styles.largeTextRow]}>
      {!isLargeText && (
        <View style={[styles.timeColumn, { width }]}>{times}</View>
      )}
      {track}
      <View style={styles.content}>
        {isLargeText && <View style={styles.inlineTimes}>{times}</View>}
        {children}
      </View>
    </View>
  );
}

const createStyles = ({ space, touchTarget }: Theme) =>
  StyleSheet.create({
    row: {
      minHeight: touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.xs,
      paddingHorizontal: space.gutter,
    },
    largeTextRow: { gap: space.sm, paddingLeft: space.sm },
    timeColumn: { alignItems: 'flex-end', paddingVertical: 6 },
    inlineTimes: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'baseline',
      columnGap: space.sm,
    },
    content: { flex: 1, paddingVertical: space.sm },
  });
