import times from 'lodash/times';
import { StyleSheet, View } from 'react-native';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { createCardStyles } from '../ui/cardStyles';
import { SkeletonBlock } from './SkeletonBlock';
import { SkeletonGroup } from './SkeletonGroup';

const CARD_COUNT = 5;

export function NewsSkeleton() {
  const cardStyles = useThemedStyles(createCardStyles);
  const styles = useThemedStyles(createStyles);
  return (
    <SkeletonGroup label="Loading news" style={styles.list}>
      {times(CARD_COUNT, index => (
        <View key={index} style={[cardStyles.filled, styles.card]}>
          <SkeletonBlock width="30%" height={12} />
          <SkeletonBlock height={14} />
          <SkeletonBlock width={index % 2 ? '45%' : '80%'} height={14} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const createStyles = ({ space }: Theme) =>
  StyleSheet.create({
    list: {
      gap: space.md,
      paddingHorizontal: space.gutter,
      paddingTop: space.xs,
    },
    card: { gap: space.md },
  });
