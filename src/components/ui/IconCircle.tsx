import { StyleSheet, View } from 'react-native';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { ThemedIcon, type IconName } from './ThemedIcon';

interface Props {
  icon: IconName;
}

export function IconCircle({ icon }: Props) {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.circle}>
      <ThemedIcon name={icon} size={20} color="primary" />
    </View>
  );
}

const createStyles = ({ colors, radius }: Theme) =>
  StyleSheet.create({
    circle: {
      width: 42,
      height: 42,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.pill,
      backgroundColor: colors.background,
    },
  });
