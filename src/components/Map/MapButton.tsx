import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { IconButton } from '../ui/IconButton';
import type { IconName } from '../ui/ThemedIcon';

interface Props {
  icon: IconName;
  accessibilityLabel: string;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

/** A round button that floats over a map. The caller positions it. */
export function MapButton({ icon, accessibilityLabel, onPress, style }: Props) {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={[styles.surface, style]}>
      <IconButton
        icon={icon}
        label={accessibilityLabel}
        color="onMapControl"
        onPress={onPress}
      />
    </View>
  );
}

const createStyles = ({ colors, floatingShadow, radius }: Theme) =>
  StyleSheet.create({
    surface: {
      borderRadius: radius.pill,
      backgroundColor: colors.mapControl,
      boxShadow: floatingShadow,
    },
  });
