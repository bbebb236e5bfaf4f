import deburr from 'lodash/deburr';

const APOSTROPHES = /[’‘´`ʼ]/g;
/** The lower case of Σ at the end of a word, or of a partly typed one. */
const FINAL_SIGMA = 'ς';

/** Removes differences in case, accents and apostrophes from `text`. */
export function createSearchKey(text: string): string {
  // NFD separates accents, which deburr removes; deburr also maps ł, ø and ß.
  return deburr(text.toLowerCase().normalize('NFD'))
    .replace(APOSTROPHES, "'")
    .replaceAll(FINAL_SIGMA, 'σ');
}

/** Returns the search keys of the space-separated words of `query`. */
export function splitQueryWords(query: string): string[] {
  return createSearchKey(query).split(/\s+/).filter(Boolean);
}

/** Returns the items whose `searchKey` contains every word of `query`, in input order. */
export function filterByQuery<Item extends { searchKey: string }>(
  items: Item[],
  query: string,
): Item[] {
  return splitQueryWords(query).reduce(
    (matches, word) => matches.filter(item => item.searchKey.includes(word)),
    items,
  );
}
