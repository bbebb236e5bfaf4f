import { darkColors, lightColors, type Colors } from './colors';
import { typography } from './typography';

export type ColorScheme = 'light' | 'dark';

const geometry = {
  space: { xxs: 2, xs: 4, sm: 8, md: 12, gutter: 16, lg: 24, xl: 32 },
  radius: { chip: 6, control: 12, card: 14, summary: 18, sheet: 30, pill: 999 },
  touchTarget: 48,
  /** For floating elements only. */
  floatingShadow: '0px 4px 14px rgba(10, 15, 31, 0.2)',
  raisedShadow: '0px 1px 2px rgba(10, 15, 31, 0.1)',
  typography,
};

export type Theme = typeof geometry & {
  colorScheme: ColorScheme;
  colors: Colors;
};

export const themesByColorScheme: Record<ColorScheme, Theme> = {
  light: { ...geometry, colorScheme: 'light', colors: lightColors },
  dark: { ...geometry, colorScheme: 'dark', colors: darkColors },
};
