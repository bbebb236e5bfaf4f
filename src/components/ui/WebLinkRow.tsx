import { StyleSheet } from 'react-native';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { PressableSurface } from './PressableSurface';
import { ThemedIcon } from './ThemedIcon';
import { ThemedText } from './ThemedText';

interface Props {
  label: string;
  onPress(): void;
}

/** A link to a web page on a line of its own. */
export function WebLinkRow({ label, onPress }: Props) {
  const styles = useThemedStyles(createStyles);
  return (
    <PressableSurface
      role="link"
      aria-label={label}
      onPress={onPress}
      style={styles.row}
    >
      <ThemedIcon name="open-in-new" size={18} color="link" />
      <ThemedText variant="label" color="link" style={styles.label}>
        {label}
      </ThemedText>
    </PressableSurface>
  );
}

const createStyles = ({ space, touchTarget }: Theme) =>
  StyleSheet.create({
    row: {
      minHeight: touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.sm,
      paddingVertical: space.sm,
    },
    label: { flex: 1, minWidth: 0 },
  });
