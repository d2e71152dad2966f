import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { importDump } from '../src/places/import-dump';
import { currentAnswer, hourlyAnswer, startForecastServer } from './support/forecast-server';
import { openGazetteer, row, writeDump } from './support/places';

function run(t, args, env = {}) {
  const child = spawn(process.execPath, ['--import', 'tsx', ...args], {
    cwd: new URL('..', import.meta.url),
    env: { HOST: '127.0.0.1', PORT: '0', ...env },
  });
  t.after(() => child.kill());
  return { child, exitCode: once(child, 'exit').then(([code]) => code) };
}

async function addressOf(child) {
  for await (const line of createInterface(child.stdout)) return /http:[/\d.:]+/.exec(line)[0];
  throw new Error(await text(child.stderr));
}

async function startRelease(t, respond) {
  const paths = writeDump([row('Zugspitze', 'T.MT', { country: 'DE', admin1: '02' })]);
  await importDump(paths);
  const { origin } = await startForecastServer(t, respond);
  const server = run(t, ['src/main.ts'], { FORECAST_URL: origin, PLACES_DB: paths.placesPath });
  return { ...server, address: await addressOf(server.child) };
}

test('the release entry names each missing setting, and exits with 1', async (t) => {
  const { child, exitCode } = run(t, ['src/main.ts']);

  assert.match(await text(child.stderr), /PLACES_DB is required\. FORECAST_URL is required\./);
  assert.equal(await exitCode, 1);
});

test('the release entry serves imported places, without their numbered regions', async (t) => {
  const { address } = await startRelease(t, (query) => hourlyAnswer(query));

  const { destination, country, region } = await (
    await fetch(`${address}/glow?q=zugspitze`)
  ).json();

  assert.deepEqual([destination, country, region], ['Zugspitze', 'DE', null]);
});

test(
  'on SIGTERM the release entry finishes its requests and exits',
  { timeout: 30_000 },
  async (t) => {
    const { child, address, exitCode } = await startRelease(t, () => {
      child.kill('SIGTERM');
      return setTimeout(200, currentAnswer());
    });

    const weather = await (await fetch(`${address}/weather?lat=46&lon=8`)).json();

    assert.equal(weather.feelsC, -4);
    assert.equal(await exitCode, 0);
  },
);

test('the importer reads relative paths from where npm was run', async (t) => {
  const { folder, placesPath } = writeDump([row('Rigi')]);

  const { exitCode } = run(t, ['src/import-places.ts', 'dump.txt'], {
    INIT_CWD: folder,
    PLACES_DB: 'places.db',
  });

  assert.equal(await exitCode, 0);
  assert.equal(openGazetteer(placesPath).search('rigi').name, 'Rigi');
});

test('the dev entry prints its address and lets a browser read a full week', async (t) => {
  const address = await addressOf(run(t, ['dev/main.ts']).child);

  const response = await fetch(`${address}/glow?q=Rigi`, {
    headers: { origin: 'http://localhost:8081' },
  });

  assert.equal(response.headers.get('access-control-allow-origin'), '*');
  const { days } = await response.json();
  assert.equal(days.filter((day) => day.seaCloudsPct !== null).length, 7);
});

test("the dev entry starts the week on a simulated phone's day", async (t) => {
  const address = await addressOf(run(t, ['dev/main.ts']).child);
  const clockAheadMs = Date.parse('2031-07-10T12:00Z') - Date.now();

  const response = await fetch(`${address}/glow?q=Rigi&clockAheadMs=${clockAheadMs}`);

  assert.equal((await response.json()).days[0].date, '2031-07-10');
});
