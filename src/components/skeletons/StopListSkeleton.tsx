import { StyleSheet, View } from 'react-native';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { SkeletonBlock } from './SkeletonBlock';
import { SkeletonGroup } from './SkeletonGroup';

const NAME_WIDTH_PERCENTS = [68, 50, 42, 62, 46, 58, 66, 52, 44];

export function StopListSkeleton() {
  const styles = useThemedStyles(createStyles);
  return (
    <SkeletonGroup label="Loading stops" style={styles.list}>
      {NAME_WIDTH_PERCENTS.map((widthPercent, index) => (
        <View key={index} style={styles.row}>
          <View style={styles.text}>
            <SkeletonBlock width={`${widthPercent}%`} height={16} />
            <SkeletonBlock width={`${widthPercent - 20}%`} height={12} />
          </View>
          <SkeletonBlock width={24} height={24} borderRadius={12} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const createStyles = ({ colors, space }: Theme) =>
  StyleSheet.create({
    list: { paddingHorizontal: space.gutter },
    row: {
      height: 72,
      flexDirection: 'row',
      alignItems: 'center',
      borderBottomWidth: 1,
      borderColor: colors.border,
    },
    text: { flex: 1, gap: space.md },
  });
