import { StyleSheet } from 'react-native';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import type { LabeledAction } from './InlineAction';
import { PressableSurface } from './PressableSurface';
import { ThemedText } from './ThemedText';

export function HeaderTextButton({ label, onPress }: LabeledAction) {
  const styles = useThemedStyles(createStyles);
  return (
    <PressableSurface onPress={onPress} style={styles.button}>
      <ThemedText variant="rowTitle" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {label}
      </ThemedText>
    </PressableSurface>
  );
}

const createStyles = ({ radius, space, touchTarget }: Theme) =>
  StyleSheet.create({
    button: {
      minHeight: touchTarget,
      justifyContent: 'center',
      paddingHorizontal: space.md,
      borderRadius: radius.control,
    },
  });
