import { writeFileSync } from 'node:fs';
import { scratchFile } from '@/test/scratch-file';
import { replay } from '../replay';
import { readTrace } from '../trace';

async function replayed(...lines) {
  const path = scratchFile();
  writeFileSync(path, lines.join('\r\n'));

  const shown = [];
  for await (const line of replay(readTrace(path))) shown.push(line);
  return shown;
}

test('columns may be missing or in any order', async () => {
  expect(await replayed('\ufeffpressureHpa, t', '700, 100', '')).toMatchObject([
    { t: 100, source: 'uncalibrated', risk: 'high', dms: null },
  ]);
});

test('a known altitude and a relaunch go through the app’s storage', async () => {
  const shown = await replayed(
    't,pressureHpa,action',
    '1,850,',
    '2,850,known-altitude=1524',
    '60,850,relaunch',
  );

  expect(shown[2].altitudeM).toBeCloseTo(1524);
});

test('a cell that is not a number is refused with its row', async () => {
  await expect(replayed('t,pressureHpa', '1,700', '2,high')).rejects.toThrow(
    /Row 2.+Not a number.+pressureHpa/s,
  );
});

test('an unknown action is refused', async () => {
  await expect(replayed('t,action', '1,fly')).rejects.toThrow('Unknown action: fly');
});

test('a misspelt column is refused, not taken for a silent sensor', async () => {
  await expect(replayed('t,pressure', '1,700')).rejects.toThrow(/"pressure"/);
});
