import { startDevBackend } from '@/dev/e2e/dev-backend';
import { getGlowForecast } from '@/features/cloud-glow/repositories/glow-api';
import { PLACES_TO_TRY } from '@/features/cloud-glow/utils/places-to-try';
import { createBackend } from '@/features/shared/adapters/backend';
import { getWeather } from '@/features/weather/repositories/weather-api';

// The phone's build of axios needs XMLHttpRequest, which Jest does not have.
jest.mock('axios', () => jest.requireActual('axios/dist/node/axios.cjs'));

let server;
let client;

beforeAll(async () => {
  server = await startDevBackend();
  client = createBackend(server.url);
  client.defaults.proxy = false;
});

afterAll(() => server.stop());

test('the app reads the server’s weather', async () => {
  const snapshot = await getWeather(client, { lat: 46.5582, lon: 7.9811 }, 3420);

  expect(snapshot).toMatchObject({
    lat: 46.56,
    lon: 7.98,
    placeName: 'Kleine Scheidegg',
    feelsC: expect.any(Number),
  });
});

test('the app reads the server’s glow forecast', async () => {
  expect(await getGlowForecast(client, 'rigi')).toMatchObject({
    destination: 'Rigi',
    countryName: 'Switzerland',
    days: Array(7).fill({ endsAt: expect.any(String), moments: expect.any(Array) }),
  });
});

test.each(PLACES_TO_TRY)('the server finds $name, a place to try', async ({ name }) => {
  expect(await getGlowForecast(client, name)).toMatchObject({ destination: name });
});

test('text with a query’s own signs stays one unknown name', async () => {
  expect(await getGlowForecast(client, 'zzz&q=rigi#')).toBeNull();
});
