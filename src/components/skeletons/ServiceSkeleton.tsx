import times from 'lodash/times';
import { StyleSheet, View } from 'react-native';
import type { Theme } from '../../theme/theme';
import { useTheme, useThemedStyles } from '../../theme/ThemeContext';
import { SkeletonBlock } from './SkeletonBlock';
import { SkeletonGroup } from './SkeletonGroup';

export function ServiceSkeleton() {
  const { radius, touchTarget } = useTheme();
  const styles = useThemedStyles(createStyles);
  return (
    <SkeletonGroup label="Loading the trip" style={styles.page}>
      <SkeletonBlock height={168} borderRadius={radius.summary} />
      <SkeletonBlock height={touchTarget} borderRadius={radius.control} />
      {times(8, index => (
        <View key={index} style={styles.row}>
          <SkeletonBlock width={44} height={16} />
          <SkeletonBlock width={14} height={14} />
          <SkeletonBlock width={index % 2 ? '40%' : '55%'} height={16} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const createStyles = ({ space }: Theme) =>
  StyleSheet.create({
    page: { gap: space.sm, paddingHorizontal: space.gutter },
    row: {
      height: 42,
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.gutter,
    },
  });
