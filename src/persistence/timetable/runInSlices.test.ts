import { visitItems } from '../../domain/feed/task';
import { runInSlices } from './runInSlices';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Starts a task of four items that take 10 ms each. */
function startTask(signal = new AbortController().signal) {
  const visited: number[] = [];
  const fractions: number[] = [];
  const task = visitItems([1, 2, 3, 4], item => {
    visited.push(item);
    jest.setSystemTime(Date.now() + 10);
  });
  const outcome = runInSlices(task, signal, fraction =>
    fractions.push(fraction),
  ).catch(error => error);
  return { visited, fractions, outcome };
}

test('returns to the event loop after 16 ms and reports the progress', () => {
  const { visited, fractions } = startTask();

  expect(visited).toEqual([1, 2]);
  expect(fractions).toEqual([0.5]);
});

test('continues until the task ends', async () => {
  const { visited } = startTask();

  await jest.runAllTimersAsync();

  expect(visited).toEqual([1, 2, 3, 4]);
});

test('does no more work once aborted', async () => {
  const controller = new AbortController();
  const { visited, outcome } = startTask(controller.signal);

  controller.abort();
  await jest.runAllTimersAsync();

  expect(visited).toEqual([1, 2]);
  expect(await outcome).toMatchObject({ kind: 'aborted' });
});
