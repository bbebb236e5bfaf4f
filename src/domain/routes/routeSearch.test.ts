import { buildFeed } from '../../../dev/fixtures/buildFeed';
import { buildTimetable } from '../../../dev/fixtures/buildTimetable';
import { T1 } from '../../../dev/fixtures/sampleTrips';
import { filterRoutes } from './routeSearch';

const { routes } = buildTimetable(
  buildFeed({
    trips: [T1],
    routes: [
      { id: 'R1', code: '10', name: 'Lyon – Saint-Étienne' },
      {
        id: 'R2',
        code: 'N5',
        name: 'Night coach',
        directions: [{ label: 'To Lyon' }],
      },
    ],
  }),
);

test.each([
  ['the code', 'n5', ['R2']],
  ['the name without its accent', 'etienne', ['R1']],
  ['a direction label', 'night lyon', ['R2']],
  ['every route for a blank query', ' ', ['R1', 'R2']],
])('matches %s', (_, query, expectedIds) => {
  expect(filterRoutes(routes, query).map(({ id }) => id)).toEqual(expectedIds);
});
