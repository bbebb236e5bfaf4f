import { StyleSheet, View } from 'react-native';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { ThemedIcon } from '../ui/ThemedIcon';
import { ThemedText } from '../ui/ThemedText';

interface Props {
  label: string;
  hasReminder: boolean;
}

export function StopMarkTag({ label, hasReminder }: Props) {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.tag}>
      {hasReminder && (
        <ThemedIcon name="bell-ring-outline" size={14} color="onPrimary" />
      )}
      <ThemedText variant="badge" color="onPrimary" style={styles.label}>
        {label}
      </ThemedText>
    </View>
  );
}

const createStyles = ({ colors, radius, space }: Theme) =>
  StyleSheet.create({
    tag: {
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.xs,
      paddingHorizontal: 10,
      paddingVertical: space.xs,
      borderRadius: radius.pill,
      backgroundColor: colors.primary,
    },
    label: { flexShrink: 1 },
  });
