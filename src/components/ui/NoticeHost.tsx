import { StyleSheet, View } from 'react-native';
import FlashMessage, {
  type MessageComponentProps,
} from 'react-native-flash-message';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FontScaleLimit } from '../../theme/FontScaleLimit';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { SCREEN_HEADER_HEIGHT } from './ScreenHeader';
import { ThemedText } from './ThemedText';

/** Displays the notices of `showNotice` below the header, whose buttons stay usable. */
export function NoticeHost() {
  const isMotionReduced = useReducedMotion();
  return (
    <FontScaleLimit>
      <FlashMessage
        position="top"
        animated={!isMotionReduced}
        MessageComponent={NoticeCard}
      />
    </FontScaleLimit>
  );
}

function NoticeCard({ message, renderAfterContent }: MessageComponentProps) {
  const styles = useThemedStyles(createStyles);
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.card, { marginTop: top + SCREEN_HEADER_HEIGHT }]}>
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
      flexDirection: 'row',
      alignItems: 'center',
      marginHorizontal: space.md,
      paddingRight: space.xs,
      // Separates the notice from a summary card of the same color.
      borderWidth: 2,
      borderColor: colors.background,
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
