import { useIsFocused } from '@react-navigation/native';
import { usePlatformAdapters } from '../contexts/PlatformAdaptersContext';
import { useObservedValue } from './useObservedValue';

export function useIsOnline(): boolean {
  return useObservedValue(usePlatformAdapters().isOnline);
}

export function useIsForeground(): boolean {
  return useObservedValue(usePlatformAdapters().isForeground);
}

/** True while the calling screen is focused and the app is in the foreground. */
export function useIsScreenActive(): boolean {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  return isFocused && isForeground;
}
