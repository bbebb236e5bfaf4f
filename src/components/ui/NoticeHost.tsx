import { StyleSheet, View } from 'react-native';
import FlashMessage, {
  type MessageComponentProps,
} from 'react-native-flash-message';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { ThemedText } from './ThemedText';

/** Displays the notices of `showNotice` at the top of the screen. */
export function NoticeHost() {
  const isMotionReduced = useReducedMotion();
  return (
    <FlashMessage
      position="top"
      animated={!isMotionReduced}
      MessageComponent={NoticeCard}
    />
  );
}

function NoticeCard({ message, renderAfterContent }: MessageComponentProps) {
  const styles = useThemedStyles(createStyles);
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.card, { marginTop: top }]}>
      <View style={styles.text}>
        <ThemedText variant="rowTitle" color="onPrimary">
          {message.message}
        </ThemedText>
        {message.description ? (
          <ThemedText variant="metadata" color="onPrimary">
            {message.description}
          </ThemedText>
        ) : null}
      </View>
      {renderAfterContent?.({ message: message.message })}
    </View>
  );
}

const createStyles = ({ colors, floatingShadow, radius, space }: Theme) =>
  StyleSheet.create({
    card: {
      top: space.xs,
      flexDirection: 'row',
      alignItems: 'center',
      marginHorizontal: space.md,
      paddingRight: space.xs,
      borderRadius: radius.card,
      backgroundColor: colors.primary,
      boxShadow: floatingShadow,
    },
    text: {
      flex: 1,
      gap: space.xxs,
      paddingLeft: space.gutter,
      paddingVertical: space.md,
    },
  });
