import type {
  HapticKind,
  LocationPermission,
  NotificationPermission,
  PositionResult,
  SettingsPage,
} from '../../src/contexts/platformAdapters';
import type { Coordinates } from '../../src/domain/geo/coordinates';

/** The inputs of the fake phone. Plain JSON, so that Playwright can pass it to a page. */
export interface PhoneState {
  isOnline: boolean;
  isForeground: boolean;
  fontScale: number;
  /** Null follows the operator's time zone. */
  utcOffsetMinutes: number | null;
  locationPermission: LocationPermission;
  /** The user's answer when the permission is `undetermined`. */
  locationPromptAnswer: 'granted' | 'denied';
  /** `pending` leaves position requests unanswered until the value changes. */
  position: PositionResult | 'pending';
  notificationPermission: NotificationPermission;
  /** The user's answer when the permission is `undetermined`. */
  notificationPromptAnswer: NotificationPermission;
  /** False rejects each request to open settings, the maps app or the share sheet. */
  canOpenExternalApps: boolean;
}

/** What the app has asked of the fake phone. */
export interface PhoneCalls {
  locationPromptCount: number;
  positionRequestCount: number;
  notificationPromptCount: number;
  openedSettings: SettingsPage[];
  openedMaps: { coordinates: Coordinates; label: string }[];
  sharedTexts: string[];
  haptics: HapticKind[];
  isKeptAwake: boolean;
}

export function createPosition(
  { lat, lon }: Coordinates,
  accuracyMeters = 15,
): PositionResult {
  return { status: 'found', coordinates: { lat, lon }, accuracyMeters };
}

const EDINBURGH_CENTER = { lat: 55.9533, lon: -3.1921 };

export const DEFAULT_PHONE_STATE: PhoneState = {
  isOnline: true,
  isForeground: true,
  fontScale: 1,
  utcOffsetMinutes: null,
  locationPermission: 'undetermined',
  locationPromptAnswer: 'granted',
  position: createPosition(EDINBURGH_CENTER),
  notificationPermission: 'undetermined',
  notificationPromptAnswer: 'granted',
  canOpenExternalApps: true,
};

export function createPhoneCalls(): PhoneCalls {
  return {
    locationPromptCount: 0,
    positionRequestCount: 0,
    notificationPromptCount: 0,
    openedSettings: [],
    openedMaps: [],
    sharedTexts: [],
    haptics: [],
    isKeptAwake: false,
  };
}
