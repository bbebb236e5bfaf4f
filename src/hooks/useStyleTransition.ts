import {
  useReducedMotion,
  type CSSTransitionProperties,
} from 'react-native-reanimated';

const TRANSITION_DURATION_MS = 200;

/** Returns the style that animates changes of `property` on a Reanimated view. */
export function useStyleTransition(
  property: 'left' | 'width' | 'height',
): CSSTransitionProperties {
  const isMotionReduced = useReducedMotion();
  return {
    transitionProperty: property,
    transitionDuration: isMotionReduced ? 0 : TRANSITION_DURATION_MS,
    transitionTimingFunction: 'ease-out',
  };
}
