import { searchWords } from './search-key';

/** One way to read a query: the key of a name, and perhaps that of the area it lies in. */
export interface QueryReading {
  name: string;
  area: string | null;
}

/** People add these to a name that does not have them: "Mount Pilatus", "Rigi summit". */
const FILLERS = new Set(['the', 'mount', 'mountain', 'peak', 'summit']);

/** In "Zermatt, Valais, Switzerland", the region already settles the country. */
const MAX_ADDRESS_PARTS = 2;

/** The ways to read a query, the most literal first. */
export function readQuery(query: string): QueryReading[] {
  const addressWords = searchWords(query.split(',', MAX_ADDRESS_PARTS).join(' '));
  const readings = [asName(searchWords(query)), ...asNameAndArea(addressWords)];

  const bareWords = addressWords.filter((word) => !FILLERS.has(word));
  const hasFillers = bareWords.length < addressWords.length;
  return hasFillers ? [...readings, asName(bareWords), ...asNameAndArea(bareWords)] : readings;
}

function asName(words: string[]): QueryReading {
  return { name: words.join(''), area: null };
}

/** The comma is often left out, so the area may start at any word. The longest name comes first. */
function asNameAndArea(words: string[]): QueryReading[] {
  const readings = [];
  for (let split = words.length - 1; split > 0; split--) {
    readings.push({ name: words.slice(0, split).join(''), area: words.slice(split).join('') });
  }
  return readings;
}
