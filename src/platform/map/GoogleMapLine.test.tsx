import '../../../dev/testing/nativeModules';
import { render, screen } from '@testing-library/react-native';
import { Polyline } from 'react-native-maps';
import { GoogleMapLine } from './GoogleMapLine';

const points = [{ lat: 56, lon: -3 }];
const getLineProps = () => screen.UNSAFE_getByType(Polyline).props;

test('draws the points with the color and width', () => {
  render(<GoogleMapLine points={points} color="blue" width={4} />);
  expect(getLineProps()).toMatchObject({
    coordinates: [{ latitude: 56, longitude: -3 }],
    strokeColor: 'blue',
    strokeWidth: 4,
  });
});

test('converts unchanged points only once', () => {
  render(<GoogleMapLine points={points} color="blue" width={4} />);
  const { coordinates } = getLineProps();
  screen.rerender(<GoogleMapLine points={points} color="grey" width={4} />);
  expect(getLineProps().coordinates).toBe(coordinates);
});
