import { ROUTE_COLORS } from './routeColors';
import { themesByColorScheme } from './theme';

/** Relative luminance of a `#RRGGBB` color, as WCAG 2 defines it. */
function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map(index => {
    const channel = parseInt(color.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(first, second) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const SURFACES = [
  'background',
  'surface',
  'surfaceMuted',
  'sheetBackground',
  'track',
  'highlight',
];
const SURFACE_TEXTS = [
  'textPrimary',
  'textSecondary',
  'textMuted',
  'primary',
  'link',
  'errorText',
];
const TONES = ['success', 'warning', 'info', 'error', 'neutral'];

const TEXT_AND_FILL_PAIRS = [
  ...SURFACE_TEXTS.flatMap(text => SURFACES.map(fill => [text, fill])),
  ...TONES.map(tone => [`${tone}Text`, `${tone}Fill`]),
  ['textPrimary', 'trackSelected'],
  ['textPrimary', 'searchMatch'],
  ['textMuted', 'searchMatch'],
  ['onPrimary', 'primary'],
  ['onSummary', 'summaryBackground'],
  ['onSummaryMuted', 'summaryBackground'],
  ['accent', 'summaryBackground'],
  ['warningText', 'surfaceMuted'],
  ['onMapControl', 'mapControl'],
  ['onAccent', 'accent'],
  ['onDestructive', 'destructive'],
];

describe.each(['light', 'dark'])('the %s theme', colorScheme => {
  const { colors } = themesByColorScheme[colorScheme];

  test('gives every text color a contrast of 4.5 on its fills', () => {
    const weakPairs = TEXT_AND_FILL_PAIRS.filter(
      ([text, fill]) => getContrastRatio(colors[text], colors[fill]) < 4.5,
    );
    expect(weakPairs).toEqual([]);
  });

  test('gives every route chip a contrast of 4.5', () => {
    const weakColors = ROUTE_COLORS.filter(
      ({ fill }) => getContrastRatio(colors.onRoute, fill) < 4.5,
    );
    expect(weakColors).toEqual([]);
  });

  test('gives every route line a contrast of 4.5 on the background', () => {
    const weakColors = ROUTE_COLORS.filter(
      ({ line }) =>
        getContrastRatio(line[colorScheme], colors.background) < 4.5,
    );
    expect(weakColors).toEqual([]);
  });
});
