import type { ComponentType, Ref } from 'react';
import type { Coordinates } from '../domain/geo/coordinates';
import type { Instant } from '../domain/time/calendar';
import type { KeyValueStores } from '../persistence/keyValueStore';
import type { MapLineProps, MapMarkerProps, MapViewProps } from './mapAdapter';

/** Everything that the app needs from the phone. The entry point supplies it. */
export interface PlatformAdapters {
  configuration: AppConfiguration;
  clock: Clock;
  stores: KeyValueStores;
  location: LocationAdapter;
  isOnline: ObservableValue<boolean>;
  isForeground: ObservableValue<boolean>;
  deepLinks: DeepLinkAdapter;
  notifications: NotificationAdapter;
  externalApps: ExternalAppAdapter;
  setKeepAwake(isEnabled: boolean): void;
  triggerHaptic(kind: HapticKind): void;
  /** A hook that returns the system's text size factor. */
  useFontScale(): number;
  MapView: ComponentType<MapViewProps>;
  MapMarker: ComponentType<MapMarkerProps>;
  MapLine: ComponentType<MapLineProps>;
  WebView: ComponentType<WebViewProps>;
}

export interface AppConfiguration {
  operatorFeedUrl: string;
  socialFeedUrl: string;
  operatorName: string;
  /** The operator's IANA time zone. */
  timeZone: string;
  appVersion: string;
}

export interface Clock {
  getNow(): Instant;
  /** The phone's own offset, positive east of Greenwich. */
  getUtcOffsetMinutes(): number;
}

export type Unsubscribe = () => void;

/** The shape that `useSyncExternalStore` takes; both functions work unbound. */
export interface ObservableValue<Value> {
  getValue(): Value;
  subscribe(listener: () => void): Unsubscribe;
}

export type HapticKind = 'selection' | 'impact' | 'success' | 'warning';

/** Android reports `undetermined` until a request reveals a refusal. */
export type LocationPermission = 'undetermined' | 'granted' | 'denied';

export type PositionResult =
  | { status: 'found'; coordinates: Coordinates; accuracyMeters: number }
  | { status: 'servicesOff' | 'unavailable' };

export interface LocationAdapter {
  /** Never prompts. */
  checkLocationPermission(): Promise<LocationPermission>;
  requestLocationPermission(): Promise<'granted' | 'denied'>;
  /** Never prompts or rejects, and always settles. Concurrent calls share one request. */
  getPosition(): Promise<PositionResult>;
}

/** `waypost://` URLs from other apps and from pressed notifications. */
export interface DeepLinkAdapter {
  getInitialUrl(): Promise<string | null>;
  subscribe(listener: (url: string) => void): Unsubscribe;
}

export type NotificationPermission =
  'undetermined' | 'granted' | 'notificationsDenied' | 'exactAlarmsDenied';

export interface ScheduledNotification {
  id: string;
  title: string;
  body: string;
  triggerAt: Instant;
  /** The deep link that a press opens. */
  url: string;
}

export interface NotificationAdapter {
  /** Never prompts. `granted` means that the phone can deliver on time. */
  checkNotificationPermission(): Promise<NotificationPermission>;
  requestNotificationPermission(): Promise<NotificationPermission>;
  /** Replaces the pending notification with the same id. Rejects a past `triggerAt`. */
  scheduleNotification(notification: ScheduledNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  listPendingNotificationIds(): Promise<string[]>;
}

export type SettingsPage =
  'app' | 'locationServices' | 'notifications' | 'exactAlarms';

/** Each function rejects when no app handles the request. */
export interface ExternalAppAdapter {
  openSettings(page: SettingsPage): Promise<void>;
  openMapsApp(coordinates: Coordinates, label: string): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface WebViewHandle {
  goBack(): void;
}

export interface WebViewProps {
  ref?: Ref<WebViewHandle>;
  /** The first page. The view navigates to http and https URLs only. */
  url: string;
  /** `progress` runs from 0 to 1. */
  onProgress(progress: number): void;
  onNavigate(page: { url: string; canGoBack: boolean }): void;
  /** The page failed to load, or its process ended. */
  onError(): void;
}
