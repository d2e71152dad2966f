import { normalizedInnovation, predict, reinitialize, update } from '../utils/kalman-filter';

const START = {
  state: { level: 100, rate: 2 },
  covariance: { level: { level: 16, rate: 0 }, rate: { level: 0, rate: 1 } },
};
const THREE_SECONDS = { level: { level: 1, rate: 3 }, rate: { level: 0, rate: 1 } };
const NO_NOISE = { level: 0, rate: 0 };

test('a measurement as sure as the estimate moves it half way, and halves its variance', () => {
  const { state, covariance } = update(START, { of: 'level', value: 110, variance: 16 });

  expect([state.level, covariance.level.level]).toEqual([105, 8]);
});

test('a prediction adds the rate’s doubt and the process noise to the level’s', () => {
  expect(predict(START, THREE_SECONDS, { level: 5, rate: 0 })).toEqual({
    state: { level: 106, rate: 2 },
    covariance: { level: { level: 30, rate: 3 }, rate: { level: 3, rate: 1 } },
  });
});

test('a level found higher than its rate foresaw raises the rate', () => {
  const later = predict(START, THREE_SECONDS, NO_NOISE);

  expect(update(later, { of: 'level', value: 116, variance: 5 }).state.rate).toBe(3);
});

test('an innovation is measured against both doubts together', () => {
  expect(normalizedInnovation(START, { of: 'level', value: 90, variance: 9 })).toBe(2);
});

test('an element that was started afresh no longer pulls the others along', () => {
  const later = predict(START, THREE_SECONDS, NO_NOISE);
  const afresh = reinitialize(later, { of: 'level', value: 0, variance: 4 });

  expect(update(afresh, { of: 'level', value: 50, variance: 4 }).state).toEqual({
    level: 25,
    rate: 2,
  });
});
