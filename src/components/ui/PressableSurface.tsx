import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useTheme } from '../../theme/ThemeContext';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A button with the platform's press feedback: ripple on Android, else opacity. */
export function PressableSurface({ style, ...pressableProps }: Props) {
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      android_ripple={{ color: colors.ripple, foreground: true }}
      style={({ pressed }) => [
        styles.surface,
        style,
        pressed && Platform.OS !== 'android' && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  // Clips the ripple to the rounded corners.
  surface: { overflow: Platform.OS === 'android' ? 'hidden' : 'visible' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
