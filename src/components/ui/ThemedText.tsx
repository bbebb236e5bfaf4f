import { Text, type TextProps } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeContext';
import { MAX_FONT_SCALE, type TextVariant } from '../../theme/typography';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function ThemedText({
  variant = 'body',
  color = 'textPrimary',
  style,
  ...textProps
}: Props) {
  const { colors, typography } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
