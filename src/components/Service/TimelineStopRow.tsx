import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StopItem } from '../../domain/service/timeline';
import { useIsLargeText } from '../../hooks/useFontScale';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { PressableSurface } from '../ui/PressableSurface';
import { ThemedText } from '../ui/ThemedText';
import { ServiceTrack } from './ServiceTrack';
import { StopMarkTag } from './StopMarkTag';
import { TimelineRowLayout } from './TimelineRowLayout';

interface Props {
  item: StopItem;
  routeId: string;
  onPress(stopIndex: number): void;
}

export const TimelineStopRow = memo(function TimelineStopRow({
  item,
  routeId,
  onPress,
}: Props) {
  const styles = useThemedStyles(createStyles);
  const isLargeText = useIsLargeText();
  const { isPassed, isCancelled, isNext, mark, vehicle } = item;
  const color = isPassed || isCancelled ? 'textMuted' : 'textPrimary';
  const isHighlighted = mark !== null && !isPassed;
  const times = (
    <>
      <ThemedText
        variant="time"
        color={color}
        style={isCancelled && styles.cancelled}
      >
        {item.clockTime}
      </ThemedText>
      {item.scheduledClockTime && (
        <ThemedText variant="metadata" color="textMuted">
          {isLargeText && 'Sched. '}
          {item.scheduledClockTime}
        </ThemedText>
      )}
    </>
  );
  const track = (
    <ServiceTrack
      routeId={routeId}
      lineAbove={item.lineAbove}
      lineBelow={item.lineBelow}
      dotVariant={getDotVariant(item)}
      vehicle={vehicle}
    />
  );
  return (
    <PressableSurface
      aria-label={item.spokenLabel}
      onPress={() => onPress(item.stopIndex)}
      style={isHighlighted && styles.highlighted}
    >
      <TimelineRowLayout times={times} track={track}>
        <View style={styles.content}>
          <View style={styles.text}>
            <ThemedText
              variant={isNext || isHighlighted ? 'rowTitleStrong' : 'rowTitle'}
              color={color}
            >
              {item.name}
            </ThemedText>
            {vehicle && (
              <ThemedText
                variant="label"
                color={vehicle.isStale ? 'textMuted' : 'link'}
              >
                {vehicle.label}
              </ThemedText>
            )}
            {item.notes.map(note => (
              <ThemedText key={note} variant="metadata" color="textMuted">
                {note}
              </ThemedText>
            ))}
          </View>
          {isHighlighted && <StopMarkTag {...mark} />}
        </View>
      </TimelineRowLayout>
    </PressableSurface>
  );
});

function getDotVariant(item: StopItem) {
  if (item.isPassed || item.isCancelled) {
    return 'passed';
  }
  const isTerminus = item.lineAbove === 'none' || item.lineBelow === 'none';
  return isTerminus || item.mark ? 'solid' : 'ring';
}

const createStyles = ({ colors, space }: Theme) =>
  StyleSheet.create({
    highlighted: { backgroundColor: colors.highlight },
    cancelled: { textDecorationLine: 'line-through' },
    content: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: space.xs,
    },
    text: { flexShrink: 1 },
  });
