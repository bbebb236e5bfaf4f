import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsLargeText } from '../../hooks/useFontScale';
import type { Tone } from '../../theme/colors';
import type { Theme } from '../../theme/theme';
import { useTheme, useThemedStyles } from '../../theme/ThemeContext';
import { InlineAction, type LabeledAction } from './InlineAction';
import { ThemedIcon, type IconName } from './ThemedIcon';
import { ThemedText } from './ThemedText';

interface Props {
  tone: Tone;
  icon: IconName;
  message: string;
  action?: LabeledAction;
  style?: StyleProp<ViewStyle>;
}

/** An inline message that screen readers announce. */
export function MessageBanner({ tone, icon, message, action, style }: Props) {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const isLargeText = useIsLargeText();
  const color = `${tone}Text` as const;
  useAnnouncement(message);
  return (
    <View
      style={[
        styles.banner,
        isLargeText && styles.stacked,
        { backgroundColor: colors[`${tone}Fill`] },
        style,
      ]}
    >
      <View style={styles.content}>
        {!isLargeText && <ThemedIcon name={icon} size={20} color={color} />}
        <ThemedText color={color} style={styles.message}>
          {message}
        </ThemedText>
      </View>
      {action && <InlineAction {...action} color={color} />}
    </View>
  );
}

const createStyles = ({ radius, space, touchTarget }: Theme) =>
  StyleSheet.create({
    banner: {
      minHeight: touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: radius.control,
    },
    stacked: { flexDirection: 'column', alignItems: 'flex-end' },
    content: {
      flexGrow: 1,
      flexShrink: 1,
      alignSelf: 'stretch',
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      paddingHorizontal: space.md,
      paddingVertical: space.sm,
    },
    message: { flexShrink: 1, fontSize: 14, lineHeight: 20 },
  });
