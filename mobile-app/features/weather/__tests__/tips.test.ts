import { clothingTips } from '../utils/clothing';
import { describeComfortTrend, personalFeelsC } from '../utils/comfort';
import { minutesToBurn, uvTips } from '../utils/uv';

const STILL = { windMs: 0, precipMm: 0 };
const rated = (...ratings) => ratings.map((rating) => ({ rating }));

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

test.each([
  [1, 12.5],
  [2, 20],
  [3, 25],
  [4, 32.5],
  [5, 50],
  [6, 75],
])('skin type %d burns in %d minutes at UV index 8', (skinType, minutes) => {
  expect(minutesToBurn(8, skinType)).toBe(minutes);
});

test('there is no burn time below UV index 1', () => {
  expect([minutesToBurn(0.9, 3), minutesToBurn(1, 3)]).toEqual([null, 200]);
});

test('the burn time is worded as a rough estimate', () => {
  expect(uvTips(8, 3)[0]).toMatch(/about 25 min.+rough estimate/);
});

test.each([
  [14, 17],
  [15, 13.5],
])('with no entries, %d °C feels like %d °C to a hardy user', (feelsC, personalC) => {
  expect(personalFeelsC(feelsC, { coldTolerance: 2, heatTolerance: 1 }, [])).toBe(personalC);
});

test('the mean comfort rating replaces the tolerances', () => {
  expect(personalFeelsC(10, { coldTolerance: 2, heatTolerance: 0 }, rated(-2, 0))).toBe(8.5);
});

test.each([
  [rated(1, 1), /after 6 entries/],
  [rated(-1, -2, -1, 0, 0, 0), /colder/],
  [rated(1, 1, 0, 0, 0, 0), /warmer/],
  [rated(1, 0, 0, 0, 0, 0), /much as you did/],
])('the comfort trend of %j matches %s', (entries, trend) => {
  expect(describeComfortTrend(entries)).toMatch(trend);
});
