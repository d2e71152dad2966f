import { AxiosError } from 'axios';
import { createBackend } from '@/features/shared/adapters/backend';

export const glowAnswer = (destination, now) => ({
  destination,
  region: 'SZ',
  country: 'CH',
  elevationM: 1798,
  lat: 47.06,
  lon: 8.48,
  fetchedAt: new Date(now).toISOString(),
  days: [1, 2, 3, 4, 5, 6, 7].map((day) => ({
    date: `2027-06-0${day}`,
    seaCloudsPct: 10 * day,
    sunriseGlowPct: 10 * day + 1,
    sunsetGlowPct: 10 * day + 2,
    bestTime: '05:40',
    summary: 'Cloud should fill the valley below you.',
  })),
});

/** The app's own axios client, on an adapter that answers in the backend's place. */
export function createFakeBackend(phone) {
  const fake = {
    client: createBackend('http://backend.invalid'),
    requests: [],
    weather: {
      tempC: 2,
      feelsC: -4,
      humidity: 61,
      windMs: 9,
      uvi: 7,
      precipMm: 0,
      placeName: 'Grindelwald',
    },
    async answer({ url, params }) {
      if (url === '/glow') return { status: 200, data: glowAnswer(params.q, phone.now) };
      const place = { lat: Number(params.lat), lon: Number(params.lon) };
      return {
        status: 200,
        data: { fetchedAt: new Date(phone.now).toISOString(), ...place, ...fake.weather },
      };
    },
  };

  fake.client.defaults.adapter = async (request) => {
    fake.requests.push({ url: request.url, params: request.params });
    if (!phone.isOnline) throw new AxiosError('timeout exceeded', AxiosError.ECONNABORTED);

    const response = await fake.answer(request);
    if (!request.validateStatus(response.status)) throw new AxiosError(`Status ${response.status}`);
    return response;
  };
  return fake;
}
