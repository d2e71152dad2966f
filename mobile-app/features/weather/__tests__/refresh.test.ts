import { runApp } from '@/test/running-app';
import { refreshWeather } from '../services/weather-service';
import {
  selectFeelsLikeTile,
  selectPlaceText,
  selectUvTile,
  WEATHER_TILES,
} from '../weather-texts';
import { runOnline } from './online-app';

test('only a rough position leaves the phone', async () => {
  expect((await runOnline()).backend.requests).toEqual([
    { url: '/weather', params: { lat: '46.56', lon: '7.98', altM: 2000 } },
  ]);
});

test.each([
  { outcome: 'is kept for half an hour', minutes: 29, count: 1 },
  { outcome: 'is fetched again after that', minutes: 31, count: 2 },
])('in one place, the weather $outcome', async ({ minutes, count }) => {
  const app = await runOnline();

  await app.pass({ minutes, everyS: 30 });

  expect(app.backend.requests).toHaveLength(count);
});

test('with no signal, a try comes only every 10 minutes', async () => {
  const app = await runApp();

  await app.pass({ minutes: 60, everyS: 30 });

  expect(app.backend.requests).toHaveLength(6);
});

test('however fast the user climbs, a request comes at most once a minute', async () => {
  const app = await runOnline();

  await app.pass({ seconds: 55, upM: 400 });

  expect(app.backend.requests).toHaveLength(1);
});

test('weather comes as soon as the connection returns', async () => {
  const app = await runApp();
  await app.pass({ seconds: 5 });

  await app.reconnect();

  expect(app.select(selectPlaceText)).toBe('Grindelwald');
});

test.each([
  ['gives its age', 2.99, { caption: 'Updated 2 h 59 min ago', isStale: false }],
  ['greys out after 3 h', 3, { caption: 'Updated 3 h ago', isStale: true }],
])('offline, a tile %s', async (_outcome, hoursLater, tile) => {
  const app = await runOnline();
  app.phone.isOnline = false;

  await app.relaunch({ hoursLater });

  expect(app.select(selectFeelsLikeTile)).toMatchObject({ value: '−4', unit: '°C', ...tile });
});

test.each([
  ['a hotel’s login page', { status: 200, data: '<html>Log in</html>' }, 'noConnection'],
  ['a server error', { status: 500, data: {} }, 'serviceDown'],
])('%s does not replace the cache', async (_name, response, outcome) => {
  const app = await runOnline();
  app.backend.answer = async () => response;

  expect(await app.dispatch(refreshWeather())).toBe(outcome);
  expect(app.select(selectFeelsLikeTile).value).toBe('−4');
});

test('a value that the forecast lacks is a dash, not 0', async () => {
  expect((await runOnline({ uvi: null })).select(selectUvTile)).toMatchObject({
    value: '–',
    caption: 'Not in the forecast',
  });
});

describe('a ride from 1,000 to 3,000 m in 12 minutes', () => {
  const RIDE = { minutes: 12, upM: 2000 };

  test('ends with the temperature at the top', async () => {
    const app = await runOnline({}, { altitudeM: 1000 });
    const { answer, weather } = app.backend;
    app.backend.answer = (request) => {
      weather.tempC = 9 - 0.0065 * (request.params.altM - 1000);
      return answer(request);
    };

    // A minute at a time, so that the answers can arrive on the way.
    for (let minute = 0; minute < RIDE.minutes; minute++) {
      await app.pass({ minutes: 1, upM: RIDE.upM / RIDE.minutes });
    }

    expect(app.select(WEATHER_TILES.temperature).value).toBe('−4');
  });

  test('with no signal marks the valley’s weather with its height', async () => {
    const app = await runOnline({}, { altitudeM: 1000 });
    app.phone.isOnline = false;

    await app.pass(RIDE);

    expect(app.select(selectFeelsLikeTile).caption).toBe(
      'Updated 12 min ago, for a height of 1,000 m',
    );
  });
});

test('a snapshot keeps its height over a restart', async () => {
  const app = await runOnline();
  app.phone.isOnline = false;

  await app.relaunch({ hoursLater: 1, atM: 1650 });
  await app.pass({ seconds: 15 });

  expect(app.select(selectFeelsLikeTile).caption).toMatch(/for a height of 2,000 m$/);
});

test('a slow answer does not replace a later one', async () => {
  const app = await runOnline();
  const { answer } = app.backend;
  let sendSlowAnswer;
  app.backend.answer = async (request) => {
    const response = await answer(request);
    await new Promise((resolve) => (sendSlowAnswer = resolve));
    return response;
  };
  const slowRequest = app.dispatch(refreshWeather());
  await app.pass({ seconds: 1 });
  app.backend.answer = answer;
  app.backend.weather.feelsC = 3;
  await app.dispatch(refreshWeather());

  sendSlowAnswer();
  await slowRequest;

  expect(app.select(selectFeelsLikeTile).value).toBe('3');
});
