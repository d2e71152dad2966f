import { selectHike, startHike } from '@/features/hiking';
import { TOTALS } from '@/features/hiking/hiking-texts';
import { METRIC } from '@/features/shared';
import { runApp } from './running-app';

/** Starts a hike and lets each stage pass, with a sample every 5 s unless the stage says otherwise. */
export async function hike(stages, options) {
  const app = await runApp(options);
  await app.dispatch(startHike());
  for (const stage of stages) await app.pass({ everyS: 5, ...stage });
  return app;
}

export const walk = (minutes, more) => ({ minutes, everyS: 5, speedMps: 1.2, ...more });

/** Each unbroken stretch of fixes ends with up to one stride that is not yet counted. */
export const STRIDE_M = 18.1;

/** A kilometre at 1 m/s, turning between east and west every 15 s. */
export function switchbacks({ northMps, reportedMps }) {
  const METRES_PER_DEGREE_EAST = 76_460;
  const acrossMps = Math.sqrt(1 - northMps ** 2);
  return Array.from({ length: 1000 }, (_, second) => {
    const eastM = acrossMps * Math.abs((second % 30) - 15);
    const fix = { speedMps: reportedMps, lon: 7.9811 + eastM / METRES_PER_DEGREE_EAST };
    return { seconds: 1, everyS: 1, speedMps: northMps, fix };
  });
}

/** The open hike's totals as the screen writes them, by label. */
export function shownTotals(app) {
  const open = app.select(selectHike);
  return Object.fromEntries(TOTALS.map(({ label, format }) => [label, format(open, METRIC).value]));
}
