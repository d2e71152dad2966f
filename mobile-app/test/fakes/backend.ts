import { AxiosError } from 'axios';
import { createBackend } from '@/features/shared/adapters/backend';

/** A day of June 2027 on the Rigi. By default, each is better than the day before. */
export function glowDay(day, { sea = 10 * day, sunrise = sea + 1, sunset = sea + 2 } = {}) {
  const moment = (sight, pct, time) => ({
    sight,
    pct,
    at: `2027-06-0${day}T${time}:00+02:00`,
    summary: `Why the ${sight} scores ${pct}.`,
  });
  const moments = [
    moment('sunrise', sunrise, '05:15'),
    moment('sunset', sunset, '21:14'),
    moment('seaOfClouds', sea, '05:35'),
  ].filter(({ pct }) => pct !== null);
  const [best] = [...moments].sort((a, b) => b.pct - a.pct);

  return {
    date: `2027-06-0${day}`,
    endsAt: `2027-06-0${day + 1}T00:00:00+02:00`,
    seaCloudsPct: sea,
    sunriseGlowPct: sunrise,
    sunsetGlowPct: sunset,
    bestTime: best?.pct > 0 ? best.at.slice(11, 16) : null,
    summary: best?.summary ?? 'The forecast has too little data to judge this day.',
    moments,
  };
}

export const glowAnswer = (destination, now) => ({
  destination,
  region: 'SZ',
  country: 'CH',
  countryName: 'Switzerland',
  elevationM: 1798,
  lat: 47.06,
  lon: 8.48,
  fetchedAt: new Date(now).toISOString(),
  days: [1, 2, 3, 4, 5, 6, 7].map((day) => glowDay(day)),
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
    if (!request.validateStatus(response.status)) {
      const message = `Status ${response.status}`;
      throw new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, request, null, response);
    }
    return response;
  };
  return fake;
}
