import '../../../dev/testing/nativeModules';
import { createRef } from 'react';
import { act, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import NativeMapView from 'react-native-maps';
import type { MapViewHandle, MapViewProps } from '../../contexts/mapAdapter';
import { GoogleMapView } from './GoogleMapView';

const fitToCoordinates = jest.spyOn(
  NativeMapView.prototype,
  'fitToCoordinates',
);
const getMapBoundaries = jest.spyOn(
  NativeMapView.prototype,
  'getMapBoundaries',
);

const initialBounds = { south: 50, west: -4, north: 54, east: 2 };
const nextBounds = { south: 10, west: 20, north: 12, east: 24 };
const nextCorners = [
  { latitude: 10, longitude: 20 },
  { latitude: 12, longitude: 24 },
];
const nextRegion = {
  latitude: 11,
  longitude: 22,
  latitudeDelta: 2,
  longitudeDelta: 4,
};

function createMap(props: Partial<MapViewProps> = {}) {
  return (
    <GoogleMapView
      initialBounds={initialBounds}
      colorScheme="light"
      isInteractive
      showsUserLocation={false}
      {...props}
    />
  );
}

const getMapProps = () => screen.UNSAFE_getByType(NativeMapView).props;

function layOutMap(height = 600) {
  const container = screen.getByTestId('mapContainer');
  const nativeEvent = { layout: { width: 400, height } };
  act(() => container.props.onLayout({ nativeEvent }));
}

const emitMapReady = () => act(() => getMapProps().onMapReady());

async function renderReadyMap(props?: Partial<MapViewProps>) {
  render(createMap(props));
  layOutMap();
  await emitMapReady();
}

beforeEach(() => {
  fitToCoordinates.mockImplementation();
  getMapBoundaries.mockResolvedValue({
    southWest: { latitude: 49, longitude: -4 },
    northEast: { latitude: 55, longitude: 2 },
  });
});

test('mounts no native map while its height is zero', () => {
  render(createMap());
  layOutMap(0);
  expect(screen.UNSAFE_queryByType(NativeMapView)).toBeNull();
});

test('uses the Google provider without lite mode or the toolbar', async () => {
  await renderReadyMap();
  expect(getMapProps()).toMatchObject({
    provider: 'google',
    toolbarEnabled: false,
  });
  expect(getMapProps()).not.toHaveProperty('liteMode');
});

test('ignores touches when it is not interactive', async () => {
  await renderReadyMap({ isInteractive: false });
  expect(screen.getByTestId('mapContainer')).toHaveProp(
    'pointerEvents',
    'none',
  );
});

test('reports a press on a point of interest as a press on the map', async () => {
  const onPress = jest.fn();
  await renderReadyMap({ onPress });
  getMapProps().onPoiClick();
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('applies an early fitBounds call once the map is ready', async () => {
  const ref = createRef<MapViewHandle>();
  render(createMap({ ref }));
  layOutMap();
  ref.current?.fitBounds(nextBounds, { isAnimated: true });
  await emitMapReady();
  expect(fitToCoordinates.mock.calls).toEqual([
    [nextCorners, { animated: false }],
  ]);
});

test('animates a fitBounds call on a ready map', async () => {
  const ref = createRef<MapViewHandle>();
  await renderReadyMap({ ref });
  ref.current?.fitBounds(nextBounds, { isAnimated: true });
  expect(fitToCoordinates).toHaveBeenLastCalledWith(nextCorners, {
    animated: true,
  });
});

test('does not move the camera on a repeated ready event', async () => {
  await renderReadyMap();
  await emitMapReady();
  expect(fitToCoordinates).toHaveBeenCalledTimes(1);
});

test('does not move the camera when initialBounds changes', async () => {
  await renderReadyMap();
  screen.rerender(createMap({ initialBounds: nextBounds }));
  expect(fitToCoordinates).toHaveBeenCalledTimes(1);
});

test('reports the visible bounds once the map is ready', async () => {
  const onViewportChange = jest.fn();
  await renderReadyMap({ onViewportChange });
  expect(onViewportChange.mock.calls).toEqual([
    [{ south: 49, west: -4, north: 55, east: 2 }],
  ]);
});

test('reports the initial bounds when the visible bounds are unavailable', async () => {
  getMapBoundaries.mockRejectedValue(new Error('Map not found'));
  const onViewportChange = jest.fn();
  await renderReadyMap({ onViewportChange });
  expect(onViewportChange.mock.calls).toEqual([[initialBounds]]);
});

test('reports the bounds after a camera movement', async () => {
  const onViewportChange = jest.fn();
  await renderReadyMap({ onViewportChange });
  act(() => getMapProps().onRegionChangeComplete(nextRegion));
  expect(onViewportChange).toHaveBeenLastCalledWith(nextBounds);
});

test('recreates the map for a new color scheme on Android only', async () => {
  await renderReadyMap();
  const firstMap = screen.UNSAFE_getByType(NativeMapView).instance;
  screen.rerender(createMap({ colorScheme: 'dark' }));
  const isRecreated =
    screen.UNSAFE_getByType(NativeMapView).instance !== firstMap;
  expect(isRecreated).toBe(Platform.OS === 'android');
});

test('keeps the camera across a change of color scheme', async () => {
  await renderReadyMap();
  act(() => getMapProps().onRegionChangeComplete(nextRegion));
  screen.rerender(createMap({ colorScheme: 'dark' }));
  expect(getMapProps()).toMatchObject({
    initialRegion: nextRegion,
    userInterfaceStyle: 'dark',
  });
});
