import { StyleSheet, View } from 'react-native';
import type { StopRole } from '../../domain/service/passengerStops';
import { useIsLargeText } from '../../hooks/useFontScale';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { createCardStyles } from '../ui/cardStyles';
import { IconCircle } from '../ui/IconCircle';
import { PressableSurface } from '../ui/PressableSurface';
import { ThemedIcon } from '../ui/ThemedIcon';
import { ThemedText } from '../ui/ThemedText';

interface Props {
  stopRole: StopRole;
  isSelected: boolean;
  onPress(): void;
}

const OPTIONS = {
  boarding: { label: 'I board here', icon: 'location-enter' },
  alighting: { label: 'I get off here', icon: 'location-exit' },
} as const;

export function StopRoleOption({ stopRole, isSelected, onPress }: Props) {
  const cardStyles = useThemedStyles(createCardStyles);
  const styles = useThemedStyles(createStyles);
  const isLargeText = useIsLargeText();
  const { label, icon } = OPTIONS[stopRole];
  return (
    <PressableSurface
      role="checkbox"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        cardStyles.outlined,
        styles.option,
        isSelected && styles.selected,
      ]}
    >
      {!isLargeText && <IconCircle icon={icon} />}
      <View style={styles.text}>
        <ThemedText variant="rowTitle">{label}</ThemedText>
        {isSelected && (
          <ThemedText variant="metadata" color="textSecondary">
            Saved to Favorites
          </ThemedText>
        )}
      </View>
      <ThemedIcon
        name={isSelected ? 'check-circle' : 'circle-outline'}
        size={22}
        color={isSelected ? 'primary' : 'textMuted'}
      />
    </PressableSurface>
  );
}

const createStyles = ({ colors, space }: Theme) =>
  StyleSheet.create({
    option: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.md,
      paddingVertical: 10,
    },
    selected: {
      borderColor: colors.primary,
      backgroundColor: colors.highlight,
    },
    text: { flex: 1 },
  });
