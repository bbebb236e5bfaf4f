import { replaceEqualDeep } from '@tanstack/react-query';
import { useEffect, useReducer } from 'react';
import { usePlatformAdapters } from '../contexts/PlatformAdaptersContext';
import type { Instant } from '../domain/time/calendar';
import { SECOND_MS } from '../domain/time/durations';
import { useIsScreenActive } from './useDeviceState';
import { useStableValue } from './useStableValue';

/**
 * Returns `select(now)`, evaluated on each render and every second while the
 * screen is active. The caller re-renders only when the result changes, and
 * unchanged parts of the result keep their identity, so memoized rows skip it.
 */
export function useClockSelector<Result>(
  select: (now: Instant) => Result,
): Result {
  const { clock } = usePlatformAdapters();
  const isScreenActive = useIsScreenActive();
  const [, requestRender] = useReducer((count: number) => count + 1, 0);
  const result = useStableValue(select(clock.getNow()));

  useEffect(() => {
    if (!isScreenActive) {
      return;
    }
    const timer = setInterval(() => {
      if (replaceEqualDeep(result, select(clock.getNow())) !== result) {
        requestRender();
      }
    }, SECOND_MS);
    return () => clearInterval(timer);
  }, [clock, isScreenActive, result, select]);

  return result;
}
