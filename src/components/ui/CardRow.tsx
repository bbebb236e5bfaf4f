import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinSpokenParts } from '../../domain/text/joinText';
import { useIsLargeText } from '../../hooks/useFontScale';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { createCardStyles } from './cardStyles';
import { IconCircle } from './IconCircle';
import { PressableSurface } from './PressableSurface';
import { ThemedIcon, type IconName } from './ThemedIcon';
import { ThemedText } from './ThemedText';

interface Props {
  title: string;
  subtitle?: string;
  /** Decorative, so it yields its width to large text. */
  icon?: IconName;
  /** Takes the position of `icon`, such as a route chip. */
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
  icon,
  leading,
  trailing,
  variant = 'outlined',
  spokenLabel,
  onPress,
}: Props) {
  const cardStyles = useThemedStyles(createCardStyles);
  const styles = useThemedStyles(createStyles);
  const isLargeText = useIsLargeText();
  return (
    <PressableSurface
      aria-label={spokenLabel ?? joinSpokenParts(title, subtitle)}
      onPress={onPress}
      style={[cardStyles[variant], styles.row]}
    >
      {icon && !isLargeText && <IconCircle icon={icon} />}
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
