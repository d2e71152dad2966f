import { bubblePlace, tiltOf } from '../utils/tilt';

test('raising the right edge 10° moves the bubble right', () => {
  expect(bubblePlace(tiltOf({ x: 0.1736, y: 0, z: 0.9848 }))).toEqual({
    x: expect.closeTo(0.5),
    y: expect.closeTo(0),
  });
});

test('raising the top edge 10° moves the bubble up the screen', () => {
  expect(bubblePlace(tiltOf({ x: 0, y: 0.1736, z: 0.9848 }))).toEqual({
    x: expect.closeTo(0),
    y: expect.closeTo(-0.5),
  });
});

test('the bubble stops at the rim', () => {
  const { x, y } = bubblePlace({ rightDeg: 40, topDeg: 30 });

  expect(Math.hypot(x, y)).toBeCloseTo(1);
});
