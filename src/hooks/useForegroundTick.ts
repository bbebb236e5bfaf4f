import { useEffect, useReducer } from 'react';
import { useIsForeground } from './useDeviceState';

/** Re-renders the caller every `intervalMs` while `isEnabled` and in the foreground, outside any screen. */
export function useForegroundTick(
  intervalMs: number,
  isEnabled: boolean,
): void {
  const isTicking = useIsForeground() && isEnabled;
  const [, requestRender] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    if (isTicking) {
      const timer = setInterval(requestRender, intervalMs);
      return () => clearInterval(timer);
    }
  }, [intervalMs, isTicking]);
}
