import times from 'lodash/times';
import { buildTimetableStop } from '../../../dev/fixtures/buildTimetableStop';
import { isStopItem, listStopItems, type StopListItem } from './stopList';

const buildStops = (...names: string[]) =>
  names.map(id => buildTimetableStop({ id }));

const listLabels = (items: StopListItem[]) =>
  items.map(item => (isStopItem(item) ? item.name : `[${item}]`));

test('puts one letter header before each run of an initial', () => {
  const stops = buildStops('Aberdeen', 'Ayr', 'Bath');

  expect(listLabels(listStopItems(stops, '', null))).toEqual([
    '[A]',
    'Aberdeen',
    'Ayr',
    '[B]',
    'Bath',
  ]);
});

test('lists an accented initial under its base letter', () => {
  const stops = buildStops('Elgin', 'Évry');

  expect(listLabels(listStopItems(stops, '', null))).toEqual([
    '[E]',
    'Elgin',
    'Évry',
  ]);
});

test('lists digits and punctuation under one # header', () => {
  const stops = buildStops('(Old) Pier', '5 Ways');

  expect(listLabels(listStopItems(stops, '', null))).toEqual([
    '[#]',
    '(Old) Pier',
    '5 Ways',
  ]);
});

test('omits the header of a letter without matches', () => {
  const stops = buildStops('Ayr', 'Bath');

  expect(listLabels(listStopItems(stops, 'bath', null))).toEqual([
    '[B]',
    'Bath',
  ]);
});

test('filters all stops before it takes the nearest 50', () => {
  const stops = [
    ...times(60, index => buildTimetableStop({ id: `Close ${index}` })),
    buildTimetableStop({ id: 'Wick', lat: 58 }),
  ];

  const items = listStopItems(stops, 'wick', { lat: 52, lon: -1 });

  expect(listLabels(items)).toEqual(['Wick']);
});
