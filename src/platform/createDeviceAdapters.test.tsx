import { environmentValues } from '../../dev/testing/nativeModules';
import { render, renderHook, screen } from '@testing-library/react-native';
import { PixelRatio } from 'react-native';
import { version } from '../../package.json';
import { createDeviceAdapters } from './createDeviceAdapters';

const MISSING_KEY_NOTICE = 'No map: this build has no Google Maps key.';

function renderMap() {
  const { MapView } = createDeviceAdapters();
  render(
    <MapView
      initialBounds={{ south: 50, west: -4, north: 54, east: 2 }}
      colorScheme="light"
      isInteractive
      showsUserLocation={false}
    />,
  );
}

test('passes the build configuration and the package version to the app', () => {
  expect(createDeviceAdapters().configuration).toEqual({
    operatorFeedUrl: 'https://feeds.example.com/operator',
    socialFeedUrl: 'https://feeds.example.com/social',
    operatorName: 'Test Coaches',
    timeZone: 'Europe/London',
    appVersion: version,
  });
});

test('reports the UTC offset of Asia/Taipei as positive', () => {
  expect(createDeviceAdapters().clock.getUtcOffsetMinutes()).toBe(480);
});

test('reads the font scale of the system', () => {
  const { result } = renderHook(createDeviceAdapters().useFontScale);
  expect(result.current).toBe(PixelRatio.getFontScale());
});

test('renders the map when the platform has a Maps key', () => {
  renderMap();
  expect(screen.getByTestId('mapContainer')).toBeOnTheScreen();
});

test('renders a notice in place of the map without a Maps key', () => {
  environmentValues.GOOGLE_MAPS_API_KEY_IOS = '';
  environmentValues.GOOGLE_MAPS_API_KEY_ANDROID = '';
  renderMap();
  expect(screen.getByText(MISSING_KEY_NOTICE)).toBeOnTheScreen();
  expect(screen.queryByTestId('mapContainer')).toBeNull();
});
