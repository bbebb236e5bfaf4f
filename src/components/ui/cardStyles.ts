import { StyleSheet } from 'react-native';
import type { Theme } from '../../theme/theme';

/** The three card surfaces, for `useThemedStyles`. */
export const createCardStyles = ({ colors, radius, space }: Theme) => {
  const card = { padding: 14, borderRadius: radius.card };
  return StyleSheet.create({
    outlined: {
      ...card,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    filled: { ...card, backgroundColor: colors.surfaceMuted },
    summary: {
      padding: space.gutter,
      borderRadius: radius.summary,
      backgroundColor: colors.summaryBackground,
    },
  });
};
