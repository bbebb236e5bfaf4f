import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatSpokenSummary } from '../../domain/service/formatSummary';
import type { TripSummary } from '../../domain/service/tripSummary';
import { useFontScale } from '../../hooks/useFontScale';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { createCardStyles } from '../ui/cardStyles';
import { ModalSheet } from '../ui/ModalSheet';
import { PressableSurface } from '../ui/PressableSurface';
import { ThemedIcon } from '../ui/ThemedIcon';
import { SummaryCall } from './SummaryCall';
import { SummaryFooter } from './SummaryFooter';
import { SummaryHeading } from './SummaryHeading';
import { SummaryProgressBar } from './SummaryProgressBar';
import { TripSummaryCard } from './TripSummaryCard';

interface Props {
  summary: TripSummary;
}

/** The summary where the full card would leave no room for the list. It opens that card in a sheet. */
export function CompactTripSummary({ summary }: Props) {
  const cardStyles = useThemedStyles(createCardStyles);
  const styles = useThemedStyles(createStyles);
  const isTextEnlarged = useFontScale() > 1;
  const isShortWindow = useIsShortWindow();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <PressableSurface
        aria-label={formatSpokenSummary(summary)}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(true)}
        style={[cardStyles.summary, styles.card]}
      >
        <SummaryHeading summary={summary} isStacked={isTextEnlarged} isCompact>
          <ThemedIcon name="arrow-expand" size={16} color="onSummaryMuted" />
        </SummaryHeading>
        <SummaryCall
          summary={summary}
          layout={isTextEnlarged ? 'stacked' : 'narrow'}
          isCompact
        />
        {!(isTextEnlarged && isShortWindow) && (
          <SummaryProgressBar percent={summary.progressPercent} />
        )}
        <SummaryFooter summary={summary} />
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
    card: { gap: 5, paddingHorizontal: space.md, paddingVertical: 10 },
  });
