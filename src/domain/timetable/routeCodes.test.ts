import { abbreviateRouteCode, listDistinctRoutes } from './routeCodes';

test.each([
  ['N5', 'N5'],
  ['BlaBlaCar Bus', 'BBCB'],
  ['Express 40', 'E40'],
  ['Citylink', 'City…'],
])('abbreviates the code "%s" as "%s"', (code, label) => {
  expect(abbreviateRouteCode(code)).toBe(label);
});

test('lists a repeated code once', () => {
  expect(
    listDistinctRoutes([
      { id: 'a', code: '10' },
      { id: 'b', code: '10' },
    ]),
  ).toEqual([{ id: 'a', code: '10' }]);
});
