import { StyleSheet, View } from 'react-native';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { ThemedText } from '../ui/ThemedText';

interface Props {
  count: number;
}

export function UnreadBadge({ count }: Props) {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.badge}>
      <ThemedText
        variant="badge"
        color="onPrimary"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >{`${count} new`}</ThemedText>
    </View>
  );
}

const createStyles = ({ colors, radius, space }: Theme) =>
  StyleSheet.create({
    badge: {
      paddingHorizontal: 10,
      paddingVertical: space.xs,
      borderRadius: radius.pill,
      backgroundColor: colors.primary,
    },
  });
