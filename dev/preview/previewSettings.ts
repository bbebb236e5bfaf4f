import type { AppConfiguration } from '../../src/contexts/platformAdapters';
import type { FakePhone } from '../fakes/fakePhone';
import type { ObservableState } from '../fakes/observableState';
import type { PhoneState } from '../fakes/phoneState';

export interface SafeAreaInsets {
  top: number;
  bottom: number;
}

export const PHONE_MODELS = {
  regular: { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  small: { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
};

/** Set on `window` before the page loads, by `npm run dev` or by Playwright. */
export interface PreviewSettings {
  configuration: AppConfiguration;
  feedServerUrl: string;
  basemapUrl: string;
  /** The preview's clock minus the browser's. */
  clockOffsetMs: number;
  /** Selects the stored user data; each feed and start time has its own. */
  userDataId: string;
  /** Cached feed data that was stored under another id is discarded. */
  cacheId: string;
  insets: SafeAreaInsets;
  phone: Partial<PhoneState>;
}

/** Controls the running app from the workbench or from Playwright. */
export interface PreviewControls {
  phone: FakePhone;
  insets: ObservableState<SafeAreaInsets>;
  /** Resolves once the stores are durable, so that a reload loses nothing. */
  flushStores(): Promise<unknown>;
}

declare global {
  interface Window {
    previewSettings?: PreviewSettings;
    previewControls?: PreviewControls;
  }
}
