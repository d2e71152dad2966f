import type { NameLookups } from './name-lookups';
import { byNeighbours } from './neighbours';
import type { Place } from './place';
import { splitsOf, wordingsOf } from './query-splits';
import { searchWords, type Words } from './search-key';

/**
 * Tries the ways to read a query, from the surest to the loosest. None of them ignores where the
 * place is said to be, so "Baden, Austria" never finds the Baden in Switzerland.
 */
export function search(find: NameLookups, query: string): Place | undefined {
  // A name can hold commas and fillers of its own.
  const typed = searchWords(query);
  const named = find.byName(typed);
  if (named) return named;

  const wordings = wordingsOf(query);
  return (
    firstFound(wordings, (words) => byNames(find, words)) ??
    firstFound(wordings, (words) => byNamesAndArea(find, words)) ??
    find.startingWith(typed)
  );
}

function byNames(find: NameLookups, words: Words): Place | undefined {
  const splits = splitsOf(words);
  return (
    // "Rigi"
    find.byName(words) ??
    // "Rothorn, Valais"
    firstFound(splits, ({ first, second }) => find.inArea(first, second)) ??
    // "Pilatus, Lucerne" and "Grindelwald First"
    firstFound(splits, ({ first, second }) => byNeighbours(find, first, second))
  );
}

/**
 * Any of those, and then an area: "Rothorn Valais Switzerland". The place need only touch the area,
 * because GeoNames files a peak on a border under one side.
 */
function byNamesAndArea(find: NameLookups, words: Words): Place | undefined {
  return firstFound(splitsOf(words), ({ first, second: area }) => {
    const place = find.mayBeArea(area) ? byNames(find, first) : undefined;
    return place && find.touchesArea(place, area) ? place : undefined;
  });
}

function firstFound<Way>(ways: Way[], attempt: (way: Way) => Place | undefined): Place | undefined {
  for (const way of ways) {
    const place = attempt(way);
    if (place) return place;
  }
  return undefined;
}
