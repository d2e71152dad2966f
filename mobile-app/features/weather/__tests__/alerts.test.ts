import { runOnline } from './online-app';

test.each([
  ['wind and UV just under their limits raise nothing', { windMs: 13.9, uvi: 7.4 }, []],
  ['wind at its limit raises an alert', { windMs: 14 }, ['wind']],
  ['wind that is shown as its limit raises an alert', { windMs: 13.99 }, ['wind']],
  ['UV at its limit raises an alert', { uvi: 8 }, ['uv']],
  ['UV that is shown as its limit raises an alert', { uvi: 7.6 }, ['uv']],
])('%s', async (_title, weather, types) => {
  const app = await runOnline(weather);

  await app.pass({ seconds: 1 });

  expect(app.alerts().map(({ type }) => type)).toEqual(types);
});

test('a cached snapshot raises no alert again', async () => {
  const app = await runOnline({ windMs: 20 });
  await app.pass({ seconds: 1 });
  app.phone.isOnline = false;

  await app.relaunch({ hoursLater: 1 });
  await app.pass({ seconds: 5 });

  expect(app.alerts('wind')).toHaveLength(1);
});

describe('from 60% humidity', () => {
  async function alertsAfter({ humidity = 85, hoursLater = 1, northKm = 0 }) {
    const app = await runOnline({ humidity: 60 });
    app.backend.weather.humidity = humidity;
    app.mountain.move({ alongM: northKm * 1000 });

    await app.relaunch({ hoursLater });
    // The first sample fetches the weather, and the second judges it.
    await app.pass({ seconds: 1 });
    await app.pass({ seconds: 1 });
    return app.alerts('humidity');
  }

  test.each([
    ['a rise of 25 points', { humidity: 85 }],
    ['a fall of 25 points', { humidity: 35 }],
    ['a rise that is shown as 25 points', { humidity: 84.6 }],
    ['a rise just within 3 h and 10 km', { hoursLater: 2.9, northKm: 9 }],
  ])('%s raises an alert', async (_title, change) => {
    expect(await alertsAfter(change)).toHaveLength(1);
  });

  test.each([
    ['a smaller rise', { humidity: 84 }],
    ['a rise that took over 3 h', { hoursLater: 3.1 }],
    ['a rise over 10 km away', { northKm: 11 }],
  ])('%s raises none', async (_title, change) => {
    expect(await alertsAfter(change)).toEqual([]);
  });
});
