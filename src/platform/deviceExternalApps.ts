import { Linking, Platform, Share } from 'react-native';
import notifee from 'react-native-notify-kit';
import type {
  ExternalAppAdapter,
  SettingsPage,
} from '../contexts/platformAdapters';
import type { Coordinates } from '../domain/geo/coordinates';

const androidSettingsOpeners: Record<SettingsPage, () => Promise<void>> = {
  app: () => Linking.openSettings(),
  locationServices: () =>
    Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS'),
  notifications: () => notifee.openNotificationSettings(),
  exactAlarms: () => notifee.openAlarmPermissionSettings(),
};

function createMapsUrl({ lat, lon }: Coordinates, label: string): string {
  const position = `${lat},${lon}`;
  if (Platform.OS === 'ios') {
    return `https://maps.apple.com/?ll=${position}&q=${encodeURIComponent(label)}`;
  }
  // Parentheses delimit the label in a geo URL, and encodeURIComponent keeps them.
  const geoLabel = encodeURIComponent(label.replace(/[()]/g, ''));
  return `geo:${position}?q=${position}(${geoLabel})`;
}

export const deviceExternalApps: ExternalAppAdapter = {
  // iOS offers a public link to the app's own page only.
  openSettings: page =>
    Platform.OS === 'ios'
      ? Linking.openSettings()
      : androidSettingsOpeners[page](),
  async openMapsApp(coordinates, label) {
    await Linking.openURL(createMapsUrl(coordinates, label));
  },
  async shareText(text) {
    await Share.share({ message: text });
  },
};
