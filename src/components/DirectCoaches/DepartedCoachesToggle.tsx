import { StyleSheet } from 'react-native';
import { formatCount } from '../../domain/text/formatCount';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { PressableSurface } from '../ui/PressableSurface';
import { ThemedIcon } from '../ui/ThemedIcon';
import { ThemedText } from '../ui/ThemedText';

interface Props {
  coachCount: number;
  isExpanded: boolean;
  onPress(): void;
}

export function DepartedCoachesToggle({
  coachCount,
  isExpanded,
  onPress,
}: Props) {
  const styles = useThemedStyles(createStyles);
  return (
    <PressableSurface
      aria-expanded={isExpanded}
      onPress={onPress}
      style={styles.toggle}
    >
      <ThemedText variant="label" color="textSecondary" style={styles.label}>
        {formatCount(coachCount, 'earlier coach', 'earlier coaches')}
      </ThemedText>
      <ThemedIcon
        name={isExpanded ? 'chevron-up' : 'chevron-down'}
        size={20}
        color="textMuted"
      />
    </PressableSurface>
  );
}

const createStyles = ({ radius, space, touchTarget }: Theme) =>
  StyleSheet.create({
    toggle: {
      minHeight: touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: space.xs,
      marginHorizontal: space.gutter,
      borderRadius: radius.control,
    },
    label: { flexShrink: 1, textAlign: 'center' },
  });
