import { StyleSheet } from 'react-native';
import { useIsLargeText } from '../../hooks/useFontScale';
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
  const isLargeText = useIsLargeText();
  return (
    <PressableSurface
      role="radio"
      aria-label={spokenLabel}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.option,
        isLargeText && styles.wide,
        isSelected && styles.selected,
      ]}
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
      flexBasis: touchTarget,
      minHeight: touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      paddingVertical: space.xs,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.control,
      backgroundColor: colors.surface,
    },
    wide: { flexBasis: '30%' },
    selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  });
