import type { TextStyle } from 'react-native';

/**
 * Each name is a font's file name and its PostScript name. Never set
 * `fontWeight`: Android then falls back to the system font.
 */
export const fontFamilies = {
  regular: 'Archivo-Regular',
  medium: 'Archivo-Medium',
  semiBold: 'Archivo-SemiBold',
  bold: 'Archivo-Bold',
  body: 'Lato-Regular',
  bodyBold: 'Lato-Bold',
};

function defineStyle(fontFamily: string, fontSize: number, lineHeight: number) {
  return { fontFamily, fontSize, lineHeight };
}

const tabularFigures: Pick<TextStyle, 'fontVariant'> = {
  fontVariant: ['tabular-nums'],
};

/** Stop names always take an Archivo style, since Lato lacks ŵ, č, ő and ș. */
export const typography = {
  summaryTime: { ...defineStyle(fontFamilies.bold, 36, 42), ...tabularFigures },
  title: defineStyle(fontFamilies.semiBold, 24, 30),
  departureTime: {
    ...defineStyle(fontFamilies.semiBold, 22, 26),
    ...tabularFigures,
  },
  subtitle: defineStyle(fontFamilies.semiBold, 20, 26),
  header: defineStyle(fontFamilies.semiBold, 18, 24),
  rowTitle: defineStyle(fontFamilies.medium, 16, 22),
  rowTitleStrong: defineStyle(fontFamilies.semiBold, 16, 22),
  time: { ...defineStyle(fontFamilies.semiBold, 15, 20), ...tabularFigures },
  label: defineStyle(fontFamilies.medium, 14, 20),
  labelStrong: defineStyle(fontFamilies.semiBold, 14, 20),
  body: defineStyle(fontFamilies.body, 15, 22),
  bodyStrong: defineStyle(fontFamilies.bodyBold, 15, 22),
  metadata: defineStyle(fontFamilies.body, 13, 18),
  /** Metadata that contains a stop name. */
  metadataName: defineStyle(fontFamilies.regular, 13, 18),
  badge: defineStyle(fontFamilies.medium, 12, 16),
  badgeStrong: defineStyle(fontFamilies.bold, 12, 16),
  sectionLabel: {
    ...defineStyle(fontFamilies.semiBold, 12, 16),
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** iOS offers factors above 3, at which one time no longer fits a phone's width. */
export const MAX_FONT_SCALE = 2;

/** The limit for text in bars whose height cannot grow with it. */
export const MAX_BAR_FONT_SCALE = 1.3;
