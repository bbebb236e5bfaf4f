import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { LINK_PREFIX } from '../../src/domain/links/createTripUrl';
import { SECOND_MS } from '../../src/domain/time/durations';
import type { PhoneState } from '../fakes/phoneState';
import type { FakeTimers } from './fakeTimers';
import type { NetworkMonitor } from './networkMonitor';
import type { TestPhone } from './testPhone';
import { waitUntilIdle } from './waitUntilIdle';

type TestElement = Parameters<typeof fireEvent.press>[0];

/** Each action resolves once the app is idle. Only `advanceTime` and `skipTime` move the clock. */
export function createAppDriver(
  phone: TestPhone,
  timers: FakeTimers,
  network: NetworkMonitor,
) {
  async function performAction(action: () => unknown) {
    await act(async () => {
      await action();
    });
    await waitUntilIdle(timers, network);
  }

  async function launchApp(path?: string) {
    phone.deepLinks.setInitialUrl(path ? LINK_PREFIX + path : null);
    render(<App adapters={phone.adapters} />);
    await waitUntilIdle(timers, network);
  }

  return {
    launchApp,
    perform: performAction,
    // An async handler can wait for a fake timer, so its promise is not awaited.
    press: (element: TestElement) =>
      performAction(() => {
        fireEvent.press(element);
      }),
    changeText: (element: TestElement, text: string) =>
      performAction(() => fireEvent.changeText(element, text)),
    updatePhone: (changes: Partial<PhoneState>) =>
      performAction(() => phone.state.update(changes)),
    openLink: (path: string) =>
      performAction(() => phone.deepLinks.openUrl(LINK_PREFIX + path)),

    /** Runs timers in steps, and answers the requests of each step before the next. */
    async advanceTime(durationMs: number, stepMs = SECOND_MS) {
      for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += stepMs) {
        const nextStepMs = Math.min(stepMs, durationMs - elapsedMs);
        await performAction(() => jest.advanceTimersByTime(nextStepMs));
      }
    },

    /** Moves the clock and runs no timer, as while the process is suspended. */
    skipTime: (durationMs: number) =>
      performAction(() => jest.setSystemTime(Date.now() + durationMs)),

    /** Ends the process and launches again with the same storage and phone state. */
    async restartApp({ path }: { path?: string } = {}) {
      await screen.unmountAsync();
      await waitUntilIdle(timers, network);
      // Clearing the timers also resets the fake clock.
      const now = Date.now();
      jest.clearAllTimers();
      jest.setSystemTime(now);
      await launchApp(path);
    },
  };
}
