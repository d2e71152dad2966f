import { runApp } from '@/test/running-app';
import { refreshWeather } from '../services/weather-service';
import { selectFeelsLikeTile, selectPlaceText, selectUvTile } from '../weather-texts';
import { runOnline } from './online-app';

test('only a rough position leaves the phone', async () => {
  expect((await runOnline()).backend.requests).toEqual([
    { url: '/weather', params: { lat: '46.56', lon: '7.98', altM: 2000 } },
  ]);
});

test.each([
  [29, 1],
  [31, 2],
])('%d minutes in one place make %d requests', async (minutes, count) => {
  const app = await runOnline();

  await app.pass({ minutes, everyS: 30 });

  expect(app.backend.requests).toHaveLength(count);
});

test('an hour with no signal makes six tries', async () => {
  const app = await runApp();

  await app.pass({ minutes: 60, everyS: 30 });

  expect(app.backend.requests).toHaveLength(6);
});

test('weather comes as soon as the connection returns', async () => {
  const app = await runApp();
  await app.pass({ seconds: 5 });

  await app.reconnect();

  expect(app.select(selectPlaceText)).toBe('Grindelwald');
});

test.each([
  [2.99, { caption: 'Updated 2 h 59 min ago', isStale: false }],
  [3, { caption: 'Updated 3 h ago', isStale: true }],
])('after %d h offline a tile reads %j', async (hoursLater, tile) => {
  const app = await runOnline();
  app.phone.isOnline = false;

  await app.relaunch({ hoursLater });

  expect(app.select(selectFeelsLikeTile)).toMatchObject({ value: '−4', unit: '°C', ...tile });
});

test.each([
  ['a hotel’s login page', { status: 200, data: '<html>Log in</html>' }],
  ['a server error', { status: 500, data: {} }],
])('%s does not replace the cache', async (_name, response) => {
  const app = await runOnline();
  app.backend.answer = async () => response;

  expect(await app.dispatch(refreshWeather())).toBe('failed');
  expect(app.select(selectFeelsLikeTile).value).toBe('−4');
});

test('a value that the forecast lacks is a dash, not 0', async () => {
  expect((await runOnline({ uvi: null })).select(selectUvTile)).toMatchObject({
    value: '–',
    caption: 'Not in the forecast',
  });
});

describe('alerts', () => {
  test.each([
    [{ windMs: 13.9, uvi: 7.4 }, []],
    [{ windMs: 14 }, ['wind']],
    [{ uvi: 8 }, ['uv']],
  ])('%j raises %j', async (weather, types) => {
    const app = await runOnline(weather);

    await app.pass({ seconds: 1 });

    expect(app.alerts().map(({ type }) => type)).toEqual(types);
  });

  test('are not raised again from a cached snapshot', async () => {
    const app = await runOnline({ windMs: 20 });
    await app.pass({ seconds: 1 });
    app.phone.isOnline = false;

    await app.relaunch({ hoursLater: 1 });
    await app.pass({ seconds: 5 });

    expect(app.alerts('wind')).toHaveLength(1);
  });

  test.each([
    { humidity: 85, hoursLater: 1, northKm: 0, count: 1 },
    { humidity: 35, hoursLater: 1, northKm: 0, count: 1 },
    { humidity: 84, hoursLater: 1, northKm: 0, count: 0 },
    { humidity: 85, hoursLater: 2.9, northKm: 9, count: 1 },
    { humidity: 85, hoursLater: 3.1, northKm: 0, count: 0 },
    { humidity: 85, hoursLater: 1, northKm: 11, count: 0 },
  ])(
    '60% then $humidity%, $hoursLater h later and $northKm km away, makes $count',
    async ({ humidity, hoursLater, northKm, count }) => {
      const app = await runOnline({ humidity: 60 });
      app.backend.weather.humidity = humidity;
      app.mountain.move({ alongM: northKm * 1000 });

      await app.relaunch({ hoursLater });
      await app.pass({ seconds: 1 });
      await app.pass({ seconds: 1 });

      expect(app.alerts('humidity')).toHaveLength(count);
    },
  );
});
