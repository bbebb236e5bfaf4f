import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useFontScale';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { ThemedText } from '../ui/ThemedText';

interface Props {
  label: string;
  value: string;
}

export function DetailRow({ label, value }: Props) {
  const styles = useThemedStyles(createStyles);
  const isLargeText = useIsLargeText();
  return (
    <View accessible style={!isLargeText && styles.row}>
      <ThemedText color="textSecondary" style={styles.text}>
        {label}
      </ThemedText>
      <ThemedText variant="label" style={styles.text}>
        {value}
      </ThemedText>
    </View>
  );
}

const createStyles = ({ space }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: space.gutter,
    },
    text: { maxWidth: '100%' },
  });
