import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useStyleTransition } from '../../hooks/useStyleTransition';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';

interface Props {
  /** From 0 to 1. At 1 only the dividing line remains. */
  progress: number;
}

export function LoadingBar({ progress }: Props) {
  const styles = useThemedStyles(createStyles);
  const growTransition = useStyleTransition('width');
  const percent = Math.round(progress * 100);
  return (
    <View style={styles.track}>
      {progress < 1 && (
        <Animated.View
          accessible
          role="progressbar"
          aria-label="Loading page"
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={[styles.fill, growTransition, { width: `${percent}%` }]}
        />
      )}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    track: {
      height: 4,
      borderBottomWidth: 1,
      borderBottomColor: colors.border,
    },
    fill: { height: 3, minWidth: 24, backgroundColor: colors.accent },
  });
