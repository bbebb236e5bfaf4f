import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TripSummary } from '../../domain/service/tripSummary';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { RouteCodeChip } from '../ui/RouteCodeChip';
import { ThemedText } from '../ui/ThemedText';

interface Props {
  summary: TripSummary;
  /** Gives the start time a line of its own, and the direction too when it is long. */
  isStacked: boolean;
  /** Limits the direction to one line. */
  isCompact?: boolean;
}

/** The route, the direction, the start time and the trip's status, with `children` at the trailing edge. */
export function SummaryHeading({
  summary,
  isStacked,
  isCompact = false,
  children,
}: PropsWithChildren<Props>) {
  const styles = useThemedStyles(createStyles);
  const start = (
    <ThemedText variant="metadata" color="onSummaryMuted">
      {summary.startText}
    </ThemedText>
  );
  const canWrap = isStacked && !isCompact;
  return (
    <View>
      <View style={[styles.row, canWrap && styles.wrapping]}>
        <RouteCodeChip
          route={summary.route}
          size={isCompact ? 'small' : 'medium'}
        />
        <View style={styles.text}>
          <ThemedText
            variant={isCompact ? 'labelStrong' : 'rowTitle'}
            color="onSummary"
            numberOfLines={isCompact ? 1 : undefined}
          >
            {summary.directionLabel}
          </ThemedText>
          {!isStacked && start}
        </View>
        {children}
      </View>
      {isStacked && start}
    </View>
  );
}

const createStyles = ({ space }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      columnGap: 10,
      rowGap: space.xs,
    },
    wrapping: { flexWrap: 'wrap' },
    text: { flexGrow: 1, flexShrink: 1 },
  });
