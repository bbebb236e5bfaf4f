import { parseDevArguments } from './parseDevArguments';

afterEach(() => jest.restoreAllMocks());

test('selects neither a feed nor a start time by default', () => {
  expect(parseDevArguments([])).toEqual({});
});

test("resolves --data against the caller's directory", () => {
  jest.replaceProperty(process, 'env', { INIT_CWD: '/feeds' });

  expect(parseDevArguments(['--data', 'a']).feed).toBe('/feeds/a');
});

test('applies the UTC offset of --now', () => {
  const { startTime } = parseDevArguments(['--now', '2025-12-19T18:00+01:00']);

  expect(startTime).toBe(Date.UTC(2025, 11, 19, 17));
});

test.each([
  'tomorrow',
  '2025-02-30T10:00:00Z',
  '2025-12-19T17:00:00',
  '2025-12-19',
])('rejects --now %s', now => {
  expect(() => parseDevArguments(['--now', now])).toThrow(`received "${now}"`);
});

test('rejects an unknown option', () => {
  expect(() => parseDevArguments(['--date', 'x'])).toThrow(
    "Unknown option '--date'",
  );
});
