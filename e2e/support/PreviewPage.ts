import {
  expect,
  type Locator,
  type Page,
  type Request,
} from '@playwright/test';
import type { PhoneCalls, PhoneState } from '../../dev/fakes/phoneState';
import type { FeedServer } from '../../dev/feed-server/startFeedServer';
import type { SafeAreaInsets } from '../../dev/preview/previewSettings';
import type { Backend } from '../../dev/preview/server/startBackend';
import { LINK_PREFIX } from '../../src/domain/links/createTripUrl';

/** A response can start another request, so the network must stay quiet for this many frames. */
const QUIET_FRAME_COUNT = 12;

/** Drives one page of the preview and the feed server that belongs to it. */
export class PreviewPage {
  readonly server: FeedServer;
  private readonly pendingRequests = new Set<Request>();
  private networkEventCount = 0;

  constructor(
    readonly page: Page,
    private readonly backend: Backend,
    insets: SafeAreaInsets,
    phone: Partial<PhoneState>,
  ) {
    this.server = backend.feedServer;
    backend.settings.insets = insets;
    Object.assign(backend.settings.phone, phone);
    page.on('request', request => this.trackRequest(request, true));
    page.on('requestfinished', request => this.trackRequest(request, false));
    page.on('requestfailed', request => this.trackRequest(request, false));
  }

  /** Launches the app at a link path such as `stops/EDB`. Stored data stays. */
  async open(path = ''): Promise<void> {
    await this.page.evaluate(() => window.previewControls?.flushStores());
    await this.page.addInitScript(settings => {
      window.previewSettings = settings;
    }, this.backend.settings);
    this.pendingRequests.clear();
    await this.page.goto(new URL(path, process.env.PREVIEW_URL).href);
    await this.page.locator('#root > *').first().waitFor({ state: 'attached' });
    await this.waitForNetworkIdle();
  }

  /** Launches the app again at its current path. */
  restartApp(): Promise<void> {
    return this.open(this.page.url());
  }

  /** Applies to the running app, if any, and to later launches. */
  async updatePhone(changes: Partial<PhoneState>): Promise<void> {
    Object.assign(this.backend.settings.phone, changes);
    await this.page.evaluate(
      state => window.previewControls?.phone.state.update(state),
      changes,
    );
  }

  async setInsets(insets: SafeAreaInsets): Promise<void> {
    this.backend.settings.insets = insets;
    await this.page.evaluate(
      changes => window.previewControls?.insets.update(changes),
      insets,
    );
  }

  /** Delivers a deep link to the running app. */
  async openLink(path: string): Promise<void> {
    await this.page.evaluate(
      url => window.previewControls?.phone.deepLinks.openUrl(url),
      LINK_PREFIX + path,
    );
  }

  /** Moves both clocks forward at once. Each timer that became due fires once. */
  async advanceTime(durationMs: number): Promise<void> {
    await this.waitForNetworkIdle();
    this.backend.skipTime(durationMs);
    await this.page.clock.fastForward(durationMs);
    await this.waitForNetworkIdle();
  }

  getPhoneCalls(): Promise<PhoneCalls | undefined> {
    return this.page.evaluate(() => window.previewControls?.phone.calls);
  }

  /** Its `data-coordinates` attribute holds "lat,lon". */
  getMarker(label: string): Locator {
    return this.page.locator(
      `.map-marker[data-label=${JSON.stringify(label)}]:visible`,
    );
  }

  /** Waits for every request except those that a latency or hang switch holds. */
  async waitForNetworkIdle(): Promise<void> {
    const isIdle = async () => {
      const initialEventCount = this.networkEventCount;
      await this.page.evaluate(waitForFrames, QUIET_FRAME_COUNT);
      return (
        this.networkEventCount === initialEventCount &&
        [...this.pendingRequests].every(request => this.isHeldByServer(request))
      );
    };
    await expect.poll(isIdle, { intervals: [0], timeout: 90_000 }).toBe(true);
  }

  private isHeldByServer(request: Request): boolean {
    const { pathname } = new URL(request.url());
    return this.server.requests.some(
      ({ status, path }) => status === null && pathname.endsWith(path),
    );
  }

  private trackRequest(request: Request, isPending: boolean) {
    this.networkEventCount += 1;
    if (isPending) {
      this.pendingRequests.add(request);
    } else {
      this.pendingRequests.delete(request);
    }
  }
}

/** Runs in the page. Unlike elapsed time, frames do not pass while the page is busy. */
async function waitForFrames(frameCount: number) {
  for (let index = 0; index < frameCount; index++) {
    await new Promise(resolve => requestAnimationFrame(resolve));
  }
}
