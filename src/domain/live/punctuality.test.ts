import { classifyDelay, getPlausiblePrediction } from './punctuality';

test.each([
  [120, 'onTime'],
  [121, 'late'],
  [-60, 'onTime'],
  [-61, 'early'],
])('classifies a delay of %d seconds as %s', (seconds, kind) => {
  expect(classifyDelay(seconds * 1000).kind).toBe(kind);
});

test('classifies a missing prediction as scheduled only', () => {
  expect(classifyDelay(null)).toEqual({ kind: 'scheduledOnly' });
});

test('reports the minutes between the two displayed times', () => {
  expect(classifyDelay(359_000)).toEqual({ kind: 'late', minutes: 5 });
});

test('ignores a prediction 12 hours from its scheduled time', () => {
  expect(getPlausiblePrediction(0, 43_200_000)).toBeNull();
});

test('accepts a prediction just under 12 hours from its scheduled time', () => {
  expect(getPlausiblePrediction(0, 43_199_000)).toBe(43_199_000);
});
