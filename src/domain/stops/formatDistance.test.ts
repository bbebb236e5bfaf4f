import { formatDistance } from './formatDistance';

test.each([
  [0, '0 m'],
  [950, '950 m'],
  [999.4, '999 m'],
  [999.5, '1.0 km'],
  [1000, '1.0 km'],
  [10_440, '10.4 km'],
])('formats %d meters as "%s"', (meters, expectedText) => {
  expect(formatDistance(meters)).toBe(expectedText);
});
