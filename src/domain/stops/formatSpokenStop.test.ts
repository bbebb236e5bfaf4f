import { buildFeed } from '../../../dev/fixtures/buildFeed';
import { buildTrip } from '../../../dev/fixtures/buildRecords';
import { buildTimetable } from '../../../dev/fixtures/buildTimetable';
import { getStop } from '../timetable/lookup';
import { formatSpokenStop } from './formatSpokenStop';

test.each([
  [[''], 'Ferrytoll'],
  [['10'], 'Ferrytoll, route 10'],
  [['10', '10', '12'], 'Ferrytoll, routes 10, 12'],
  [['1', '2', '3', '4', '5', '6'], 'Ferrytoll, 6 routes'],
  [['Coach', 'Coach'], 'Ferrytoll, 2 routes'],
])('speaks the route codes %j as "%s"', (codes, expectedText) => {
  const routes = codes.map((code, index) => ({ id: `R${index}`, code }));
  const trips = routes.map(({ id }) =>
    buildTrip({ id, routeId: id, calls: ['Ferrytoll 10:00', 'B 11:00'] }),
  );
  const timetable = buildTimetable(buildFeed({ routes, trips }));

  expect(
    formatSpokenStop(timetable, getStop(timetable, 'Ferrytoll'), null),
  ).toBe(expectedText);
});
