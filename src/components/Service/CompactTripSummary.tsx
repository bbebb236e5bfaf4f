import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  formatSpokenSummary,
  formatSummaryStatus,
} from '../../domain/service/formatSummary';
import type { TripSummary } from '../../domain/service/tripSummary';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { createCardStyles } from '../ui/cardStyles';
import { ModalSheet } from '../ui/ModalSheet';
import { PressableSurface } from '../ui/PressableSurface';
import { ThemedIcon } from '../ui/ThemedIcon';
import { ThemedText } from '../ui/ThemedText';
import { SummaryCall } from './SummaryCall';
import { SummaryHeading } from './SummaryHeading';
import { TripSummaryCard } from './TripSummaryCard';

interface Props {
  summary: TripSummary;
}

/** The summary where the full card would leave no room for the list. It opens that card in a sheet. */
export function CompactTripSummary({ summary }: Props) {
  const cardStyles = useThemedStyles(createCardStyles);
  const styles = useThemedStyles(createStyles);
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <PressableSurface
        aria-label={formatSpokenSummary(summary)}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(true)}
        style={[cardStyles.summary, styles.card]}
      >
        <View style={styles.heading}>
          <SummaryHeading summary={summary} isCompact />
          <ThemedIcon name="arrow-expand" size={16} color="onSummaryMuted" />
        </View>
        <SummaryCall summary={summary} layout="compact" />
        <ThemedText
          variant="metadata"
          color="onSummaryMuted"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          numberOfLines={1}
        >
          {formatSummaryStatus(summary)}
        </ThemedText>
      </PressableSurface>
      {isExpanded && (
        <ModalSheet title="Summary" onClose={() => setIsExpanded(false)}>
          <TripSummaryCard summary={summary} />
        </ModalSheet>
      )}
    </View>
  );
}

const createStyles = ({ space }: Theme) =>
  StyleSheet.create({
    card: { gap: space.xs, padding: space.md },
    heading: { flexDirection: 'row', alignItems: 'flex-start' },
  });
