import { formatClockTime } from './formatTime';
import {
  getScheduledInstant,
  getServiceDay,
  listServiceDays,
} from './serviceDay';

const LONDON = 'Europe/London';

function getScheduledIso(date, minutes, timeZone = LONDON) {
  const instant = getScheduledInstant(getServiceDay(date, timeZone), minutes);
  return new Date(instant).toISOString();
}

function listDates(from, to, maxScheduledMinutes) {
  const range = { from: Date.parse(from), to: Date.parse(to) };
  return listServiceDays(range, maxScheduledMinutes, LONDON).map(
    day => day.date,
  );
}

test('converts 12:10 on the day that summer time starts to 11:10Z', () => {
  expect(getScheduledIso('2027-03-28', 730)).toBe('2027-03-28T11:10:00.000Z');
});

test('displays 11:10Z on the day that summer time starts as 12:10', () => {
  expect(formatClockTime(Date.parse('2027-03-28T11:10Z'), LONDON)).toBe(
    '12:10',
  );
});

test('converts 08:00 on the day that summer time ends to 08:00Z', () => {
  expect(getScheduledIso('2027-10-31', 480)).toBe('2027-10-31T08:00:00.000Z');
});

test('converts 00:30 on the day that summer time starts to the previous date', () => {
  expect(getScheduledIso('2027-03-28', 30)).toBe('2027-03-27T23:30:00.000Z');
});

test('counts 37:15 as elapsed time across a clock change', () => {
  expect(getScheduledIso('2026-03-28', 2235, 'Europe/Paris')).toBe(
    '2026-03-29T12:15:00.000Z',
  );
});

test('numbers Sunday as weekday 7', () => {
  expect(getServiceDay('2027-01-17', LONDON).weekday).toBe(7);
});

test('looks back as many service days as the longest trip needs', () => {
  expect(listDates('2027-01-15T05:00Z', '2027-01-15T08:00Z', 79 * 60)).toEqual([
    '2027-01-11',
    '2027-01-12',
    '2027-01-13',
    '2027-01-14',
    '2027-01-15',
  ]);
});

test('includes the next service day when its origin precedes midnight', () => {
  expect(listDates('2027-03-27T22:00Z', '2027-03-27T23:30Z', 600)).toEqual([
    '2027-03-27',
    '2027-03-28',
  ]);
});
