import { formatDaysOfWeek, splitRouteName } from './formatRoute';

test.each([
  [[1, 2, 3, 4, 5, 6, 7], 'Every day'],
  [[1, 2, 3, 4, 5, 6], 'Mon–Sat'],
  [[6, 7], 'Sat, Sun'],
  [[1, 3, 5], 'Mon, Wed, Fri'],
  [[], 'No scheduled coaches'],
])('formats daysOfWeek %j as "%s"', (daysOfWeek, expectedText) => {
  expect(formatDaysOfWeek(daysOfWeek)).toBe(expectedText);
});

test('keeps an ordinary route name whole', () => {
  expect(splitRouteName({ name: 'Edinburgh – Dundee' })).toEqual({
    title: 'Edinburgh – Dundee',
    isItinerary: false,
    via: null,
  });
});

test('splits an itinerary into its ends and the towns between', () => {
  expect(
    splitRouteName({ name: 'Paris > Limoges > Brive > Toulouse' }),
  ).toEqual({
    title: 'Paris to Toulouse',
    isItinerary: true,
    via: 'via Limoges, Brive',
  });
});
