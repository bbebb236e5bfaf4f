import { useRef, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/ThemeContext';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { ThemedIcon } from '../ui/ThemedIcon';
import { ThemedText } from '../ui/ThemedText';

interface Props {
  isEnabled: boolean;
  onRemove(): void;
}

const ACTION_WIDTH = 96;

/** Calls `onRemove` when the row is released after a swipe to the left. */
export function SwipeToRemove({
  isEnabled,
  onRemove,
  children,
}: PropsWithChildren<Props>) {
  const swipeableRef = useRef<SwipeableMethods>(null);
  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      enabled={isEnabled}
      rightThreshold={ACTION_WIDTH}
      overshootFriction={4}
      renderRightActions={renderRemoveAction}
      onSwipeableWillOpen={() => {
        onRemove();
        // The row remains when the removal could not be stored.
        swipeableRef.current?.close();
      }}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const renderRemoveAction = () => <RemoveAction />;

function RemoveAction() {
  const styles = useThemedStyles(createStyles);
  return (
    <View aria-hidden style={styles.action}>
      <ThemedIcon name="trash-can-outline" color="onDestructive" />
      <ThemedText
        variant="label"
        color="onDestructive"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        Remove
      </ThemedText>
    </View>
  );
}

const createStyles = ({ colors, radius, space }: Theme) =>
  StyleSheet.create({
    action: {
      width: ACTION_WIDTH,
      alignItems: 'center',
      justifyContent: 'center',
      marginLeft: space.sm,
      borderRadius: radius.card,
      backgroundColor: colors.destructive,
    },
  });
