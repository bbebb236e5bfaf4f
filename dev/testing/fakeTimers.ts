import type { Instant } from '../../src/domain/time/calendar';

const FRAME_MS = 16;

type Timer = NodeJS.Timeout | number;

export interface FakeTimers {
  /** Runs the pending zero-delay timers without moving the clock, and returns their count. */
  runZeroDelayTimers(): number;
}

/**
 * Installs Jest's fake timers at `now`. Jest postpones a zero-delay timer by
 * 1 ms when another timer sets it, and TanStack Query notifies through such
 * timers, so they are tracked here and can run while the clock stands still.
 */
export function installFakeTimers(now: Instant): FakeTimers {
  // Sockets and streams need these functions to be real.
  jest.useFakeTimers({
    now,
    doNotFake: ['nextTick', 'setImmediate', 'clearImmediate', 'queueMicrotask'],
  });
  const { setTimeout: setFakeTimeout, clearTimeout: clearFakeTimeout } =
    globalThis;
  const zeroDelayCallbacks = new Map<Timer, () => void>();

  function clearTrackedTimeout(timer: Timer) {
    zeroDelayCallbacks.delete(timer);
    clearFakeTimeout(timer);
  }

  function setTrackedTimeout(
    callback: (...parameters: unknown[]) => void,
    delayMs = 0,
    ...parameters: unknown[]
  ) {
    const runCallback = () => {
      clearTrackedTimeout(timer);
      callback(...parameters);
    };
    const timer = setFakeTimeout(runCallback, delayMs);
    if (delayMs < 1) {
      zeroDelayCallbacks.set(timer, runCallback);
    }
    return timer;
  }

  Object.assign(globalThis, {
    // The copied properties let `jest.useRealTimers` restore the originals.
    setTimeout: Object.assign(setTrackedTimeout, setFakeTimeout),
    clearTimeout: Object.assign(clearTrackedTimeout, clearFakeTimeout),
    // React Native's preset gives frames no delay, so an animation would never end.
    requestAnimationFrame: (callback: (time: number) => void) =>
      setTimeout(() => callback(performance.now()), FRAME_MS),
  });

  return {
    runZeroDelayTimers() {
      const timers = [...zeroDelayCallbacks.keys()];
      timers.forEach(timer => zeroDelayCallbacks.get(timer)?.());
      return timers.length;
    },
  };
}
