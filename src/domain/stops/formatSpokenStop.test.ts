import { buildTimetableStop } from '../../../dev/fixtures/buildTimetableStop';
import { formatSpokenStop } from './formatSpokenStop';

const stop = buildTimetableStop({ id: 'Ferrytoll' });

test.each([
  [[], 'Ferrytoll, No scheduled coaches'],
  [[''], 'Ferrytoll'],
  [['10', '10'], 'Ferrytoll, route 10'],
  [['10', '12'], 'Ferrytoll, routes 10, 12'],
  [['1', '2', '3', '4', '5', '6'], 'Ferrytoll, 6 routes'],
])('speaks the route codes %j as "%s"', (codes, expectedText) => {
  const routes = codes.map((code, index) => ({ id: `${index}`, code }));

  expect(formatSpokenStop(stop, routes, null)).toBe(expectedText);
});
