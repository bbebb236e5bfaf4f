import { StyleSheet } from 'react-native';
import type { ColorName } from '../../theme/colors';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { PressableSurface } from './PressableSurface';
import { ThemedIcon, type IconName } from './ThemedIcon';

interface Props {
  icon: IconName;
  /** Spoken by screen readers. */
  label: string;
  onPress(): void;
  color?: ColorName;
  iconSize?: number;
  isDisabled?: boolean;
  isSelected?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  iconSize,
  isDisabled,
  isSelected,
}: Props) {
  const styles = useThemedStyles(createStyles);
  return (
    <PressableSurface
      aria-label={label}
      // ARIA does not allow `aria-selected` on a button; phones announce this state.
      accessibilityState={{ selected: isSelected }}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.button}
    >
      <ThemedIcon name={icon} size={iconSize} color={color} />
    </PressableSurface>
  );
}

const createStyles = ({ radius, touchTarget }: Theme) =>
  StyleSheet.create({
    button: {
      width: touchTarget,
      height: touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.pill,
    },
  });
