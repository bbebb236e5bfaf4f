import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';

/** Short scrolling content with the gutter, the card gap and the bottom inset. */
export function ScreenScrollView({
  contentContainerStyle,
  ...scrollProps
}: ScrollViewProps) {
  const styles = useThemedStyles(createStyles);
  const paddingBottom = useBottomPadding();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        { paddingBottom },
        contentContainerStyle,
      ]}
      {...scrollProps}
    />
  );
}

const createStyles = ({ space }: Theme) =>
  StyleSheet.create({
    content: {
      flexGrow: 1,
      gap: space.md,
      paddingTop: space.xs,
      paddingHorizontal: space.gutter,
    },
  });
