import { isFeedStale } from './isFeedStale';

const FETCHED_AT = Date.parse('2027-01-15T10:00:00Z');

test.each([
  ['2027-01-15T10:00:00Z', false],
  ['2027-01-16T10:00:00Z', false],
  ['2027-01-16T10:00:01Z', true],
  ['2027-01-15T09:59:59Z', true],
])(
  'at %s, staleness of a feed from 15 January 10:00 is %s',
  (now, expected) => {
    expect(isFeedStale(FETCHED_AT, Date.parse(now))).toBe(expected);
  },
);
