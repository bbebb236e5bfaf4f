import { StyleSheet, View } from 'react-native';
import type { TripSummary } from '../../domain/service/tripSummary';
import { joinMetadata } from '../../domain/text/joinText';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { ThemedText } from '../ui/ThemedText';
import { SummaryBadge } from './SummaryBadge';

interface Props {
  summary: TripSummary;
  /** `wide` leaves the badge to the heading. `stacked` gives the name a line of its own. */
  layout: 'wide' | 'narrow' | 'stacked';
  isCompact?: boolean;
}

/** Names that are longer than this take the smaller type, to fit in two lines. */
const LONG_NAME_LENGTH = 24;

/** The stop that the summary counts down to, with its time. */
export function SummaryCall({ summary, layout, isCompact = false }: Props) {
  const styles = useThemedStyles(createStyles);
  const { targetLabel, targetName, relativeDay, clockTime, badge } = summary;
  const hasSmallName =
    isCompact || layout === 'stacked' || targetName.length > LONG_NAME_LENGTH;
  const label = (
    <ThemedText variant="sectionLabel" color="onSummaryMuted">
      {joinMetadata(relativeDay, targetLabel)}
    </ThemedText>
  );
  const name = (
    <ThemedText
      variant={hasSmallName ? 'rowTitleStrong' : 'subtitle'}
      color="onSummary"
      numberOfLines={isCompact ? 3 : undefined}
    >
      {targetName}
    </ThemedText>
  );
  const time = (
    <ThemedText
      variant={isCompact ? 'departureTime' : 'summaryTime'}
      color="onSummary"
      style={badge.kind === 'cancelled' && styles.cancelled}
    >
      {clockTime}
    </ThemedText>
  );

  switch (layout) {
    case 'wide':
      return (
        <View style={styles.row}>
          <View style={styles.text}>
            {label}
            {name}
          </View>
          {time}
        </View>
      );
    case 'narrow':
      return (
        <View style={styles.rows}>
          <View style={styles.row}>
            <View style={styles.text}>{label}</View>
            <SummaryBadge badge={badge} />
          </View>
          <View style={styles.row}>
            <View style={styles.text}>{name}</View>
            {time}
          </View>
        </View>
      );
    case 'stacked':
      return (
        <View>
          {label}
          {name}
          <View style={[styles.row, styles.wrapping]}>
            {time}
            <SummaryBadge badge={badge} />
          </View>
        </View>
      );
  }
}

const createStyles = ({ colors, space }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', columnGap: space.sm },
    rows: { gap: space.xxs },
    wrapping: { flexWrap: 'wrap', justifyContent: 'space-between' },
    text: { flex: 1 },
    cancelled: {
      color: colors.onSummaryMuted,
      textDecorationLine: 'line-through',
    },
  });
