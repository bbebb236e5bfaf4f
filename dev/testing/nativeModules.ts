// Import this file before any phone library. It replaces the native side only,
// so each library's own JavaScript runs, with its validation and defaults.
import {
  AppState,
  Linking,
  NativeModules,
  UIManager,
  type AppStateStatus,
} from 'react-native';
import mapValues from 'lodash/mapValues';
import keyBy from 'lodash/keyBy';

// Under Jest, react-native-mmkv uses its own in-memory store and never calls Nitro.
jest.mock('react-native-nitro-modules', () => ({}));
// Metro compiles this package from src/; its precompiled build logs a deprecation warning.
jest.mock('react-native-webview', () =>
  jest.requireActual('react-native-webview/src'),
);
// The package ships untranspiled modules and no logic.
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

export const nativeModules = {
  NotifeeApiModule: createEmitterModule([
    'cancelAllNotificationsWithIds',
    'cancelTriggerNotification',
    'createChannel',
    'createTriggerNotification',
    'getConstants',
    'getInitialNotification',
    'getNotificationSettings',
    'getTriggerNotificationIds',
    'isChannelBlocked',
    'openAlarmPermissionSettings',
    'openNotificationSettings',
    'requestPermission',
  ]),
  RNBootSplash: createModule(['hide']),
  RNCConfigModule: { getConfig: () => ({ config: environmentValues }) },
  RNCGeolocation: createEmitterModule([
    'getCurrentPosition',
    'setConfiguration',
  ]),
  RNCNetInfo: createEmitterModule(['configure', 'getCurrentState']),
  RNCWebViewModule: createModule(['shouldStartLoadWithLockIdentifier']),
  RNEdgeToEdge: createModule(['setNavigationBarStyle', 'setStatusBarStyle']),
  RNHapticFeedback: createModule(['trigger']),
  RNMapsAirModule: createModule(['getMapBoundaries']),
  RNPermissions: createModule([
    'check',
    'checkMultiple',
    'request',
    'requestMultiple',
  ]),
};

/** The values that react-native-config returns. Mutate them before the code under test reads them. */
export const environmentValues: Record<string, string> = {};

export const validEnvironmentValues = {
  OPERATOR_FEED_URL: 'https://feeds.example.com/operator',
  SOCIAL_FEED_URL: 'https://feeds.example.com/social',
  OPERATOR_NAME: 'Test Coaches',
  OPERATOR_TIME_ZONE: 'Europe/London',
  GOOGLE_MAPS_API_KEY_IOS: 'ios-key',
  GOOGLE_MAPS_API_KEY_ANDROID: 'android-key',
};

function createModule<Name extends string>(methodNames: Name[]) {
  const methods = mapValues(keyBy(methodNames), () => jest.fn());
  return methods as Record<Name, jest.Mock>;
}

function createEmitterModule<Name extends string>(methodNames: Name[]) {
  return createModule([...methodNames, 'addListener', 'removeListeners']);
}

/** Returns the listeners that were passed to a mocked `addEventListener` and not removed. */
function listListeners(addEventListener: unknown, eventName: string) {
  const { calls, results } = (addEventListener as jest.Mock).mock;
  return calls
    .filter((_, index) => !results[index]?.value.remove.mock.calls.length)
    .filter(([name]) => name === eventName)
    .map(([, listener]) => listener);
}

export function emitAppState(state: AppStateStatus): void {
  listListeners(AppState.addEventListener, 'change').forEach(listener =>
    listener(state),
  );
}

export function emitUrl(url: string): void {
  listListeners(Linking.addEventListener, 'url').forEach(listener =>
    listener({ url }),
  );
}

type StatusesByPermission = Record<string, string>;

/** Sets the result of both checks and requests; a permission that is not listed gets `defaultStatus`. */
export function setPermissionStatuses(
  defaultStatus: string,
  statuses: StatusesByPermission = {},
): void {
  const { check, request, checkMultiple, requestMultiple } =
    nativeModules.RNPermissions;
  const getStatus = (name: string) => statuses[name] ?? defaultStatus;
  for (const method of [check, request]) {
    method.mockImplementation(async name => getStatus(name));
  }
  for (const method of [checkMultiple, requestMultiple]) {
    method.mockImplementation(async (names: string[]) =>
      mapValues(keyBy(names), getStatus),
    );
  }
}

/** Runs before each test; call it directly in `beforeAll`. */
export function resetNativeModules(): void {
  jest.clearAllMocks();
  const { NotifeeApiModule, RNBootSplash, RNCNetInfo } = nativeModules;
  for (const method of Object.values(nativeModules).flatMap(Object.values)) {
    if (jest.isMockFunction(method)) {
      method.mockReset();
    }
  }
  Object.assign(environmentValues, validEnvironmentValues);
  setPermissionStatuses('denied');
  NotifeeApiModule.getConstants.mockReturnValue({ ANDROID_API_LEVEL: 36 });
  NotifeeApiModule.createChannel.mockResolvedValue(undefined);
  NotifeeApiModule.createTriggerNotification.mockResolvedValue(undefined);
  NotifeeApiModule.getInitialNotification.mockResolvedValue(null);
  NotifeeApiModule.getNotificationSettings.mockResolvedValue({
    authorizationStatus: -1,
  });
  NotifeeApiModule.getTriggerNotificationIds.mockResolvedValue([]);
  NotifeeApiModule.isChannelBlocked.mockResolvedValue(false);
  RNBootSplash.hide.mockResolvedValue(true);
  RNCNetInfo.getCurrentState.mockResolvedValue({ isConnected: true });
}

Object.assign(NativeModules, nativeModules);
// react-native-maps asks this at import, to learn whether the Google subspec is installed.
jest.mocked(UIManager.hasViewManagerConfig).mockReturnValue(true);
beforeEach(resetNativeModules);
