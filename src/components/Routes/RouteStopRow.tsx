import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DirectionStop } from '../../domain/routes/directionStops';
import { formatDirectionStopDetails } from '../../domain/routes/formatRoute';
import { joinSpokenParts } from '../../domain/text/joinText';
import type { Stop } from '../../domain/timetable/model';
import { useIsLargeText } from '../../hooks/useFontScale';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { PressableSurface } from '../ui/PressableSurface';
import { ThemedIcon } from '../ui/ThemedIcon';
import { ThemedText } from '../ui/ThemedText';
import { TimelineTrack } from '../ui/TimelineTrack';

interface Props {
  directionStop: DirectionStop;
  lineColor: string;
  isFirst: boolean;
  isLast: boolean;
  onPress(stop: Stop): void;
}

export const RouteStopRow = memo(function RouteStopRow({
  directionStop,
  lineColor,
  isFirst,
  isLast,
  onPress,
}: Props) {
  const styles = useThemedStyles(createStyles);
  const isLargeText = useIsLargeText();
  const { stop } = directionStop;
  const details = formatDirectionStopDetails(directionStop);
  return (
    <PressableSurface
      aria-label={joinSpokenParts(stop.name, details)}
      onPress={() => onPress(stop)}
      style={styles.row}
    >
      <TimelineTrack
        colorAbove={isFirst ? undefined : lineColor}
        colorBelow={isLast ? undefined : lineColor}
        dot={{
          color: lineColor,
          variant: isFirst || isLast ? 'solid' : 'ring',
        }}
      />
      <View style={styles.text}>
        <ThemedText variant="rowTitle">{stop.name}</ThemedText>
        {details !== '' && (
          <ThemedText variant="metadata" color="textMuted">
            {details}
          </ThemedText>
        )}
      </View>
      {!isLargeText && (
        <ThemedIcon name="chevron-right" size={22} color="textMuted" />
      )}
    </PressableSurface>
  );
});

const createStyles = ({ space }: Theme) =>
  StyleSheet.create({
    row: {
      minHeight: 56,
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.sm,
      paddingHorizontal: space.gutter,
    },
    text: { flex: 1, gap: space.xxs, paddingVertical: 10 },
  });
