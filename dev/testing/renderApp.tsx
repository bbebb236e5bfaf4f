import { format } from 'node:util';
import { cleanupAsync, configure } from '@testing-library/react-native';
import type { PhoneState } from '../fakes/phoneState';
import {
  startFeedServer,
  type FeedServer,
} from '../feed-server/startFeedServer';
import type { Feed } from '../fixtures/feedTypes';
import { createAppDriver } from './appDriver';
import { installFakeTimers } from './fakeTimers';
import { installNetworkMonitor } from './networkMonitor';
import { createTestPhone, type TestPhone } from './testPhone';
import { waitUntilIdle } from './waitUntilIdle';

const DEFAULT_NOW = '2027-01-15T09:50:00Z';

export interface RenderAppOptions {
  feed: Feed;
  /** The ISO 8601 instant at which the app's and the server's clock start. */
  now?: string;
  /** A link path such as `stops/A`, delivered as the launch URL. */
  path?: string;
  phone?: Partial<PhoneState>;
  /** Runs before the launch, to set switches or fill the stores. */
  prepare?(context: { server: FeedServer; phone: TestPhone }): unknown;
}

export type RenderedApp = Awaited<ReturnType<typeof renderApp>>;

// `waitFor` and `findBy*` advance fake timers. With no timeout they check once.
configure({ asyncUtilTimeout: 0 });

let tearDownApp: (() => Promise<void>) | undefined;

afterEach(async () => {
  const tearDown = tearDownApp;
  tearDownApp = undefined;
  await tearDown?.();
});

/**
 * Launches the whole app against a real feed server, under fake timers, and
 * resolves once it is idle. A call to `console.error` fails the test.
 */
export async function renderApp(options: RenderAppOptions) {
  const { feed, now = DEFAULT_NOW } = options;
  if (tearDownApp) {
    throw new Error('renderApp was called twice in one test; use restartApp');
  }
  if (Number.isNaN(Date.parse(now))) {
    throw new Error(`now must be an ISO 8601 instant, received "${now}"`);
  }
  const timers = installFakeTimers(Date.parse(now));
  const server = await startFeedServer({ feed, getNow: () => Date.now() });
  const phone = createTestPhone(server, feed, options.phone);
  const network = installNetworkMonitor(server, phone.adapters.isOnline);
  const consoleError = jest.spyOn(console, 'error').mockImplementation();

  tearDownApp = async () => {
    await cleanupAsync();
    await waitUntilIdle(timers, network);
    await server.close();
    network.uninstall();
    jest.useRealTimers();
    const errors = consoleError.mock.calls.map(call => format(...call));
    consoleError.mockRestore();
    if (errors.length > 0) {
      throw new Error(`Unexpected console.error:\n${errors.join('\n\n')}`);
    }
  };

  const { launchApp, ...driver } = createAppDriver(phone, timers, network);
  await options.prepare?.({ server, phone });
  await launchApp(options.path);
  return { ...driver, server, phone, requests: network.requests };
}
