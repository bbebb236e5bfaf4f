import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { formatSpokenSummary } from '../../domain/service/formatSummary';
import type { TripSummary } from '../../domain/service/tripSummary';
import { useIsLargeText } from '../../hooks/useFontScale';
import { useStyleTransition } from '../../hooks/useStyleTransition';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { UpdatedAgoText } from '../Live/UpdatedAgoText';
import { createCardStyles } from '../ui/cardStyles';
import { DepartureStatusBadge } from '../ui/DepartureStatusBadge';
import { DotBadge } from '../ui/DotBadge';
import { PressableSurface } from '../ui/PressableSurface';
import { ThemedText } from '../ui/ThemedText';
import { SummaryHeading } from './SummaryHeading';
import { SummaryCall } from './SummaryCall';

interface Props {
  summary: TripSummary;
  onPress?(): void;
}

const MIN_WIDE_WINDOW_WIDTH = 375;

export const TripSummaryCard = memo(TripSummaryCardContent);

function TripSummaryCardContent({ summary, onPress }: Props) {
  const cardStyles = useThemedStyles(createCardStyles);
  const styles = useThemedStyles(createStyles);
  const isLargeText = useIsLargeText();
  const isNarrow = useWindowDimensions().width < MIN_WIDE_WINDOW_WIDTH;
  const growTransition = useStyleTransition('width');
  const { badge, countdown, note, progressPercent, updatedAt } = summary;
  const isBadgeInHeading =
    !isLargeText && !isNarrow && hasShortHeading(summary);
  const statusBadge = (
    <View>
      {badge.kind === 'estimate' ? (
        <DotBadge label="Estimate" tone="neutral" />
      ) : (
        <DepartureStatusBadge punctuality={badge} />
      )}
    </View>
  );
  const Container = onPress ? PressableSurface : View;
  return (
    <Container
      accessible
      role={onPress ? 'button' : 'summary'}
      aria-label={formatSpokenSummary(summary)}
      onPress={onPress}
      style={[cardStyles.summary, styles.card]}
    >
      <View style={styles.heading}>
        <SummaryHeading summary={summary} />
        {isBadgeInHeading && statusBadge}
      </View>
      <SummaryCall summary={summary} layout={isLargeText ? 'stacked' : 'row'}>
        {!isBadgeInHeading && statusBadge}
      </SummaryCall>
      <View style={styles.track}>
        <Animated.View
          style={[
            styles.fill,
            growTransition,
            { width: `${progressPercent}%` },
          ]}
        />
      </View>
      <View style={styles.footer}>
        {countdown && (
          <ThemedText variant="metadata" color="onSummaryMuted">
            {countdown}
          </ThemedText>
        )}
        {note && (
          <ThemedText variant="metadata" color="onSummaryMuted">
            {note}
          </ThemedText>
        )}
        {updatedAt !== null && (
          <UpdatedAgoText observedAt={updatedAt} color="onSummaryMuted" />
        )}
      </View>
    </Container>
  );
}

/** A longer heading needs the card's whole width, so the badge moves below the time. */
function hasShortHeading({ directionLabel, startText }: TripSummary): boolean {
  return directionLabel.length <= 18 && startText.length <= 26;
}

const PROGRESS_BAR_HEIGHT = 5;

const createStyles = ({ colors, radius, space, typography }: Theme) =>
  StyleSheet.create({
    card: { gap: 10 },
    heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },

    track: {
      height: PROGRESS_BAR_HEIGHT,
      overflow: 'hidden',
      borderRadius: radius.pill,
      backgroundColor: colors.summaryTrack,
    },
    fill: {
      height: PROGRESS_BAR_HEIGHT,
      borderRadius: radius.pill,
      backgroundColor: colors.accent,
    },
    footer: {
      // Keeps the card's height when the first response adds text.
      minHeight: typography.metadata.lineHeight,
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      columnGap: space.md,
    },
  });
