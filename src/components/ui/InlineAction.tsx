import { StyleSheet } from 'react-native';
import type { ColorName } from '../../theme/colors';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { PressableSurface } from './PressableSurface';
import { ThemedText } from './ThemedText';

export interface LabeledAction {
  label: string;
  onPress(): void;
}

interface Props extends LabeledAction {
  color: ColorName;
}

/** The underlined action of a banner or a notice. */
export function InlineAction({ label, onPress, color }: Props) {
  const styles = useThemedStyles(createStyles);
  return (
    <PressableSurface onPress={onPress} style={styles.action}>
      <ThemedText variant="labelStrong" color={color} style={styles.label}>
        {label}
      </ThemedText>
    </PressableSurface>
  );
}

const createStyles = ({ radius, space, touchTarget }: Theme) =>
  StyleSheet.create({
    action: {
      minHeight: touchTarget,
      justifyContent: 'center',
      paddingHorizontal: space.md,
      borderRadius: radius.control,
    },
    label: { textDecorationLine: 'underline' },
  });
