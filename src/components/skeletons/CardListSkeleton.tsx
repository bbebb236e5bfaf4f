import times from 'lodash/times';
import { StyleSheet, View } from 'react-native';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { createCardStyles } from '../ui/cardStyles';
import { SkeletonBlock } from './SkeletonBlock';
import { SkeletonGroup } from './SkeletonGroup';

interface Props {
  label: string;
  cardCount?: number;
}

/** The loading state of a list of `CardRow`s. */
export function CardListSkeleton({ label, cardCount = 8 }: Props) {
  const cardStyles = useThemedStyles(createCardStyles);
  const styles = useThemedStyles(createStyles);
  return (
    <SkeletonGroup label={label} style={styles.list}>
      {times(cardCount, index => (
        <View key={index} style={[cardStyles.outlined, styles.card]}>
          <SkeletonBlock width={46} height={46} borderRadius={12} />
          <View style={styles.text}>
            <SkeletonBlock width={index % 2 ? '55%' : '75%'} height={16} />
            <SkeletonBlock width="40%" height={12} />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}

const createStyles = ({ space }: Theme) =>
  StyleSheet.create({
    list: { gap: 10, paddingHorizontal: space.gutter, paddingTop: space.xs },
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.md,
      paddingVertical: space.md,
    },
    text: { flex: 1, gap: space.sm },
  });
