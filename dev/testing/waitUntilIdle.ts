import { setImmediate as waitForNextTurn } from 'node:timers/promises';
import { act } from '@testing-library/react-native';
import type { FakeTimers } from './fakeTimers';
import type { NetworkMonitor } from './networkMonitor';

/** A render can start a request from an effect, which shows one pass later. */
const REQUIRED_IDLE_PASS_COUNT = 2;
const MAX_PASS_COUNT = 20_000;

/** Completes network I/O, zero-delay timers and renders while the fake clock stands still. */
export async function waitUntilIdle(
  timers: FakeTimers,
  network: NetworkMonitor,
): Promise<void> {
  let idlePassCount = 0;
  for (let passCount = 0; passCount < MAX_PASS_COUNT; passCount++) {
    let isIdle = true;
    await act(async () => {
      do {
        isIdle &&= !network.hasRequestInTransit();
        await waitForNextTurn();
      } while (network.hasRequestInTransit());
      if (timers.runZeroDelayTimers() > 0) {
        isIdle = false;
      }
    });
    idlePassCount = isIdle ? idlePassCount + 1 : 0;
    if (idlePassCount === REQUIRED_IDLE_PASS_COUNT) {
      return;
    }
  }
  throw new Error(
    `The app is still busy after ${MAX_PASS_COUNT} passes: a request or a zero-delay timer repeats without end`,
  );
}
