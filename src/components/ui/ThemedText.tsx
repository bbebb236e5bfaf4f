import { Text, type TextProps } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { useMaxFontScale } from '../../theme/FontScaleLimit';
import { useTheme } from '../../theme/ThemeContext';
import type { TextVariant } from '../../theme/typography';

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
  const maxFontScale = useMaxFontScale();
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      style={[typography[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
