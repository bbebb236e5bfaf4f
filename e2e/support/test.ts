import { test as baseTest, expect } from '@playwright/test';
import type { PhoneState } from '../../dev/fakes/phoneState';
import {
  PHONE_MODELS,
  type SafeAreaInsets,
} from '../../dev/preview/previewSettings';
import {
  startBackend,
  type BackendOptions,
} from '../../dev/preview/server/startBackend';
import { PreviewPage } from './PreviewPage';

/** Set these with `test.use`. */
export interface PreviewOptions {
  feed: BackendOptions['feed'];
  /** The ISO 8601 instant at which the clock starts. It then runs in real time. */
  now: string;
  /** Adds the feed server's deterministic delays, cancellations and untracked trips. */
  isSimulated: boolean;
  insets: SafeAreaInsets;
  phone: Partial<PhoneState>;
}

export const test = baseTest.extend<PreviewOptions & { preview: PreviewPage }>({
  feed: [undefined, { option: true }],
  now: ['2027-01-15T09:41:00Z', { option: true }],
  isSimulated: [false, { option: true }],
  insets: [PHONE_MODELS.regular.insets, { option: true }],
  phone: [{}, { option: true }],

  preview: async ({ page, feed, now, isSimulated, insets, phone }, provide) => {
    const startTime = Date.parse(now);
    expect(startTime, `now "${now}" is an ISO 8601 instant`).not.toBeNaN();
    const pageErrors: string[] = [];
    page.on('pageerror', error =>
      pageErrors.push(error.stack || error.message),
    );
    await page.clock.install();
    const backend = await startBackend({ feed, startTime, isSimulated });

    await provide(new PreviewPage(page, backend, insets, phone));

    await backend.close();
    expect(pageErrors, 'uncaught errors in the page').toEqual([]);
  },
});

export { expect };
