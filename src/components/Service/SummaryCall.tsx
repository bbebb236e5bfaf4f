import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TripSummary } from '../../domain/service/tripSummary';
import { joinMetadata } from '../../domain/text/joinText';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { MAX_BAR_FONT_SCALE, MAX_FONT_SCALE } from '../../theme/typography';
import { ThemedText } from '../ui/ThemedText';

interface Props {
  summary: TripSummary;
  layout: 'row' | 'stacked' | 'compact';
}

/** Names that are longer than this take the smaller type, to fit in two lines. */
const LONG_NAME_LENGTH = 24;

/** The stop that the summary counts down to, and its time with `children` below it. */
export function SummaryCall({
  summary,
  layout,
  children,
}: PropsWithChildren<Props>) {
  const styles = useThemedStyles(createStyles);
  const { targetLabel, targetName, relativeDay, clockTime, badge } = summary;
  const isCompact = layout === 'compact';
  const maxFontScale = isCompact ? MAX_BAR_FONT_SCALE : MAX_FONT_SCALE;
  const hasSmallName = isCompact || targetName.length > LONG_NAME_LENGTH;
  return (
    <View style={layout !== 'stacked' && styles.row}>
      <View style={styles.stop}>
        <ThemedText
          variant="sectionLabel"
          color="onSummaryMuted"
          maxFontSizeMultiplier={maxFontScale}
        >
          {joinMetadata(targetLabel, relativeDay)}
        </ThemedText>
        <ThemedText
          variant={hasSmallName ? 'rowTitleStrong' : 'subtitle'}
          color="onSummary"
          maxFontSizeMultiplier={maxFontScale}
          numberOfLines={isCompact ? 2 : undefined}
        >
          {targetName}
        </ThemedText>
      </View>
      <View style={layout !== 'stacked' && styles.time}>
        <ThemedText
          variant={isCompact ? 'departureTime' : 'summaryTime'}
          color="onSummary"
          maxFontSizeMultiplier={maxFontScale}
          style={badge.kind === 'cancelled' && styles.cancelled}
        >
          {clockTime}
        </ThemedText>
        {children}
      </View>
    </View>
  );
}

const createStyles = ({ colors, space }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
    stop: { flexGrow: 1, flexShrink: 1 },
    time: { alignItems: 'flex-end' },
    cancelled: {
      color: colors.onSummaryMuted,
      textDecorationLine: 'line-through',
    },
  });
