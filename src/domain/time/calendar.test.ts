import {
  addDays,
  getLocalDate,
  getUtcOffsetMinutes,
  isIsoDate,
} from './calendar';

test.each(['2027-02-30', '2027-1-5', 'today', ''])(
  'rejects "%s" as a date',
  text => {
    expect(isIsoDate(text)).toBe(false);
  },
);

test('adds days across the end of a year', () => {
  expect(addDays('2027-12-31', 1)).toBe('2028-01-01');
});

test("takes the date from the operator's zone, not from UTC", () => {
  expect(getLocalDate(Date.parse('2027-07-01T23:30Z'), 'Europe/London')).toBe(
    '2027-07-02',
  );
});

test('names an unknown time zone in its error', () => {
  expect(() => getUtcOffsetMinutes(0, 'Europe/Atlantis')).toThrow(
    'timeZone "Europe/Atlantis" is not an IANA time zone',
  );
});

test('has summer time rules for next year; upgrade moment-timezone when this fails', () => {
  const nextJuly = Date.UTC(new Date().getUTCFullYear() + 1, 6, 1);
  expect(getUtcOffsetMinutes(nextJuly, 'Europe/London')).toBe(60);
});
