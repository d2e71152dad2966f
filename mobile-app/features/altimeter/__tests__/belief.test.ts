import { believe, carry, coast, fade, observe, replace } from '../utils/belief';

const start = believe({ level: { value: 100, variance: 16 }, rate: { value: 2, variance: 1 } });

test('a measurement as sure as the belief moves it half way, and halves its variance', () => {
  const { best, covariance } = observe(start, 'level', { value: 110, variance: 16 });

  expect([best.level, covariance.level.level]).toEqual([105, 8]);
});

test('carrying a rate into a level carries its doubt too', () => {
  const { best, covariance } = carry(start, 'rate', 'level', 3);

  expect([best.level, covariance.level.level]).toEqual([106, 25]);
});

test('a level found higher than its rate foresaw raises the rate', () => {
  const later = carry(start, 'rate', 'level', 3);

  expect(observe(later, 'level', { value: 116, variance: 5 }).best.rate).toBe(3);
});

test('a quantity that has faded away is 0 give or take its spread', () => {
  const { best, covariance } = fade(start, 'rate', 0, 5);

  expect([best.rate, covariance.rate.rate]).toEqual([0, 25]);
});

test('a rate is followed no longer than it typically lasts', () => {
  const trend = { level: 'level', rate: 'rate', spread: 1, memoryS: 10 };

  expect(coast(start, trend, 1000).best.level).toBeCloseTo(120);
});

test('a replaced quantity no longer pulls the others along', () => {
  const replaced = replace(carry(start, 'rate', 'level', 3), 'level', { value: 0, variance: 4 });

  expect(observe(replaced, 'level', { value: 50, variance: 4 }).best).toEqual({
    level: 25,
    rate: 2,
  });
});
