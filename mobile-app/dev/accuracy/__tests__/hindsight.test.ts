import { standardPressureHpa } from '@/features/altimeter';
import { addHindsight } from '../hindsight';
import { rowsOf } from './rows';

function worstMissM(rows) {
  const misses = addHindsight(rows).map(({ trueM }, index) => Math.abs(trueM - rows[index].trueM));
  return Math.max(...misses);
}

test('weather that sets in after an hour is not taken for a climb', () => {
  const rows = rowsOf(7200, (t) => ({
    pressureHpa: standardPressureHpa(1000) - Math.max(0, t - 3600) / 1000,
  }));

  expect(worstMissM(rows)).toBeLessThan(0.1);
});

test('a hill that warm air shrinks on the barometer keeps its height', () => {
  const rows = rowsOf(1200, (t) => {
    const aboveM = 600 - Math.abs(t - 600);
    const trueM = 1000 + aboveM;
    return { trueM, gpsAltM: trueM, pressureHpa: standardPressureHpa(1000 + 0.95 * aboveM) };
  });

  expect(worstMissM(rows)).toBeLessThan(0.1);
});

test('GPS that strays for minutes does not move the yardstick', () => {
  const rows = rowsOf(1800, (t) => (t > 600 && t < 800 ? { gpsAltM: 1200 } : {}));

  expect(worstMissM(rows)).toBeLessThan(0.5);
});

test('rows long after the last GPS height have no yardstick', () => {
  const rows = rowsOf(1800, (t) => (t > 600 ? { lat: undefined } : {}));

  expect(addHindsight(rows).at(-1).trueM).toBeUndefined();
});
