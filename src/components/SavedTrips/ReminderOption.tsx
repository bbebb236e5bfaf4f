import { StyleSheet } from 'react-native';
import { useFontScale } from '../../hooks/useFontScale';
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

/** Fits "30 min" at font scale 1. */
const MIN_OPTION_WIDTH = 52;

export function ReminderOption({
  label,
  spokenLabel,
  isSelected,
  isDisabled = false,
  onPress,
}: Props) {
  const styles = useThemedStyles(createStyles);
  const flexBasis = MIN_OPTION_WIDTH * useFontScale();
  return (
    <PressableSurface
      role="radio"
      aria-label={spokenLabel}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.option, { flexBasis }, isSelected && styles.selected]}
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
      minHeight: touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      paddingVertical: space.xs,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.control,
      backgroundColor: colors.surface,
    },
    selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  });
