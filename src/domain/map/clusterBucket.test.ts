import { getClusterBucket } from './clusterBucket';

test.each([
  [2, 2],
  [9, 9],
  [19, 10],
  [20, 20],
  [999, 100],
  [11_513, 1000],
])('puts %d stops in bucket %d', (stopCount, expectedBucket) => {
  expect(getClusterBucket(stopCount)).toBe(expectedBucket);
});
