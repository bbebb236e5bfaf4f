import { formatWeek, getWeek } from './week';

const TODAY = '2027-01-15';
const VALID_2027 = {
  firstValidDate: '2027-01-01',
  lastValidDate: '2027-12-31',
};

test('gives each chip the next date with its weekday, today included', () => {
  expect(getWeek(TODAY, TODAY, VALID_2027).chipDates).toEqual([
    '2027-01-18',
    '2027-01-19',
    '2027-01-20',
    '2027-01-21',
    '2027-01-15',
    '2027-01-16',
    '2027-01-17',
  ]);
});

test('puts yesterday in the previous week', () => {
  expect(getWeek('2027-01-14', TODAY, VALID_2027)).toMatchObject({
    firstDate: '2027-01-08',
    lastDate: '2027-01-14',
  });
});

test('keeps the weekday on a step', () => {
  expect(getWeek('2027-01-17', TODAY, VALID_2027)).toMatchObject({
    previousWeekDate: '2027-01-10',
    nextWeekDate: '2027-01-24',
  });
});

test('steps to the nearest valid date of a partly valid week', () => {
  const period = { firstValidDate: '2027-01-14', lastValidDate: '2027-01-22' };

  expect(getWeek('2027-01-17', TODAY, period)).toMatchObject({
    previousWeekDate: '2027-01-14',
    nextWeekDate: '2027-01-22',
  });
});

test('has no step to a week without a valid date', () => {
  const period = { firstValidDate: '2027-01-15', lastValidDate: '2027-01-21' };

  expect(getWeek('2027-01-17', TODAY, period)).toMatchObject({
    previousWeekDate: null,
    nextWeekDate: null,
  });
});

test.each([
  ['2027-01-15', '15 – 21 Jan'],
  ['2027-01-29', '29 Jan – 4 Feb'],
])('formats the week of %s as "%s"', (date, expected) => {
  expect(formatWeek(getWeek(date, TODAY, VALID_2027))).toBe(expected);
});
