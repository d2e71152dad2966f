import { riseBetweenM } from '../utils/rise';

const HOUR_MS = 3_600_000;
const START = {
  ts: 0,
  autoAltM: 2000,
  baroAltM: 1900,
  altOffsetM: 0,
  errorM: 8,
  source: 'calibrated',
};

test.each([
  ['a storm is no rise', { ts: 3 * HOUR_MS, baroAltM: 2000 }, 0],
  ['a climb in warm air counts in full', { ts: HOUR_MS / 6, autoAltM: 3060, baroAltM: 2900 }, 1060],
  ['a corrected calibration is no rise', { ts: HOUR_MS / 6, autoAltM: 2275 }, 0],
  [
    'an expired calibration is no descent',
    { ts: 48 * HOUR_MS, autoAltM: 1900, source: 'uncalibrated' },
    0,
  ],
  ['a known altitude is no rise', { altOffsetM: 100 }, 0],
  [
    'without a pressure, the altitudes decide',
    { autoAltM: 2300, baroAltM: null, source: 'gps' },
    300,
  ],
])('%s', (_title, change, riseM) => {
  expect(riseBetweenM(START, { ...START, ...change })).toBe(riseM);
});
