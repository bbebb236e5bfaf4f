import { useRef, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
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

const renderRemoveAction = (progress: SharedValue<number>) => (
  <RemoveAction progress={progress} />
);

function RemoveAction({ progress }: { progress: SharedValue<number> }) {
  const styles = useThemedStyles(createStyles);
  // Behind a closed row, the action would tint the card's antialiased corners.
  const visibilityStyle = useAnimatedStyle(() => ({
    opacity: progress.value > 0 ? 1 : 0,
  }));
  return (
    <Animated.View aria-hidden style={[styles.action, visibilityStyle]}>
      <ThemedIcon name="trash-can-outline" color="onDestructive" />
      <ThemedText
        variant="label"
        color="onDestructive"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        Remove
      </ThemedText>
    </Animated.View>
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
