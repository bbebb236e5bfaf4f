import type { PropsWithChildren } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useReducedMotion,
  type CSSAnimationProperties,
} from 'react-native-reanimated';

interface Props {
  /** Spoken by screen readers, such as "Loading stops". */
  label: string;
  style?: StyleProp<ViewStyle>;
}

const pulseAnimation: CSSAnimationProperties = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.5 } },
  animationDuration: 900,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

/** Pulses its `SkeletonBlock`s together and presents them as one loading indicator. */
export function SkeletonGroup({
  label,
  style,
  children,
}: PropsWithChildren<Props>) {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label}
      style={[styles.group, style, !isMotionReduced && pulseAnimation]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  group: { flexShrink: 1, overflow: 'hidden' },
});
