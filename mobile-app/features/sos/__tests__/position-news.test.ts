import { findPositionNews } from '../utils/position-news';

const OPENED_TS = 10_000_000;
const METRES_PER_DEGREE = 111_195;

const fixAt = (ts, { northM = 0, accuracyM = 8 } = {}) => ({
  ts,
  lat: 46 + northM / METRES_PER_DEGREE,
  lon: 8,
  accuracyM,
});

test.each([
  ['jitter at rest is no news', {}, { northM: 20 }, null],
  ['a walk out of earshot is a change', {}, { northM: 80 }, 'moved'],
  ['a sharp fix after a rough one is better', { accuracyM: 3000 }, {}, 'better'],
  ['a fix with a ± after one without is better', { accuracyM: null }, {}, 'better'],
  ['a sharper fix after a good one is no news', { accuracyM: 20 }, { accuracyM: 4 }, null],
  ['a slightly less rough fix is no news', { accuracyM: 3000 }, { accuracyM: 2500 }, null],
  ['a rough fix that still covers the spot is no news', {}, { northM: 900, accuracyM: 3000 }, null],
])('%s', (_rule, before, after, news) => {
  const opened = { now: OPENED_TS, fix: fixAt(OPENED_TS, before) };

  expect(findPositionNews(opened, fixAt(OPENED_TS + 60_000, after))).toBe(news);
});

test('any fix is better than "Position unknown"', () => {
  expect(findPositionNews({ now: OPENED_TS, fix: null }, fixAt(OPENED_TS))).toBe('better');
});

describe('after a message with an hour-old position', () => {
  const opened = { now: OPENED_TS, fix: fixAt(OPENED_TS - 3_600_000) };

  test('there is no news until a fix arrives', () => {
    expect(findPositionNews(opened, opened.fix)).toBeNull();
  });

  test('a fresh fix is better even on the same spot', () => {
    expect(findPositionNews(opened, fixAt(OPENED_TS + 1000))).toBe('better');
  });
});
