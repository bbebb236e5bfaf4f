import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useFontScale } from '../../hooks/useFontScale';
import type { Tone } from '../../theme/colors';
import type { Theme } from '../../theme/theme';
import { useTheme, useThemedStyles } from '../../theme/ThemeContext';
import { ThemedText } from './ThemedText';

interface Props {
  label: string;
  tone: Tone;
}

const DOT_RADIUS = 3;

export function DotBadge({ label, tone }: Props) {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const dotRadius = DOT_RADIUS * useFontScale();
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Fill`] }]}>
      <Svg width={2 * dotRadius} height={2 * dotRadius}>
        <Circle
          cx={dotRadius}
          cy={dotRadius}
          r={dotRadius}
          fill={colors[`${tone}Text`]}
        />
      </Svg>
      <ThemedText variant="badge" color={`${tone}Text`} style={styles.label}>
        {label}
      </ThemedText>
    </View>
  );
}

const createStyles = ({ radius, space }: Theme) =>
  StyleSheet.create({
    badge: {
      alignSelf: 'flex-start',
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      paddingHorizontal: 10,
      paddingVertical: space.xs,
      borderRadius: radius.pill,
    },
    label: { flexShrink: 1 },
  });
