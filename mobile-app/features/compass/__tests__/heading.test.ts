import { assert, integer, property } from 'fast-check';
import { formatHeading, isDisturbed, magneticHeadingDeg, shortestTurnDeg } from '../utils/heading';

const sin = (degrees) => Math.sin((degrees * Math.PI) / 180);
const cos = (degrees) => Math.cos((degrees * Math.PI) / 180);

test('facing east with the top raised 40° reads 90°', () => {
  expect(
    formatHeading(magneticHeadingDeg({ x: -22, y: -27, z: -32.2 }, { x: 0, y: 0.643, z: 0.766 })),
  ).toBe('90° E');
});

test('raising the phone, up to upright, never changes the heading', () => {
  assert(
    property(integer({ min: 0, max: 359 }), integer({ min: -60, max: 90 }), (heading, pitch) => {
      const raised = ({ x, y, z }) => ({
        x,
        y: y * cos(pitch) + z * sin(pitch),
        z: z * cos(pitch) - y * sin(pitch),
      });
      const field = raised({ x: -22 * sin(heading), y: 22 * cos(heading), z: -42 });

      expect(
        shortestTurnDeg(heading, magneticHeadingDeg(field, raised({ x: 0, y: 0, z: 1 }))),
      ).toBeCloseTo(0);
    }),
    { seed: 1 },
  );
});

test('rolling the phone does not change the heading', () => {
  const rolled = ({ x, y, z }) => ({
    x: x * cos(30) + z * sin(30),
    y,
    z: z * cos(30) - x * sin(30),
  });

  expect(
    magneticHeadingDeg(rolled({ x: -22, y: 0, z: -42 }), rolled({ x: 0, y: 0, z: 1 })),
  ).toBeCloseTo(90);
});

test.each([
  [350, 10, 20],
  [10, 350, -20],
  [-725, 0, 5],
])('from %d° to %d° is a turn of %d°', (from, to, turn) => {
  expect(shortestTurnDeg(from, to)).toBe(turn);
});

test.each([
  [359.6, '0° N'],
  [-7, '353° N'],
  [225, '225° SW'],
])('%d° is written %s', (degrees, text) => {
  expect(formatHeading(degrees)).toBe(text);
});

test.each([
  [21.9, true],
  [22, false],
  [67, false],
  [67.1, true],
])('a field of %d µT is disturbed: %p', (z, expected) => {
  expect(isDisturbed({ x: 0, y: 0, z })).toBe(expected);
});
