import { StyleSheet } from 'react-native';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { SkeletonBlock } from './SkeletonBlock';
import { SkeletonGroup } from './SkeletonGroup';

/** The route chip and the destination of a favorite. */
export function NextDepartureSkeleton() {
  const styles = useThemedStyles(createStyles);
  return (
    <SkeletonGroup label="Loading the next departure" style={styles.line}>
      <SkeletonBlock width={28} height={20} />
      <SkeletonBlock width="45%" height={12} />
    </SkeletonGroup>
  );
}

const createStyles = ({ space }: Theme) =>
  StyleSheet.create({
    line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  });
