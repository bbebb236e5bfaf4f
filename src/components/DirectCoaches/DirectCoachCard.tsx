import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  formatResultDetails,
  formatSpokenResult,
  type DirectCoachResult,
  type Ride,
} from '../../domain/directCoaches/directCoachResult';
import type { IsoDate } from '../../domain/time/calendar';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { createCardStyles } from '../ui/cardStyles';
import { DepartureStatusBadge } from '../ui/DepartureStatusBadge';
import { PressableSurface } from '../ui/PressableSurface';
import { RouteCodeChip } from '../ui/RouteCodeChip';
import { ThemedText } from '../ui/ThemedText';
import { RideTimes } from './RideTimes';

interface Props {
  result: DirectCoachResult;
  date: IsoDate;
  onPress(ride: Ride): void;
}

export const DirectCoachCard = memo(function DirectCoachCard({
  result,
  date,
  onPress,
}: Props) {
  const cardStyles = useThemedStyles(createCardStyles);
  const styles = useThemedStyles(createStyles);
  const { punctuality, liveNote } = result;
  return (
    <PressableSurface
      aria-label={formatSpokenResult(result, date)}
      onPress={() => onPress(result.ride)}
      style={[cardStyles.outlined, styles.card]}
    >
      <RideTimes result={result} />
      <View style={styles.footer}>
        <View style={styles.details}>
          <RouteCodeChip route={result.route} />
          <ThemedText variant="metadata" color="textMuted" style={styles.text}>
            {formatResultDetails(result)}
          </ThemedText>
        </View>
        {punctuality.kind !== 'scheduledOnly' && (
          <DepartureStatusBadge punctuality={punctuality} />
        )}
      </View>
      {liveNote !== null && (
        <ThemedText variant="metadata" color="textSecondary">
          {liveNote}
        </ThemedText>
      )}
    </PressableSurface>
  );
});

const createStyles = ({ space }: Theme) =>
  StyleSheet.create({
    card: { gap: space.sm, marginHorizontal: space.gutter, marginBottom: 10 },
    footer: {
      // The height of a badge, so that the card does not grow when live data arrives.
      minHeight: 24,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      alignContent: 'center',
      justifyContent: 'space-between',
      gap: space.sm,
    },
    details: {
      flexShrink: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.sm,
    },
    text: { flexShrink: 1 },
  });
