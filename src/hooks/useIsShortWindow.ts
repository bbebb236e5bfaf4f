import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 640;

/** True on small phones, where secondary content must yield height to the main content. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
