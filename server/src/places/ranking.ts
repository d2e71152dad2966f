import type { PlaceRecord } from './place';
import { keyOf, searchKey, searchWords } from './search-key';

/** A city beats a town even by an alternate name: "Geneva" is Genève, not the town in Illinois. */
const CITY_POPULATION = 50_000;
/** A town beats a mountain of its name. A smaller settlement, such as the hamlet Rigi, does not. */
const TOWN_POPULATION = 10_000;

const TIERS = [
  'city',
  'town',
  'mountain',
  'settlement',
  'landscape',
  'building',
  'district',
] as const;

/** Each tier has two ranks: one for main names, then one for alternate names. */
const RANKS_PER_TIER = 2;

/** Puts the end of a name ("Bernina" of "Piz Bernina") behind every whole name. */
const ENDING_PENALTY = TIERS.length * RANKS_PER_TIER;

/** Every key that finds the place, with its rank. Under one key, the lowest rank wins. */
export function rankedKeys(place: PlaceRecord): Map<string, number> {
  const mainRank = TIERS.indexOf(tierOf(place)) * RANKS_PER_TIER;
  const mainNames = [place.name, place.asciiName, spellOutUmlauts(place.name)];

  // Worst first, so that a key that comes twice keeps its better rank.
  const ranks = new Map<string, number>();
  for (const key of endingKeys(place.name)) ranks.set(key, mainRank + ENDING_PENALTY);
  for (const name of place.alternateNames) ranks.set(searchKey(name), mainRank + 1);
  for (const name of new Set(mainNames)) ranks.set(searchKey(name), mainRank);
  ranks.delete('');
  return ranks;
}

/** The places file keeps no kinds, but a rank tells its tier. */
function tierAt(rank: number) {
  const wholeNameRank = rank % ENDING_PENALTY;
  return TIERS[Math.floor(wholeNameRank / RANKS_PER_TIER)];
}

export function isSettlementRank(rank: number): boolean {
  const tier = tierAt(rank);
  return tier === 'city' || tier === 'town' || tier === 'settlement';
}

export function isDistrictRank(rank: number): boolean {
  return tierAt(rank) === 'district';
}

export function isWholeNameRank(rank: number): boolean {
  return rank < ENDING_PENALTY;
}

function tierOf({ kind, population }: PlaceRecord): (typeof TIERS)[number] {
  if (kind !== 'settlement' || population < TOWN_POPULATION) return kind;
  return population < CITY_POPULATION ? 'town' : 'city';
}

// One alternate name counts for 100 inhabitants, and for more than any height in metres.
const FAME_PER_NAME = 10_000;
const FAME_PER_INHABITANT = 100;

/** Decides within a rank. The number of alternate names is GeoNames' only sign of a famous peak. */
export function fame({ alternateNames, population, elevationM }: PlaceRecord): number {
  return (
    alternateNames.length * FAME_PER_NAME + population * FAME_PER_INHABITANT + (elevationM ?? 0)
  );
}

/** GeoNames' ASCII name does this for some places (Moench) and not for others (Lutschental). */
function spellOutUmlauts(name: string): string {
  return name.normalize('NFD').replace(/([aou])\u0308/gi, '$1e');
}

function endingKeys(name: string): string[] {
  const laterWords = searchWords(name).slice(1);
  return laterWords.map((_, start) => keyOf(laterWords.slice(start)));
}
