import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TripSummary } from '../../domain/service/tripSummary';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { RouteCodeChip } from '../ui/RouteCodeChip';
import { ThemedText } from '../ui/ThemedText';

interface Props {
  summary: TripSummary;
  isCompact?: boolean;
}

/** The route, the direction, the start time and the trip's status, with `children` at the trailing edge. */
export function SummaryHeading({
  summary,
  isCompact = false,
  children,
}: PropsWithChildren<Props>) {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.heading}>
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
        <ThemedText variant="metadata" color="onSummaryMuted">
          {summary.startText}
        </ThemedText>
      </View>
      {children}
    </View>
  );
}

const createStyles = ({ space }: Theme) =>
  StyleSheet.create({
    heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
    text: { flex: 1, paddingLeft: space.xxs },
  });
