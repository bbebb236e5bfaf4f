import { splitQueryWords } from '../search/searchKey';
import { splitMatchSegments } from './matchSegments';

function markMatches(text: string, query: string): string {
  return splitMatchSegments(text, splitQueryWords(query))
    .map(segment => (segment.isMatch ? `[${segment.text}]` : segment.text))
    .join('');
}

test.each([
  ['a match in another case', 'Aberdeen', 'ab', '[Ab]erdeen'],
  ['each word', 'Paris - Bercy', 'bercy paris', '[Paris] - [Bercy]'],
  ['overlapping words as one', 'Perth', 'per ert', '[Pert]h'],
  ['accented letters', 'Rzeszów Główny', 'glowny', 'Rzeszów [Główny]'],
  ['the right letters after ß', 'Straße Nord', 'nord', 'Straße [Nord]'],
  ['a whole ß for half of its key', 'Straße', 'stras', '[Straß]e'],
  ['a combining accent', 'Cafe\u0301s', 'cafe', '[Cafe\u0301]s'],
  ['nothing for a pattern', 'Perth', '.*', 'Perth'],
])('marks %s', (_title, text, query, expectedText) => {
  expect(markMatches(text, query)).toBe(expectedText);
});
