import { getDateRange } from './operatingDates';

test.each([
  ['skips midnight', 'America/Santiago', '2027-09-05', '04:00', 23],
  ['repeats midnight', 'America/Havana', '2027-11-07', '04:00', 25],
  [
    'repeats the hour before midnight',
    'America/Santiago',
    '2027-04-03',
    '03:00',
    25,
  ],
])(
  'covers the whole date when a clock change %s',
  (_, timeZone, date, utcStartTime, hourCount) => {
    const from = Date.parse(`${date}T${utcStartTime}Z`);

    expect(getDateRange(date, timeZone)).toEqual({
      from,
      to: from + hourCount * 3_600_000 - 1,
    });
  },
);
