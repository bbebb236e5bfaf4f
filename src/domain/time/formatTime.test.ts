import { formatPastTime } from './formatPastTime';
import {
  formatCountdown,
  formatDuration,
  formatRelativeDay,
  formatTimeZoneName,
} from './formatTime';

const LONDON = 'Europe/London';
const NOW = Date.parse('2027-01-15T09:50Z');

test.each([
  [44, '44 min'],
  [120, '2 h'],
  [72, '1 h 12 min'],
])('formats %d minutes as "%s"', (minutes, text) => {
  expect(formatDuration(minutes)).toBe(text);
});

test.each([
  ['09:50:59', 'Due'],
  ['09:57:59', '7 min'],
  ['10:50:00', '60 min'],
  ['10:50:01', null],
])('at 09:50, counts down to %s as %p', (time, text) => {
  expect(formatCountdown(Date.parse(`2027-01-15T${time}Z`), NOW)).toBe(text);
});

test.each([
  ['2027-01-15T23:59Z', null],
  ['2027-01-16T00:00Z', 'Tomorrow'],
  ['2027-01-21T10:00Z', 'Thursday'],
  ['2027-01-22T08:00Z', 'Fri 22 Jan'],
])('on Friday 15 January, names the day of %s as %p', (instant, text) => {
  expect(formatRelativeDay(Date.parse(instant), NOW, LONDON)).toBe(text);
});

test.each([
  ['2027-01-15T09:49:30Z', 'Just now'],
  ['2027-01-15T09:25Z', '25 min ago'],
  ['2027-01-15T06:00Z', 'Today, 06:00'],
  ['2027-01-14T17:05Z', 'Yesterday, 17:05'],
  ['2027-01-12T08:30Z', 'Tue 12 Jan, 08:30'],
  ['2026-12-01T08:30Z', 'Tue 1 Dec 2026, 08:30'],
])('formats the past instant %s as "%s"', (instant, text) => {
  expect(formatPastTime(Date.parse(instant), NOW, LONDON)).toBe(text);
});

test('names a time zone by its city', () => {
  expect(formatTimeZoneName('America/New_York')).toBe('New York time');
});
