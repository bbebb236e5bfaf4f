import { Linking } from 'react-native';
import notifee, {
  EventType,
  type Event,
  type Notification,
} from 'react-native-notify-kit';
import type { DeepLinkAdapter } from '../contexts/platformAdapters';

function getNotificationUrl(notification?: Notification): string | null {
  const url = notification?.data?.url;
  return typeof url === 'string' ? url : null;
}

/** The library stores the latest press until it is read once. */
async function takeStoredPressUrl(): Promise<string | null> {
  const storedPress = await notifee.getInitialNotification().catch(() => null);
  return getNotificationUrl(storedPress?.notification);
}

/** Call while the bundle loads: a background event can arrive before any component mounts. */
export function createDeviceDeepLinks(): DeepLinkAdapter {
  const listeners = new Set<(url: string) => void>();

  async function handleNotificationEvent({ type, detail }: Event) {
    const url = getNotificationUrl(detail.notification);
    // A press with no listener stays stored for `getInitialUrl`.
    if (type !== EventType.PRESS || url === null || listeners.size === 0) {
      return;
    }
    listeners.forEach(listener => listener(url));
    // Otherwise Android's next activity in this process would open the same URL.
    await takeStoredPressUrl();
  }

  notifee.onBackgroundEvent(handleNotificationEvent);
  notifee.onForegroundEvent(handleNotificationEvent);

  return {
    getInitialUrl: async () =>
      (await takeStoredPressUrl()) ?? (await Linking.getInitialURL()) ?? null,
    subscribe(listener) {
      listeners.add(listener);
      const subscription = Linking.addEventListener('url', ({ url }) =>
        listener(url),
      );
      return () => {
        listeners.delete(listener);
        subscription.remove();
      };
    },
  };
}
