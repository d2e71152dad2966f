import type { Site } from '../position';

export type PlaceKind = 'mountain' | 'settlement' | 'landscape' | 'building' | 'district';

export interface Place extends Site {
  name: string;
  /** ISO 3166 code. */
  country: string;
  /** GeoNames' code for the state or canton: letters in some countries, digits in most. */
  admin1: string;
  /** IANA name. */
  timeZone: string;
}

/** A place, with what is needed to index and rank it. */
export interface PlaceRecord extends Place {
  kind: PlaceKind;
  asciiName: string;
  alternateNames: string[];
  population: number;
}

/** A country, or one of its regions, whose name can narrow a search: "Paris, Texas". */
export interface AreaRecord {
  names: string[];
  country: string;
  /** Null for the whole country. */
  admin1: string | null;
}
