import '../../../dev/testing/nativeModules';
import { render, screen } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';
import { Marker } from 'react-native-maps';
import type { MapMarkerProps } from '../../contexts/mapAdapter';
import { GoogleMapMarker } from './GoogleMapMarker';

const IMAGE = 7;

const createMarker = (props: Partial<MapMarkerProps>) => (
  <GoogleMapMarker label="A" coordinates={{ lat: 56, lon: -3 }} {...props} />
);

function renderMarker(props: Partial<MapMarkerProps>) {
  render(createMarker(props));
  return screen.UNSAFE_getByType(Marker).props;
}

test('centers the marker on its coordinates', () => {
  expect(renderMarker({ image: IMAGE })).toMatchObject({
    coordinate: { latitude: 56, longitude: -3 },
    anchor: { x: 0.5, y: 0.5 },
  });
});

test('draws an image as a bitmap without view tracking', () => {
  expect(renderMarker({ image: IMAGE })).toMatchObject({
    [Platform.OS === 'ios' ? 'icon' : 'image']: IMAGE,
    tracksViewChanges: false,
  });
});

test('tracks the changes of a view marker', () => {
  const props = renderMarker({ children: <Text>Coach</Text> });
  expect(props.tracksViewChanges).toBe(true);
  expect(screen.getByText('Coach')).toBeOnTheScreen();
});

test('lays a rotated marker flat, so that 0 degrees is north', () => {
  expect(renderMarker({ image: IMAGE, rotation: 0 }).flat).toBe(true);
});

test('keeps a press from bubbling to the map', () => {
  const onPress = jest.fn();
  const stopPropagation = jest.fn();
  renderMarker({ image: IMAGE, onPress });
  screen.getByLabelText('A').props.onPress({ stopPropagation });
  expect(onPress).toHaveBeenCalledTimes(1);
  expect(stopPropagation).toHaveBeenCalledTimes(1);
});

test('recreates the marker when its zIndex changes', () => {
  renderMarker({ image: IMAGE, zIndex: 1 });
  const firstMarker = screen.UNSAFE_getByType(Marker).instance;
  screen.rerender(createMarker({ image: IMAGE, zIndex: 2 }));
  expect(screen.UNSAFE_getByType(Marker).instance === firstMarker).toBe(false);
});
