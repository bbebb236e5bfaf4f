import { Platform, useWindowDimensions } from 'react-native';
import Config from 'react-native-config';
import { version } from '../../package.json';
import type { PlatformAdapters } from '../contexts/platformAdapters';
import { parseBuildConfiguration } from './buildConfiguration';
import { createDeviceDeepLinks } from './deviceDeepLinks';
import { deviceExternalApps } from './deviceExternalApps';
import { setKeepAwake, triggerHaptic } from './deviceFeedback';
import { createDeviceLocation } from './deviceLocation';
import { deviceNotifications } from './deviceNotifications';
import { observeIsForeground, observeIsOnline } from './deviceState';
import { createDeviceStores } from './deviceStores';
import { DeviceWebView } from './DeviceWebView';
import { GoogleMapLine } from './map/GoogleMapLine';
import { GoogleMapMarker } from './map/GoogleMapMarker';
import { GoogleMapView } from './map/GoogleMapView';
import { MissingMapsKeyNotice } from './map/MissingMapsKeyNotice';

/** Call once per process. Throws when the build configuration is invalid. */
export function createDeviceAdapters(): PlatformAdapters {
  const { hasMapsKey, ...configuration } = parseBuildConfiguration(Config, {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    isRelease: !__DEV__,
  });
  return {
    configuration: { ...configuration, appVersion: version },
    clock: {
      getNow: () => Date.now(),
      getUtcOffsetMinutes: () => -new Date().getTimezoneOffset(),
    },
    stores: createDeviceStores(),
    location: createDeviceLocation(),
    isOnline: observeIsOnline(),
    isForeground: observeIsForeground(),
    deepLinks: createDeviceDeepLinks(),
    notifications: deviceNotifications,
    externalApps: deviceExternalApps,
    setKeepAwake,
    triggerHaptic,
    useFontScale: () => useWindowDimensions().fontScale,
    MapView: hasMapsKey ? GoogleMapView : MissingMapsKeyNotice,
    MapMarker: GoogleMapMarker,
    MapLine: GoogleMapLine,
    WebView: DeviceWebView,
  };
}
