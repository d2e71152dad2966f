import { glanceTs } from '@/dev/simulator/glances';
import { runApp, START_TS } from './running-app';

/** A glance is written as its day, time and altitude in metres: "2 07:30 3440". */
function readGlance(text, firstDayTs) {
  const [day, time, altitudeM] = text.split(' ');
  return { ts: glanceTs({ day: Number(day), time }, firstDayTs), altitudeM: Number(altitudeM) };
}

/** Puts the phone away, and later starts the app afresh for 20 s. */
export async function glance(app, text) {
  const { ts, altitudeM } = readGlance(text, app.firstDayTs);
  await app.setInFront(false);

  Object.assign(app.phone, { now: ts, isInFront: true });
  await app.relaunch({ atM: altitudeM });
  await app.pass({ seconds: 20, everyS: 2 });
}

/** A fresh install that has lived through these glances. */
export async function trek(glances, { firstDayTs = START_TS, ...options } = {}) {
  const app = await runApp({ now: readGlance(glances[0], firstDayTs).ts, ...options });
  app.firstDayTs = firstDayTs;
  for (const text of glances) await glance(app, text);
  return app;
}

/** One glance at 19:00 on each day, from day 1. */
export const evenings = (...altitudesM) =>
  altitudesM.map((altitudeM, index) => `${index + 1} 19:00 ${altitudeM}`);
