import { z } from 'zod';
import { describeIssues, latitudeText, longitudeText, numberText } from '../validation';

/** The readme.txt in each dump describes them. */
const COLUMN_COUNT = 19;

const numberOrEmpty = z.preprocess((text) => (text === '' ? null : text), numberText.nullable());
const commaList = z.string().transform((list) => list.split(',').filter(Boolean));

const rowSchema = z.object({
  name: z.string(),
  asciiName: z.string(),
  alternateNames: commaList,
  lat: latitudeText,
  lon: longitudeText,
  featureClass: z.string(),
  featureCode: z.string(),
  country: z.string(),
  /** For a place on a border. Most such places lack it. */
  borderCountries: commaList,
  admin1: z.string(),
  population: numberOrEmpty,
  elevation: numberOrEmpty,
  dem: numberOrEmpty,
  timeZone: z.string(),
});

export type GeoNamesRow = z.infer<typeof rowSchema>;

export function parseRow(line: string, lineNumber: number): GeoNamesRow {
  // The format has no quoting: quote marks and commas are part of a name.
  const fields = line.split('\t').map((field) => field.trim());
  if (fields.length !== COLUMN_COUNT) {
    throw new Error(
      `Line ${lineNumber}: expected ${COLUMN_COUNT} tab-separated columns, ` +
        `found ${fields.length}. Is this a whole, unzipped GeoNames dump?`,
    );
  }

  const row = rowSchema.safeParse({
    name: fields[1],
    asciiName: fields[2],
    alternateNames: fields[3],
    lat: fields[4],
    lon: fields[5],
    featureClass: fields[6],
    featureCode: fields[7],
    country: fields[8],
    borderCountries: fields[9],
    admin1: fields[10],
    population: fields[14],
    elevation: fields[15],
    dem: fields[16],
    timeZone: fields[17],
  });
  if (!row.success) throw new Error(`Line ${lineNumber}: ${describeIssues(row.error)}`);
  return row.data;
}
