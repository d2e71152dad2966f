import { searchWords, type Words } from './search-key';

/** A query cut in two, such as a name and the canton that it lies in. */
interface Split {
  first: Words;
  second: Words;
}

/** People add these to a name that does not have them: "Mount Pilatus", "Rigi summit". */
const FILLERS = new Set(['the', 'mount', 'mountain', 'peak', 'summit', 'alps']);

/** In "Zermatt, Valais, Switzerland", the region already settles the country. */
const MAX_ADDRESS_PARTS = 2;

/** The words of a query as typed and, if it has any fillers, again without them. */
export function wordingsOf(query: string): Words[] {
  const words = searchWords(query.split(',', MAX_ADDRESS_PARTS).join(' '));
  const bareWords = words.filter((word) => !FILLERS.has(word));
  return bareWords.length < words.length ? [words, bareWords] : [words];
}

/** The comma is often left out, so the cut may be at any word. The longest first part comes first. */
export function splitsOf(words: Words): Split[] {
  const splits = [];
  for (let cut = words.length - 1; cut > 0; cut--) {
    splits.push({ first: words.slice(0, cut), second: words.slice(cut) });
  }
  return splits;
}
