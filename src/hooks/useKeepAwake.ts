import { useEffect } from 'react';
import { usePlatformAdapters } from '../contexts/PlatformAdaptersContext';
import { useIsScreenActive } from './useDeviceState';

/** Keeps the display on while `isEnabled` and the calling screen is active. */
export function useKeepAwake(isEnabled: boolean): void {
  const { setKeepAwake } = usePlatformAdapters();
  const shouldKeepAwake = useIsScreenActive() && isEnabled;
  useEffect(() => {
    if (shouldKeepAwake) {
      setKeepAwake(true);
      return () => setKeepAwake(false);
    }
  }, [setKeepAwake, shouldKeepAwake]);
}
