import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { ActionButton } from '../ui/ActionButton';

interface Props {
  onPress(): void;
}

/** Offers the marked stops as a saved trip, below the list. */
export function SaveTripBar({ onPress }: Props) {
  const styles = useThemedStyles(createStyles);
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { marginBottom: bottom }]}>
      <ActionButton
        icon="bookmark-outline"
        label="Save as my trip"
        onPress={onPress}
      />
    </View>
  );
}

const createStyles = ({ colors, space }: Theme) =>
  StyleSheet.create({
    bar: {
      paddingHorizontal: space.gutter,
      paddingVertical: space.sm,
      borderTopWidth: 1,
      borderTopColor: colors.border,
    },
  });
