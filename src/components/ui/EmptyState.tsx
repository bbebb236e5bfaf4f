import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useFontScale';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { ActionButton } from './ActionButton';
import type { LabeledAction } from './InlineAction';
import { ThemedIcon, type IconName } from './ThemedIcon';
import { ThemedText } from './ThemedText';

export interface EmptyStateProps {
  /** Omitted with large text, where it would push the action off the screen. */
  icon: IconName;
  title: string;
  description?: string;
  action?: LabeledAction & { isBusy?: boolean; variant?: 'filled' | 'link' };
}

/** An empty or error state inside other content. See also `FullScreenState`. */
export function EmptyState({
  icon,
  title,
  description,
  action,
}: EmptyStateProps) {
  const styles = useThemedStyles(createStyles);
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.container}>
      {!isLargeText && (
        <View style={styles.iconCircle}>
          <ThemedIcon name={icon} size={32} color="primary" />
        </View>
      )}
      <ThemedText role="heading" variant="header" style={styles.text}>
        {title}
      </ThemedText>
      {description !== undefined && (
        <ThemedText
          color="textMuted"
          style={[styles.text, !isLargeText && styles.description]}
        >
          {description}
        </ThemedText>
      )}
      {action && (
        <ActionButton
          {...action}
          style={action.variant === 'link' ? styles.link : styles.button}
        />
      )}
    </View>
  );
}

const createStyles = ({ colors, radius, space }: Theme) =>
  StyleSheet.create({
    container: {
      alignItems: 'center',
      gap: space.xs,
      padding: space.gutter,
      paddingTop: space.lg,
    },
    iconCircle: {
      width: 72,
      height: 72,
      alignItems: 'center',
      justifyContent: 'center',
      marginBottom: space.md,
      borderRadius: radius.pill,
      backgroundColor: colors.track,
    },
    text: { maxWidth: '100%', textAlign: 'center' },
    description: { width: 280 },
    // A link's touch target already pads its text.
    link: { marginBottom: -space.gutter },
    button: { marginTop: space.gutter },
  });
