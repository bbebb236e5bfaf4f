import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinSpokenParts } from '../../domain/text/joinText';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { createCardStyles } from './cardStyles';
import { PressableSurface } from './PressableSurface';
import { ThemedIcon } from './ThemedIcon';
import { ThemedText } from './ThemedText';

interface Props {
  title: string;
  subtitle?: string;
  /** An `IconCircle`, an icon or a route chip. */
  leading?: ReactNode;
  /** Stands before the chevron. */
  trailing?: ReactNode;
  variant?: 'outlined' | 'filled';
  /** Replaces the title and the subtitle for screen readers. */
  spokenLabel?: string;
  onPress(): void;
}

/** A card that opens something: a route, a choice in a sheet, a page of More. */
export function CardRow({
  title,
  subtitle,
  leading,
  trailing,
  variant = 'outlined',
  spokenLabel,
  onPress,
}: Props) {
  const cardStyles = useThemedStyles(createCardStyles);
  const styles = useThemedStyles(createStyles);
  return (
    <PressableSurface
      aria-label={spokenLabel ?? joinSpokenParts(title, subtitle)}
      onPress={onPress}
      style={[cardStyles[variant], styles.row]}
    >
      {leading}
      <View style={styles.text}>
        <ThemedText variant="rowTitle">{title}</ThemedText>
        {subtitle ? (
          <ThemedText variant="metadataName" color="textMuted">
            {subtitle}
          </ThemedText>
        ) : null}
      </View>
      {trailing}
      <ThemedIcon name="chevron-right" size={22} color="textMuted" />
    </PressableSurface>
  );
}

const createStyles = ({ space }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.md,
      paddingVertical: space.md,
    },
    text: { flex: 1, gap: space.xxs },
  });
