import { StyleSheet } from 'react-native';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { PressableSurface } from '../ui/PressableSurface';
import { ThemedText } from '../ui/ThemedText';

interface Props {
  label: string;
  spokenLabel: string;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

export function ReminderOption({
  label,
  spokenLabel,
  isSelected,
  isDisabled = false,
  onPress,
}: Props) {
  const styles = useThemedStyles(createStyles);
  return (
    <PressableSurface
      role="radio"
      aria-label={spokenLabel}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}
    >
      <ThemedText
        variant="label"
        color={isSelected ? 'onPrimary' : 'textPrimary'}
      >
        {label}
      </ThemedText>
    </PressableSurface>
  );
}

const createStyles = ({ colors, radius, space, touchTarget }: Theme) =>
  StyleSheet.create({
    option: {
      flexGrow: 1,
      minWidth: touchTarget,
      minHeight: touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      padding: space.xs,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.control,
      backgroundColor: colors.surface,
    },
    selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  });
