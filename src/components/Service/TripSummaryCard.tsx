import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatSpokenSummary } from '../../domain/service/formatSummary';
import type { TripSummary } from '../../domain/service/tripSummary';
import { useFontScale, useIsLargeText } from '../../hooks/useFontScale';
import { useThemedStyles } from '../../theme/ThemeContext';
import { UpdatedAgoText } from '../Live/UpdatedAgoText';
import { createCardStyles } from '../ui/cardStyles';
import { PressableSurface } from '../ui/PressableSurface';
import { SummaryBadge } from './SummaryBadge';
import { SummaryCall } from './SummaryCall';
import { SummaryFooter } from './SummaryFooter';
import { SummaryHeading } from './SummaryHeading';
import { SummaryProgressBar } from './SummaryProgressBar';

interface Props {
  summary: TripSummary;
  onPress?(): void;
}

export const TripSummaryCard = memo(function TripSummaryCard({
  summary,
  onPress,
}: Props) {
  const cardStyles = useThemedStyles(createCardStyles);
  const layout = useSummaryLayout(summary);
  const { badge, progressPercent, updatedAt } = summary;
  const Container = onPress ? PressableSurface : View;
  return (
    <Container
      accessible
      role={onPress ? 'button' : 'summary'}
      aria-label={formatSpokenSummary(summary)}
      onPress={onPress}
      style={[cardStyles.summary, styles.card]}
    >
      <SummaryHeading summary={summary} isStacked={layout === 'stacked'}>
        {layout === 'wide' && <SummaryBadge badge={badge} />}
      </SummaryHeading>
      <SummaryCall summary={summary} layout={layout} />
      <SummaryProgressBar percent={progressPercent} />
      <SummaryFooter summary={summary}>
        {updatedAt !== null && (
          <UpdatedAgoText observedAt={updatedAt} color="onSummaryMuted" />
        )}
      </SummaryFooter>
    </Container>
  );
});

/** What a heading may measure at font scale 1 and still share its row with the badge. */
const WIDE_LAYOUT = {
  minWindowWidth: 375,
  maxDirectionLength: 18,
  maxStartLength: 26,
};

function useSummaryLayout({ directionLabel, startText }: TripSummary) {
  const scaledWidth = useWindowDimensions().width / useFontScale();
  if (useIsLargeText()) {
    return 'stacked';
  }
  return scaledWidth >= WIDE_LAYOUT.minWindowWidth &&
    directionLabel.length <= WIDE_LAYOUT.maxDirectionLength &&
    startText.length <= WIDE_LAYOUT.maxStartLength
    ? 'wide'
    : 'narrow';
}

const styles = StyleSheet.create({ card: { gap: 10 } });
