import { StyleSheet, View } from 'react-native';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { PressableSurface } from '../ui/PressableSurface';
import { ThemedIcon } from '../ui/ThemedIcon';
import { ThemedText } from '../ui/ThemedText';

interface Props {
  isExpanded: boolean;
  onPress(): void;
}

export function EarlierCoachesToggle({ isExpanded, onPress }: Props) {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.container}>
      <PressableSurface
        aria-expanded={isExpanded}
        onPress={onPress}
        style={styles.toggle}
      >
        <ThemedIcon name="history" size={20} color="textSecondary" />
        <ThemedText variant="label" style={styles.label}>
          Waiting for an earlier coach?
        </ThemedText>
        <ThemedIcon
          name={isExpanded ? 'chevron-up' : 'chevron-down'}
          size={22}
          color="textMuted"
        />
      </PressableSurface>
      {isExpanded && (
        <ThemedText variant="metadata" color="textMuted" style={styles.note}>
          These were due in the past 3 hours. We have no live confirmation that
          they left, so one may still be on its way.
        </ThemedText>
      )}
    </View>
  );
}

const createStyles = ({ radius, space, touchTarget }: Theme) =>
  StyleSheet.create({
    container: { paddingTop: space.sm },
    toggle: {
      minHeight: touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.sm,
      paddingHorizontal: 14,
      borderRadius: radius.control,
    },
    label: { flex: 1 },
    note: { paddingHorizontal: 14, paddingBottom: space.md },
  });
