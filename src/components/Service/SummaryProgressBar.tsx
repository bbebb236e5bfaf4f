import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useStyleTransition } from '../../hooks/useStyleTransition';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';

interface Props {
  percent: number;
}

export function SummaryProgressBar({ percent }: Props) {
  const styles = useThemedStyles(createStyles);
  const growTransition = useStyleTransition('width');
  return (
    <View style={styles.track}>
      <Animated.View
        style={[styles.fill, growTransition, { width: `${percent}%` }]}
      />
    </View>
  );
}

const createStyles = ({ colors, radius }: Theme) =>
  StyleSheet.create({
    track: {
      height: 5,
      overflow: 'hidden',
      borderRadius: radius.pill,
      backgroundColor: colors.summaryTrack,
    },
    fill: {
      flex: 1,
      borderRadius: radius.pill,
      backgroundColor: colors.accent,
    },
  });
