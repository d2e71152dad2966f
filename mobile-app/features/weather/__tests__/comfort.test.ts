import { describeComfortTrend, personalFeelsC } from '../utils/comfort';

describe('the personal feels-like', () => {
  const HARDY = { coldTolerance: 2, heatTolerance: 1 };
  const FEELS_THE_COLD = { coldTolerance: -2, heatTolerance: 0 };

  test('goes by the cold tolerance below 15 °C', () => {
    expect(personalFeelsC(14, HARDY, [])).toBe(17);
  });

  test('goes by the heat tolerance from 15 °C up', () => {
    expect(personalFeelsC(15, HARDY, [])).toBe(13.5);
  });

  test('goes by the mean rating once there are entries', () => {
    const entries = [
      { feelsC: 0, rating: -2 },
      { feelsC: 14, rating: 0 },
    ];

    expect(personalFeelsC(10, HARDY, entries)).toBe(8.5);
  });

  test('in the cold ignores a rating from the heat', () => {
    expect(personalFeelsC(-3, FEELS_THE_COLD, [{ feelsC: 30, rating: 2 }])).toBe(-6);
  });

  test('in the heat ignores a rating from the cold', () => {
    expect(personalFeelsC(30, FEELS_THE_COLD, [{ feelsC: -3, rating: -2 }])).toBe(30);
  });
});

test.each([
  { outcome: 'waits for six entries', ratings: [1, 1], text: /after 6 entries/ },
  { outcome: 'sees lower ratings of late', ratings: [-1, -2, -1, 0, 0, 0], text: /colder/ },
  { outcome: 'sees higher ratings of late', ratings: [1, 1, 0, 0, 0, 0], text: /warmer/ },
  { outcome: 'ignores one odd rating', ratings: [1, 0, 0, 0, 0, 0], text: /much as you did/ },
])('the comfort trend $outcome', ({ ratings, text }) => {
  expect(describeComfortTrend(ratings.map((rating) => ({ rating })))).toMatch(text);
});
