import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createGazetteer } from '../../src/places/gazetteer';
import { importDump } from '../../src/places/import-dump';
import { openPlacesFile } from '../../src/places/places-file';

const root = mkdtempSync(join(tmpdir(), 'hypso test #'));
process.on('exit', () => rmSync(root, { recursive: true }));

/** A line of a GeoNames dump. */
export function row(name, feature = 'T.PK', details = {}) {
  const { ascii = name, aka = '', lat = 46.5, lon = 8, country = 'CH', admin1 = 'BE' } = details;
  const { population = 0, elevation = '', dem = 1000, zone = 'Europe/Zurich' } = details;
  const what = [1, name, ascii, aka, lat, lon, ...feature.split('.')];
  const where = [country, details.border ?? '', admin1, '', '', ''];
  return [...what, ...where, population, elevation, dem, zone, '2026-01-01'].join('\t');
}

export function writeDump(lines) {
  const folder = mkdtempSync(join(root, 'case-'));
  const dumpPath = join(folder, 'dump.txt');
  writeFileSync(dumpPath, lines.join('\n'));
  return { folder, dumpPath, placesPath: join(folder, 'places.db') };
}

export function openGazetteer(placesPath) {
  return createGazetteer(openPlacesFile(placesPath));
}

export async function gazetteerOf(...lines) {
  const paths = writeDump(lines);
  await importDump(paths);
  return openGazetteer(paths.placesPath);
}
