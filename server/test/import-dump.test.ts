import assert from 'node:assert/strict';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { test } from 'node:test';
import { importDump } from '../src/places/import-dump';
import { gazetteerOf, openGazetteer, row, writeDump } from './support/places';

for (const [rule, heights, elevationM] of [
  ['prefers the surveyed height', { elevation: 4478, dem: 4313 }, 4478],
  ['takes the terrain model for an empty height', { elevation: '', dem: 1845 }, 1845],
  ['takes the terrain model for a false 0', { elevation: 0, dem: 420 }, 420],
  ['reads -9999 as an unknown height', { elevation: '', dem: -9999 }, null],
]) {
  test(rule, async () => {
    const gazetteer = await gazetteerOf(row('Horn', 'T.PK', heights));

    assert.equal(gazetteer.search('Horn').elevationM, elevationM);
  });
}

test('keeps quote marks and commas in a name', async () => {
  const gazetteer = await gazetteerOf(row('"Alte" Burg, Turm', 'S.CSTL'));

  assert.equal(gazetteer.search('alte burg, turm').name, '"Alte" Burg, Turm');
});

test('reads a dump saved with a byte order mark, CRLF and blank lines', async () => {
  const paths = writeDump([`\uFEFF${row('Rigi')}\r`, '\r', `${row('Eiger')}\r`, '']);

  assert.equal((await importDump(paths)).places, 2);
});

test('leaves out hotels, and places without a known time zone', async () => {
  const paths = writeDump([
    row('Rigi'),
    row('Eiger', 'S.HTL'),
    row('Reef', 'T.PK', { zone: '' }),
    row('Olympus', 'T.PK', { zone: 'Mars/Tharsis' }),
  ]);

  assert.deepEqual(await importDump(paths), { lines: 4, places: 1 });
});

test('reports progress every 50,000 lines', async () => {
  const paths = writeDump([...Array(49_999).fill(''), row('Rigi'), row('Eiger')]);
  const reports = [];

  await importDump({ ...paths, onProgress: (counts) => reports.push(counts) });

  assert.deepEqual(reports, [{ lines: 50_000, places: 1 }]);
});

test('replaces the old places, while a server that has them open keeps them', async () => {
  const paths = writeDump([row('Rigi')]);
  await importDump(paths);
  const running = openGazetteer(paths.placesPath);

  writeFileSync(paths.dumpPath, row('Eiger'));
  await importDump(paths);

  assert.equal(running.search('Rigi').name, 'Rigi');
  assert.equal(openGazetteer(paths.placesPath).search('Rigi'), undefined);
});

for (const [fault, lines, message, options] of [
  [
    'a line cut short',
    [row('Rigi'), '2\tEiger'],
    /Line 2: expected 19 tab-separated columns, found 2/,
  ],
  ['a decimal comma', [row('Rigi', 'T.PK', { lat: '47,05' })], /Line 1: lat must be a number/],
  ['an empty dump', [], /holds no places/],
  ['a missing dump', [], /no such file/, { dumpPath: 'missing.txt' }],
  ['an interruption', [row('Rigi')], /aborted/, { signal: AbortSignal.abort() }],
]) {
  test(`fails on ${fault}, and leaves the old file whole`, async () => {
    const paths = writeDump(lines);
    writeFileSync(paths.placesPath, 'the old places');

    await assert.rejects(importDump({ ...paths, ...options }), message);

    assert.equal(readFileSync(paths.placesPath, 'utf8'), 'the old places');
    assert.deepEqual(readdirSync(paths.folder), ['dump.txt', 'places.db']);
  });
}

for (const encoding of ['latin1', 'utf16le']) {
  test(`refuses a dump saved as ${encoding}, whose accents would be lost`, async () => {
    const paths = writeDump([]);
    writeFileSync(paths.dumpPath, row('Säntis'), encoding);

    await assert.rejects(importDump(paths), /Line 1 is not UTF-8/);
  });
}

test('a missing places file is refused, not created', () => {
  const { folder, placesPath } = writeDump([]);

  assert.throws(() => openGazetteer(placesPath), /npm run import-places/);
  assert.deepEqual(readdirSync(folder), ['dump.txt']);
});

test('a file that the importer did not write is refused', () => {
  assert.throws(() => openGazetteer(writeDump([row('Rigi')]).dumpPath), /not a places file/);
  assert.throws(() => openGazetteer(writeDump([]).dumpPath), /not a places file/);
});
