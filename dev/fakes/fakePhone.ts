import type { PlatformAdapters } from '../../src/contexts/platformAdapters';
import {
  getUtcOffsetMinutes,
  type Instant,
} from '../../src/domain/time/calendar';
import { useObservedValue } from '../../src/hooks/useObservedValue';
import { createFakeDeepLinks, type FakeDeepLinks } from './fakeDeepLinks';
import { createFakeExternalApps } from './fakeExternalApps';
import { createFakeLocation } from './fakeLocation';
import {
  createFakeNotifications,
  type FakeNotifications,
} from './fakeNotifications';
import {
  createObservableState,
  observeField,
  type ObservableState,
} from './observableState';
import {
  createPhoneCalls,
  DEFAULT_PHONE_STATE,
  type PhoneCalls,
  type PhoneState,
} from './phoneState';

/** The adapters that differ between Jest and the browser. */
type HostAdapters = Pick<
  PlatformAdapters,
  'configuration' | 'stores' | 'MapView' | 'MapMarker' | 'MapLine' | 'WebView'
>;

export interface FakePhone {
  adapters: PlatformAdapters;
  state: ObservableState<PhoneState>;
  calls: PhoneCalls;
  deepLinks: FakeDeepLinks;
  notifications: FakeNotifications;
}

export function createFakePhone(
  hostAdapters: HostAdapters,
  getNow: () => Instant,
  initialState: Partial<PhoneState> = {},
): FakePhone {
  const state = createObservableState({
    ...DEFAULT_PHONE_STATE,
    ...initialState,
  });
  const calls = createPhoneCalls();
  const deepLinks = createFakeDeepLinks();
  const notifications = createFakeNotifications({
    state,
    calls,
    getNow,
    openUrl: deepLinks.openUrl,
  });
  const fontScale = observeField(state, 'fontScale');

  const adapters: PlatformAdapters = {
    ...hostAdapters,
    clock: {
      getNow,
      getUtcOffsetMinutes: () =>
        state.getValue().utcOffsetMinutes ??
        getUtcOffsetMinutes(getNow(), hostAdapters.configuration.timeZone),
    },
    location: createFakeLocation(state, calls),
    isOnline: observeField(state, 'isOnline'),
    isForeground: observeField(state, 'isForeground'),
    deepLinks: deepLinks.adapter,
    notifications: notifications.adapter,
    externalApps: createFakeExternalApps(state, calls),
    setKeepAwake(isEnabled) {
      calls.isKeptAwake = isEnabled;
    },
    triggerHaptic(kind) {
      calls.haptics.push(kind);
    },
    useFontScale: () => useObservedValue(fontScale),
  };

  return { adapters, state, calls, deepLinks, notifications };
}
