import findLast from 'lodash/findLast';

/** The stop counts that a cluster marker can show. From 10 up, each means "at least". */
export const CLUSTER_BUCKETS = [
  2, 3, 4, 5, 6, 7, 8, 9, 10, 20, 50, 100, 1000,
] as const;

export type ClusterBucket = (typeof CLUSTER_BUCKETS)[number];

export function getClusterBucket(stopCount: number): ClusterBucket {
  return findLast(CLUSTER_BUCKETS, bucket => bucket <= stopCount) ?? 2;
}
