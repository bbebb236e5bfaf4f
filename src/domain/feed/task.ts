/**
 * A long computation that its caller can suspend at each `yield`. It yields
 * the completed fraction of its work, from 0 to 1.
 */
export type Task<Result> = Generator<number, Result, void>;

/** Calls `visit` for each item, with a suspension point before each call. */
export function* visitItems<Item>(
  items: readonly Item[],
  visit: (item: Item, index: number) => void,
): Task<void> {
  let index = 0;
  for (const item of items) {
    yield index / items.length;
    visit(item, index++);
  }
}

/** Runs `task` as the part of a larger task from fraction `start` to `end`. */
export function* runSubtask<Result>(
  start: number,
  end: number,
  task: Task<Result>,
): Task<Result> {
  let step = task.next();
  while (!step.done) {
    yield start + step.value * (end - start);
    step = task.next();
  }
  return step.value;
}
