import { setImmediate as pendingWork } from 'node:timers/promises';
import { startApp } from '@/app/start-app';
import type { AppStore, AppThunk } from '@/app/store-types';
import { returnToAutomatic, setKnownAltitude } from '@/features/altimeter';
import { pauseHike, resumeHike, startHike, stopHike } from '@/features/hiking';
import type { Notifier } from '@/features/shared';
import { enterLastNight } from '@/features/sickness-risk';
import { connect, createPhone, sense } from '../headless/phone';
import { selectShown } from './shown';
import { fixOf, type TraceRow } from './trace';

const ACTIONS: Record<string, (metres: number) => AppThunk<unknown>> = {
  'known-altitude=': setKnownAltitude,
  automatic: returnToAutomatic,
  'yesterday-at=': enterLastNight,
  'start-hike': startHike,
  'pause-hike': pauseHike,
  'resume-hike': resumeHike,
  'stop-hike': stopHike,
};

function thunkFor(action: string) {
  const [, name = action, metres] = /^(.+=)(-?\d+(?:\.\d+)?)$/.exec(action) ?? [];
  const create = action.endsWith('=') ? undefined : ACTIONS[name];
  if (!create) throw new Error(`Unknown action: ${action}`);
  return create(Number(metres));
}

/** Runs a fresh install through the rows, and yields what it shows after each. */
export async function* replay(rows: TraceRow[]) {
  const hasBarometer = rows.some((row) => row.pressureHpa !== undefined);
  const phone = createPhone({ now: 0, barometerAccess: hasBarometer ? 'granted' : 'missing' });

  const alerts: string[] = [];
  const notifier: Notifier = {
    requestPermission: () => Promise.resolve(true),
    isAllowed: () => Promise.resolve(true),
    notify: ({ type }) => Promise.resolve(void alerts.push(type)),
  };

  let store: AppStore | undefined;
  for (const row of rows) {
    phone.now = Math.round(row.t * 1000);

    if (!store || row.action === 'relaunch') {
      const app = startApp({ ...connect(phone), notifier });
      store = app.store;
      await app.ready;
    }
    if (row.action && row.action !== 'relaunch') {
      phone.listeners.tick?.();
      await store.dispatch(thunkFor(row.action));
    }

    sense(phone, row.pressureHpa, fixOf(row));
    await pendingWork();
    yield { t: row.t, ...selectShown(store.getState()), alerts: alerts.splice(0) };
  }
}
