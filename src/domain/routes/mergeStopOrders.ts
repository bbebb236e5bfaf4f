import { diffArrays } from 'diff';

/** Returns a short list that contains each of `stopOrders` as a subsequence. */
export function mergeStopOrders(stopOrders: string[][]): string[] {
  // A diff lists the common, removed and added items in an order that suits both inputs.
  return stopOrders.reduce((merged, stopIds) =>
    diffArrays(merged, stopIds).flatMap(change => change.value),
  );
}

/**
 * Returns the ascending index in `mergedStopIds` of each of `stopIds`, which
 * must be a subsequence of it. Where a stop repeats, the indexes stay close
 * together: a trip B, D takes the second B of A, B, C, B, D.
 */
export function alignStopOrder(
  stopIds: string[],
  mergedStopIds: string[],
): number[] {
  const lastIndex = stopIds.reduce(
    (previousIndex, stopId) => mergedStopIds.indexOf(stopId, previousIndex + 1),
    -1,
  );
  const indexes: number[] = [];
  let index = lastIndex + 1;
  for (const stopId of [...stopIds].reverse()) {
    index = mergedStopIds.lastIndexOf(stopId, index - 1);
    indexes.push(index);
  }
  return indexes.reverse();
}
