import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useIsLargeText } from '../../hooks/useFontScale';
import type { Theme } from '../../theme/theme';
import { useTheme, useThemedStyles } from '../../theme/ThemeContext';
import { PressableSurface } from './PressableSurface';
import { ThemedIcon, type IconName } from './ThemedIcon';
import { ThemedText } from './ThemedText';

interface Props {
  label: string;
  onPress(): void;
  variant?: 'filled' | 'outlined' | 'link';
  icon?: IconName;
  isBusy?: boolean;
  /** Replaces `label` for screen readers. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function ActionButton({
  label,
  onPress,
  variant = 'filled',
  icon,
  isBusy = false,
  spokenLabel,
  style,
}: Props) {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const isLargeText = useIsLargeText();
  const color = variant === 'filled' ? 'onPrimary' : 'primary';
  return (
    <PressableSurface
      aria-label={spokenLabel ?? label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={[styles.button, styles[variant], style]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon &&
        !isLargeText && <ThemedIcon name={icon} size={20} color={color} />
      )}
      <ThemedText
        variant="rowTitle"
        color={color}
        style={[styles.label, variant === 'link' && styles.linkLabel]}
      >
        {label}
      </ThemedText>
    </PressableSurface>
  );
}

const createStyles = ({ colors, radius, space, touchTarget }: Theme) =>
  StyleSheet.create({
    button: {
      minHeight: touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: space.sm,
      paddingHorizontal: space.lg,
      paddingVertical: space.sm,
      borderRadius: radius.control,
    },
    filled: { backgroundColor: colors.primary },
    outlined: {
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    link: { paddingHorizontal: space.sm },
    label: { flexShrink: 1, textAlign: 'center' },
    linkLabel: { textDecorationLine: 'underline' },
  });
