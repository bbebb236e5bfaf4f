import { StyleSheet, View, type StyleProp, type TextStyle } from 'react-native';
import { formatDayOffset, type DatedTime } from '../../domain/days/datedTime';
import type { ColorName } from '../../theme/colors';
import type { TextVariant } from '../../theme/typography';
import { ThemedText } from '../ui/ThemedText';

interface Props {
  time: DatedTime;
  variant: TextVariant;
  color: ColorName;
  /** Takes the "+1" out of the layout, so that centered times stay aligned. */
  isOffsetOutside?: boolean;
  style?: StyleProp<TextStyle>;
}

/** A clock time, with a raised "+1" when it is on another date. */
export function DatedTimeText({
  time,
  variant,
  color,
  isOffsetOutside = false,
  style,
}: Props) {
  return (
    <View style={styles.row}>
      <ThemedText variant={variant} color={color} style={style}>
        {time.clockTime}
      </ThemedText>
      {time.dayOffset !== 0 && (
        <ThemedText
          variant="badgeStrong"
          color={color}
          style={[styles.offset, isOffsetOutside && styles.outside]}
        >
          {formatDayOffset(time.dayOffset)}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 1 },
  offset: { fontSize: 10, lineHeight: 13 },
  outside: { position: 'absolute', left: '100%' },
});
