import { StyleSheet, TextInput, View } from 'react-native';
import type { Theme } from '../../theme/theme';
import { useTheme, useThemedStyles } from '../../theme/ThemeContext';
import { MAX_FONT_SCALE } from '../../theme/typography';
import { IconButton } from './IconButton';
import { ThemedIcon } from './ThemedIcon';

interface Props {
  value: string;
  onChangeText(text: string): void;
  /** The placeholder and the screen-reader label. */
  label: string;
  autoFocus?: boolean;
}

export function SearchField({ value, onChangeText, label, autoFocus }: Props) {
  const { colors, colorScheme } = useTheme();
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.field}>
      <ThemedIcon name="magnify" size={22} color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textMuted}
        value={value}
        onChangeText={onChangeText}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={colorScheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          color="textMuted"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const createStyles = ({
  colors,
  radius,
  space,
  touchTarget,
  typography,
}: Theme) =>
  StyleSheet.create({
    field: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.sm,
      paddingLeft: space.md,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.control,
      backgroundColor: colors.surfaceMuted,
    },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: touchTarget,
      paddingVertical: space.sm,
      fontFamily: typography.metadataName.fontFamily,
      fontSize: typography.rowTitle.fontSize,
      color: colors.textPrimary,
    },
  });
