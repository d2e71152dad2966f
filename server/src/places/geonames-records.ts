import { tzOffset } from '@date-fns/tz';
import { LRUCache } from 'lru-cache';
import { countryName } from './country-name';
import type { GeoNamesRow } from './geonames-row';
import type { AreaRecord, PlaceKind, PlaceRecord } from './place';

/** Matched against "class.code", in order. The rest (houses, hotels, bus stops) is left out. */
const KINDS: [RegExp, PlaceKind][] = [
  [/^T\.(PK|PKS|MT|MTS|VLC)$/, 'mountain'],
  // Historical, abandoned and destroyed settlements can be visited, but name no one's position.
  [/^P\.PPL[HQW]$/, 'landscape'],
  [/^P\./, 'settlement'],
  // Valleys and regions, like districts, say where something is: "Pontresina, Engadin".
  [/^(T\.VAL|L\.RGN|L\.AREA)$/, 'district'],
  // Other terrain and parks; lakes, reservoirs, glaciers, waterfalls and fjords.
  [/^[TL]\.|^H\.(LK|LKS|LKC|RSV|GLCR|FLLS|FJD)$/, 'landscape'],
  // Huts, inns, resorts, viewpoints, observatories, towers, stations, castles and monasteries.
  [/^S\.(HUT|RHSE|RSRT|OBPT|OBS|TOWR|RSTN|CSTL|MSTY)$/, 'building'],
  [/^A\.ADM[1-4]$/, 'district'],
];

/** Every kind of political entity but a historical one. */
const COUNTRY_FEATURE = /^PCL(?!H)/;
const REGION_FEATURE = 'ADM1';

const UNKNOWN_DEM = -9999;

/** Null for a row that is no destination, or that lacks the country and clock to describe one. */
export function toPlaceRecord(row: GeoNamesRow): PlaceRecord | null {
  const kind = kindOf(row);
  if (!kind || !row.name || !row.country || !isKnownTimeZone(row.timeZone)) return null;
  return {
    kind,
    name: row.name,
    asciiName: row.asciiName,
    alternateNames: [...row.alternateNames, ...namesAcrossBorder(row)],
    lat: row.lat,
    lon: row.lon,
    elevationM: bestElevationM(row),
    country: row.country,
    admin1: row.admin1,
    timeZone: row.timeZone,
    population: row.population ?? 0,
  };
}

/** Null for a row that is neither a country of today nor one of its regions. */
export function toAreaRecord(row: GeoNamesRow): AreaRecord | null {
  const isCountry = COUNTRY_FEATURE.test(row.featureCode);
  if (!isCountry && row.featureCode !== REGION_FEATURE) return null;
  return {
    names: [row.name, row.asciiName, ...row.alternateNames],
    country: row.country,
    admin1: isCountry ? null : row.admin1,
  };
}

function kindOf({ featureClass, featureCode }: GeoNamesRow): PlaceKind | undefined {
  for (const [pattern, kind] of KINDS) {
    if (pattern.test(`${featureClass}.${featureCode}`)) return kind;
  }
  return undefined;
}

/** Lets "Matterhorn, Italy" be found among the places of Switzerland alone. */
function namesAcrossBorder({ name, country, borderCountries }: GeoNamesRow): string[] {
  const otherCountries = borderCountries.filter((code) => code !== country);
  return otherCountries.map((code) => `${name}, ${countryName(code)}`);
}

/** The terrain model cuts summits down, so it only fills in for a missing height or a false 0. */
function bestElevationM({ elevation, dem }: GeoNamesRow): number | null {
  if (elevation !== null && elevation !== 0) return elevation;
  return dem === UNKNOWN_DEM ? null : dem;
}

/** Remembered, because the check is slow and millions of rows share a few hundred zones. */
const timeZoneChecks = new LRUCache<string, boolean>({
  max: 1000,
  memoMethod: (name) => name !== '' && !Number.isNaN(tzOffset(name, new Date(0))),
});

const isKnownTimeZone = (name: string) => timeZoneChecks.memo(name);
