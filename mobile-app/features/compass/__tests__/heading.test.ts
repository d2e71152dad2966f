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
  ['clockwise past north', 350, 10, 20],
  ['anticlockwise past north', 10, 350, -20],
  ['from a dial that has gone round twice', -725, 0, 5],
])('a turn takes the short way %s', (_way, from, to, turn) => {
  expect(shortestTurnDeg(from, to)).toBe(turn);
});

test.each([
  ['is never written as 360°', 359.6, '0° N'],
  ['is never negative', -7, '353° N'],
  ['names its nearest point', 210, '210° SW'],
])('a heading %s', (_rule, degrees, text) => {
  expect(formatHeading(degrees)).toBe(text);
});

test.each([
  ['weaker than the Earth’s anywhere is disturbed', 21.9, true],
  ['as weak as the Earth’s weakest is sound', 22, false],
  ['as strong as the Earth’s strongest is sound', 67, false],
  ['stronger than the Earth’s anywhere is disturbed', 67.1, true],
])('a field %s', (_rule, strengthUt, expected) => {
  expect(isDisturbed(strengthUt)).toBe(expected);
});
