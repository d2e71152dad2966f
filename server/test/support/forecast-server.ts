import { once } from 'node:events';
import { createServer } from 'node:http';

/** Serves what `respond` returns as JSON until the test ends. It may also answer by itself. */
export async function startForecastServer(t, respond) {
  const queries = [];
  const server = createServer(async (request, response) => {
    const query = Object.fromEntries(new URL(request.url, 'http://localhost').searchParams);
    queries.push(query);
    const answer = await respond(query, response);
    if (answer) response.end(JSON.stringify(answer));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(() => server.close().closeAllConnections());
  return { origin: `http://127.0.0.1:${server.address().port}`, queries };
}

export function currentAnswer(overrides = {}, windUnit = 'm/s') {
  return {
    current_units: { wind_speed_10m: windUnit },
    current: {
      interval: 900,
      temperature_2m: 2,
      apparent_temperature: -4,
      relative_humidity_2m: 61,
      wind_speed_10m: 9,
      uv_index: 7,
      precipitation: 0,
      ...overrides,
    },
  };
}

/** One hour, at 3,600 s. A variable that was asked for and is not in `values` is null. */
export function hourlyAnswer(query, values = {}) {
  const columns = query.hourly.split(',').map((name) => [name, [values[name] ?? null]]);
  return {
    hourly_units: { wind_speed_10m: 'm/s' },
    hourly: { time: [3600], ...Object.fromEntries(columns) },
  };
}
