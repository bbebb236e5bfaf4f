import memoize from 'lodash/memoize';
import { createSearchKey } from '../search/searchKey';

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

// Normalization is a native call on Android, and names use few distinct characters.
const getCharacterKey = memoize(createSearchKey);

/** Splits `text` into the parts that do and do not match `queryWords` (see `splitQueryWords`). */
export function splitMatchSegments(
  text: string,
  queryWords: readonly string[],
): TextSegment[] {
  const characters = [...text];
  // A character's key can be longer ("ß" is "ss") or empty (a combining accent).
  const key = characters.map(character => getCharacterKey(character)).join('');
  const ranges = queryWords
    .map(word => ({ start: key.indexOf(word), length: word.length }))
    .filter(({ start }) => start !== -1);

  const segments: TextSegment[] = [];
  let keyOffset = 0;
  for (const character of characters) {
    const keyEnd = keyOffset + getCharacterKey(character).length;
    const isMatch = ranges.some(
      ({ start, length }) => keyEnd > start && keyOffset < start + length,
    );
    const lastSegment = segments.at(-1);
    const isCombiningMark = keyEnd === keyOffset;
    if (lastSegment && (lastSegment.isMatch === isMatch || isCombiningMark)) {
      lastSegment.text += character;
    } else {
      segments.push({ text: character, isMatch });
    }
    keyOffset = keyEnd;
  }
  return segments;
}
