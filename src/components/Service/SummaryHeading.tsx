import { StyleSheet, View } from 'react-native';
import type { TripSummary } from '../../domain/service/tripSummary';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { MAX_BAR_FONT_SCALE, MAX_FONT_SCALE } from '../../theme/typography';
import { RouteCodeChip } from '../ui/RouteCodeChip';
import { ThemedText } from '../ui/ThemedText';

interface Props {
  summary: TripSummary;
  isCompact?: boolean;
}

/** The route, the direction, the start time and the trip's status. */
export function SummaryHeading({ summary, isCompact = false }: Props) {
  const styles = useThemedStyles(createStyles);
  const maxFontScale = isCompact ? MAX_BAR_FONT_SCALE : MAX_FONT_SCALE;
  return (
    <View style={styles.heading}>
      <RouteCodeChip route={summary.route} size="medium" />
      <View style={styles.text}>
        <ThemedText
          variant="rowTitle"
          color="onSummary"
          maxFontSizeMultiplier={maxFontScale}
          numberOfLines={isCompact ? 1 : undefined}
        >
          {summary.directionLabel}
        </ThemedText>
        <ThemedText
          variant="metadata"
          color="onSummaryMuted"
          maxFontSizeMultiplier={maxFontScale}
        >
          {summary.startText}
        </ThemedText>
      </View>
    </View>
  );
}

const createStyles = ({ space }: Theme) =>
  StyleSheet.create({
    heading: {
      flexGrow: 1,
      flexShrink: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.md,
    },
    text: { flexGrow: 1, flexShrink: 1 },
  });
