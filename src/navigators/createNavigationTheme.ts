import type { Theme as NavigationTheme } from '@react-navigation/native';
import type { Theme } from '../theme/theme';
import { fontFamilies } from '../theme/typography';

export function createNavigationTheme({
  colors,
  colorScheme,
}: Theme): NavigationTheme {
  return {
    dark: colorScheme === 'dark',
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.background,
      text: colors.textPrimary,
      border: colors.border,
      notification: colors.accent,
    },
    fonts: {
      regular: { fontFamily: fontFamilies.regular, fontWeight: 'normal' },
      medium: { fontFamily: fontFamilies.medium, fontWeight: 'normal' },
      bold: { fontFamily: fontFamilies.semiBold, fontWeight: 'normal' },
      heavy: { fontFamily: fontFamilies.bold, fontWeight: 'normal' },
    },
  };
}
