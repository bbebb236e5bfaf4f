import { StyleSheet, View } from 'react-native';
import {
  abbreviateRouteCode,
  type RouteLabel,
} from '../../domain/timetable/routeCodes';
import { getRouteColor } from '../../theme/routeColors';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { ThemedIcon } from './ThemedIcon';
import { ThemedText } from './ThemedText';

interface Props {
  route: RouteLabel;
  size?: 'small' | 'medium' | 'large';
}

const TEXT_VARIANTS = {
  small: 'badgeStrong',
  medium: 'labelStrong',
  large: 'rowTitleStrong',
} as const;

export function RouteCodeChip({ route, size = 'small' }: Props) {
  const styles = useThemedStyles(createStyles);
  const label = abbreviateRouteCode(route.code);
  const backgroundColor = getRouteColor(route.id).fill;
  return (
    <View style={[styles.chip, styles[size], { backgroundColor }]}>
      {label === '' ? (
        <ThemedIcon
          name="bus"
          color="onRoute"
          size={size === 'small' ? 14 : 20}
        />
      ) : (
        <ThemedText
          variant={TEXT_VARIANTS[size]}
          color="onRoute"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {label}
        </ThemedText>
      )}
    </View>
  );
}

const createStyles = ({ radius, space }: Theme) =>
  StyleSheet.create({
    chip: {
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: 6,
      paddingVertical: space.xxs,
    },
    small: { minWidth: 28, minHeight: 20, borderRadius: radius.chip },
    medium: { minWidth: 42, minHeight: 30, borderRadius: radius.chip + 2 },
    large: { minWidth: 46, minHeight: 46, borderRadius: radius.control },
  });
