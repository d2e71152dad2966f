import { mock } from 'node:test';
import { createSampleGazetteer } from '../../dev/sample-gazetteer';
import { buildApp } from '../../src/app';
import { CONDITIONS, hourly, sky, valleyAir } from './weather';

export const START_MS = Date.parse('2025-06-01T12:00:00Z');

/** The app on the sample places, with a forecast that records its calls and a clock to set. */
export async function startApp({ forecast: overrides = {}, ...options } = {}) {
  let nowMs = START_MS;
  const logLines = [];
  const forecast = {
    conditions: mock.fn(async () => CONDITIONS),
    sky: mock.fn(async () => hourly(nowMs, () => sky({ highCloudPct: 0 }))),
    air: mock.fn(async () => ({ groundM: 400, columns: hourly(nowMs, () => valleyAir()) })),
    ...overrides,
  };
  const logger = { stream: { write: (line) => logLines.push(line) } };
  const app = await buildApp(
    { forecast, gazetteer: createSampleGazetteer(), now: () => nowMs },
    { requestsPerMinute: 100, logger, ...options },
  );

  return {
    app,
    forecast,
    logLines,
    get: (url, request = {}) => app.inject({ url, ...request }),
    setClock: (time) => (nowMs = Date.parse(time)),
  };
}
