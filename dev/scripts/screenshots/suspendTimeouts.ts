import type { Page } from '@playwright/test';

/** The shortest timeout that ends a state: the duration of a notice. */
const MIN_SUSPENDED_DELAY_MS = 4000;

/**
 * Keeps request timeouts and notices from expiring, so that a slow machine
 * still finds the state on screen. Call it before `preview.open`.
 */
export async function suspendTimeouts(page: Page): Promise<void> {
  await page.addInitScript(minDelayMs => {
    const scheduleTimeout = window.setTimeout;
    Object.assign(window, {
      setTimeout: (callback: TimerHandler, delayMs = 0, ...args: unknown[]) =>
        delayMs < minDelayMs ? scheduleTimeout(callback, delayMs, ...args) : 0,
    });
  }, MIN_SUSPENDED_DELAY_MS);
}
