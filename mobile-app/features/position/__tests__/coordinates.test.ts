import { assert, double, property } from 'fast-check';
import { distanceBetweenM, formatDecimal, formatDms } from '../utils/coordinates';

test('seconds of arc carry into minutes and degrees', () => {
  expect(formatDms({ lat: 46.999999, lon: 7.9811 })).toBe('47°00′00.0″N 7°58′52.0″E');
});

test('less than a degree south and west keeps its hemispheres', () => {
  expect(formatDms({ lat: -0.75, lon: -0.1 })).toBe('0°45′00.0″S 0°06′00.0″W');
});

test('no position shows 60 minutes or seconds', () => {
  assert(
    property(double({ min: -90, max: 90, noNaN: true }), (degrees) => {
      expect(formatDms({ lat: degrees, lon: 2 * degrees })).not.toMatch(/60′|60\.0″/);
    }),
    { seed: 1 },
  );
});

test('a hair west of Greenwich has no minus sign', () => {
  expect(formatDecimal({ lat: -33.9, lon: -0.00001 })).toBe('-33.9000, 0.0000');
});

test('distance goes the short way over the date line', () => {
  expect(distanceBetweenM({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 })).toBeNear(111_195, 1);
});
