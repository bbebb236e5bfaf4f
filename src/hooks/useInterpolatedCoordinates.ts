import { useEffect, useRef, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { Coordinates } from '../domain/geo/coordinates';
import { interpolateCoordinates } from '../domain/service/interpolate';

const MOVE_DURATION_MS = 900;

/**
 * Returns coordinates that move to each new target over a short time. This runs in
 * JavaScript, because Google's iOS map does not animate a marker itself.
 */
export function useInterpolatedCoordinates({ lat, lon }: Coordinates) {
  const isMotionReduced = useReducedMotion();
  const [coordinates, setCoordinates] = useState({ lat, lon });
  const displayed = useRef(coordinates);

  useEffect(() => {
    const from = displayed.current;
    if (isMotionReduced || (from.lat === lat && from.lon === lon)) {
      return;
    }
    const fraction = new Animated.Value(0);
    fraction.addListener(({ value }) => {
      displayed.current = interpolateCoordinates(from, { lat, lon }, value);
      setCoordinates(displayed.current);
    });
    const animation = Animated.timing(fraction, {
      toValue: 1,
      duration: MOVE_DURATION_MS,
      easing: Easing.inOut(Easing.quad),
      useNativeDriver: false,
    });
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, lat, lon]);

  return isMotionReduced ? { lat, lon } : coordinates;
}
