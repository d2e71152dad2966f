import { clothingTips } from '../utils/clothing';
import { minutesToBurn, uvTips } from '../utils/uv';

const STILL = { windMs: 0, precipMm: 0 };

test('clothing changes at each 5 °C, and not between', () => {
  expect(clothingTips(5, STILL)).toEqual(clothingTips(9.9, STILL));
  expect(clothingTips(5, STILL)).not.toEqual(clothingTips(4.9, STILL));
});

test('wind and rain each add a tip', () => {
  expect(clothingTips(10, { windMs: 8, precipMm: 0.1 }).slice(1)).toEqual([
    expect.stringContaining('windproof'),
    expect.stringContaining('waterproofs'),
  ]);
});

test('each darker skin type takes longer to burn', () => {
  const minutes = [1, 2, 3, 4, 5, 6].map((skinType) => minutesToBurn(8, skinType));

  expect(minutes).toEqual([12.5, 20, 25, 32.5, 50, 75]);
});

test('there is no burn time below UV index 1', () => {
  expect([minutesToBurn(0.9, 3), minutesToBurn(1, 3)]).toEqual([null, 200]);
});

test('the burn time is worded as a rough estimate', () => {
  expect(uvTips(8, 3)[0]).toMatch(/about 25 min.+rough estimate/);
});
