import { createSearchKey, filterByQuery } from './searchKey';

function countMatches(name, query) {
  return filterByQuery([{ searchKey: createSearchKey(name) }], query).length;
}

test.each([
  ['Rzeszów Główny', 'glowny'],
  ['Tromsø', 'tromso'],
  ['Gießen', 'giessen'],
  ['GIEẞEN', 'giessen'],
  ['Καστοριά', 'ΚΑΣ'],
  ['Timișoara', 'timisoara'],
  ['St John’s', "john's"],
  ['St John´s', 'john’s'],
  ['Paris - Bercy-Seine', 'paris bercy'],
  ['Paris - Bercy-Seine', 'bercy '],
  ['Saint-Étienne', 'saint etienne'],
])('matches "%s" with the query "%s"', (name, query) => {
  expect(countMatches(name, query)).toBe(1);
});

test('requires every word of the query', () => {
  expect(countMatches('Paris - Bercy-Seine', 'paris lyon')).toBe(0);
});

test('treats the query as text, not as a pattern', () => {
  expect(countMatches('Perth', 'p.*')).toBe(0);
});
