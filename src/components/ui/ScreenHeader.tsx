import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { IconButton } from './IconButton';
import { ThemedText } from './ThemedText';

export interface ScreenHeaderProps {
  title: string;
  titleEllipsizeMode?: 'head' | 'tail';
  /** Shows the Back button. */
  onBack?(): void;
  /** A control at the trailing edge. */
  action?: ReactNode;
}

export const SCREEN_HEADER_HEIGHT = 52;

export function ScreenHeader({
  title,
  titleEllipsizeMode,
  onBack,
  action,
}: ScreenHeaderProps) {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {onBack && (
          <IconButton
            icon="chevron-left"
            iconSize={30}
            label="Back"
            onPress={onBack}
          />
        )}
      </View>
      <ThemedText
        role="heading"
        variant="header"
        numberOfLines={1}
        ellipsizeMode={titleEllipsizeMode}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </ThemedText>
      <View style={[styles.side, styles.trailing]}>{action}</View>
    </View>
  );
}

const createStyles = ({ space, touchTarget }: Theme) =>
  StyleSheet.create({
    header: {
      minHeight: SCREEN_HEADER_HEIGHT,
      flexDirection: 'row',
      alignItems: 'center',
      paddingHorizontal: space.xs,
    },
    side: { flex: 1, minWidth: touchTarget, flexDirection: 'row' },
    trailing: { justifyContent: 'flex-end' },
    title: { flexShrink: 1, textAlign: 'center' },
  });
