import { readFileSync } from 'node:fs';
import { toDeviceFix } from '@/features/shared';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';

/** A sensor can give NaN, so a trace may hold it. Any other text is a mistake in the file. */
const sensed = z
  .union([z.literal('NaN').transform(Number), z.coerce.number()], 'Not a number')
  .optional();

const rowSchema = z.strictObject({
  t: z.coerce.number('Not a time in Unix seconds'),
  pressureHpa: sensed,
  lat: sensed,
  lon: sensed,
  accuracyM: sensed,
  speedMs: sensed,
  gpsAltM: sensed,
  gpsEllipsoidAltM: sensed,
  gpsAltAccuracyM: sensed,
  action: z.string().optional(),
});

export type TraceRow = z.infer<typeof rowSchema>;

export function readTrace(path: string): TraceRow[] {
  const records = parse<Record<string, string>>(readFileSync(path), {
    columns: true,
    bom: true,
    trim: true,
    skipEmptyLines: true,
  });
  return records.map((record, index) => {
    const filledCells = Object.entries(record).filter(([, cell]) => cell !== '');
    const { data, error } = rowSchema.safeParse(Object.fromEntries(filledCells));
    if (error) throw new Error(`Row ${index + 1} of ${path}:\n${z.prettifyError(error)}`);
    return data;
  });
}

export function fixOf(row: TraceRow) {
  if (row.lat === undefined || row.lon === undefined) return undefined;
  const coords = {
    latitude: row.lat,
    longitude: row.lon,
    accuracy: row.accuracyM,
    altitude: row.gpsAltM ?? row.gpsEllipsoidAltM,
    altitudeAccuracy: row.gpsAltAccuracyM,
    speed: row.speedMs,
  };
  return toDeviceFix(
    { timestamp: row.t * 1000, coords },
    row.gpsAltM === undefined ? 'ellipsoid' : 'seaLevel',
  );
}
