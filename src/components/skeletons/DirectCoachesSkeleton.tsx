import times from 'lodash/times';
import { StyleSheet, View } from 'react-native';
import type { Theme } from '../../theme/theme';
import { useTheme, useThemedStyles } from '../../theme/ThemeContext';
import { createCardStyles } from '../ui/cardStyles';
import { DayPickerSkeleton } from './DayPickerSkeleton';
import { SkeletonBlock } from './SkeletonBlock';
import { SkeletonGroup } from './SkeletonGroup';

const CARD_COUNT = 5;

export function DirectCoachesSkeleton() {
  const { radius, touchTarget } = useTheme();
  const cardStyles = useThemedStyles(createCardStyles);
  const styles = useThemedStyles(createStyles);
  return (
    <SkeletonGroup label="Loading direct coaches" style={styles.page}>
      <SkeletonBlock height={2 * touchTarget} borderRadius={radius.card} />
      <DayPickerSkeleton />
      {times(CARD_COUNT, index => (
        <View key={index} style={[cardStyles.outlined, styles.card]}>
          <View style={styles.times}>
            <SkeletonBlock width={60} height={24} />
            <SkeletonBlock width={60} height={24} />
          </View>
          <SkeletonBlock width="45%" height={16} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const createStyles = ({ space }: Theme) =>
  StyleSheet.create({
    page: { gap: space.md, paddingHorizontal: space.gutter },
    card: { gap: space.gutter },
    times: { flexDirection: 'row', justifyContent: 'space-between' },
  });
