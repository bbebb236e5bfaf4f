import times from 'lodash/times';
import { StyleSheet, View } from 'react-native';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { SkeletonBlock } from './SkeletonBlock';
import { SkeletonGroup } from './SkeletonGroup';
import { createCardStyles } from '../ui/cardStyles';

const ROW_COUNT = 4;

export function StopDetailSkeleton() {
  const cardStyles = useThemedStyles(createCardStyles);
  const styles = useThemedStyles(createStyles);
  return (
    <SkeletonGroup label="Loading stop" style={styles.page}>
      <SkeletonBlock width="65%" height={26} />
      <SkeletonBlock width="45%" height={16} />
      <SkeletonBlock height={128} borderRadius={14} />
      <SkeletonBlock height={48} borderRadius={12} />
      <SkeletonBlock width="30%" height={14} />
      <View style={[cardStyles.outlined, styles.card]}>
        {times(ROW_COUNT, index => (
          <View key={index} style={styles.row}>
            <SkeletonBlock width={42} height={30} />
            <View style={styles.text}>
              <SkeletonBlock width="75%" height={16} />
              <SkeletonBlock width="55%" height={12} />
              <SkeletonBlock width={84} height={24} borderRadius={12} />
            </View>
            <SkeletonBlock width={60} height={24} />
          </View>
        ))}
      </View>
    </SkeletonGroup>
  );
}

const createStyles = ({ space }: Theme) =>
  StyleSheet.create({
    page: { gap: space.md, paddingHorizontal: space.gutter },
    card: { gap: space.lg },
    row: { flexDirection: 'row', gap: space.md },
    text: { flex: 1, gap: space.sm },
  });
