import { startHike } from '@/features/hiking';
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
