import { FeedError } from '../../domain/feed/feedError';
import type { Task } from '../../domain/feed/task';

const SLICE_MS = 16;

/** Runs `task` to its end, and returns to the event loop after each slice so that the UI responds. */
export async function runInSlices<Result>(
  task: Task<Result>,
  signal: AbortSignal,
  onProgress: (fraction: number) => void,
): Promise<Result> {
  let sliceStart = Date.now();
  let step = task.next();
  while (!step.done) {
    // The absolute value ends the slice when the clock is set back.
    if (Math.abs(Date.now() - sliceStart) >= SLICE_MS) {
      onProgress(step.value);
      await yieldToEventLoop();
      if (signal.aborted) {
        throw new FeedError('aborted', 'The task was aborted by the caller');
      }
      sliceStart = Date.now();
    }
    step = task.next();
  }
  // The caller's next work starts in a slice of its own.
  await yieldToEventLoop();
  return step.value;
}

function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}
