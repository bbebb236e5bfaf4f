import times from 'lodash/times';
import { StyleSheet, View } from 'react-native';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { DayPickerSkeleton } from './DayPickerSkeleton';
import { SkeletonBlock } from './SkeletonBlock';
import { SkeletonGroup } from './SkeletonGroup';

interface Props {
  variant: 'stops' | 'timetable';
}

const ROW_COUNT = 12;
const TIME_COLUMN_COUNT = 3;

/** The loading state of a route's stop list or timetable. */
export function RouteDirectionSkeleton({ variant }: Props) {
  const styles = useThemedStyles(createStyles);
  return (
    <SkeletonGroup label={`Loading ${variant}`} style={styles.group}>
      <View style={styles.row}>
        <SkeletonBlock width={46} height={46} borderRadius={12} />
        <View style={styles.text}>
          <SkeletonBlock width="50%" height={20} />
          <SkeletonBlock width="70%" height={12} />
        </View>
      </View>
      {variant === 'stops' ? (
        <SkeletonBlock height={48} borderRadius={12} />
      ) : (
        <DayPickerSkeleton />
      )}
      {times(ROW_COUNT, rowIndex => (
        <View key={rowIndex} style={styles.row}>
          {variant === 'stops' && (
            <SkeletonBlock width={16} height={16} borderRadius={8} />
          )}
          <View style={styles.text}>
            <SkeletonBlock width={rowIndex % 2 ? '60%' : '80%'} height={16} />
          </View>
          {variant === 'timetable' &&
            times(TIME_COLUMN_COUNT, columnIndex => (
              <SkeletonBlock key={columnIndex} width={48} height={16} />
            ))}
        </View>
      ))}
    </SkeletonGroup>
  );
}

const createStyles = ({ space }: Theme) =>
  StyleSheet.create({
    group: { gap: space.md, paddingHorizontal: space.gutter },
    row: {
      minHeight: 40,
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.md,
    },
    text: { flex: 1, gap: space.sm },
  });
