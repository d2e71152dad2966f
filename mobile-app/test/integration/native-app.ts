import { EventEmitter } from 'node:events';
import { setImmediate as pendingWork } from 'node:timers/promises';
import { finishOnboarding } from '@/app/services/onboarding';
import { startApp } from '@/app/start-app';
import { refuseUnknown } from '../known-options';
import { createMountain } from '../mountain';
import { START_TS } from '../running-app';
import { locationLibraries } from './libraries/location';
import { notificationLibraries } from './libraries/notifications';
import { pictureLibraries } from './libraries/pictures';
import { sensorLibraries } from './libraries/sensors';
import { systemLibraries } from './libraries/system';

export const PLATFORMS = ['android', 'ios'];

const ALLOW_ALL = {
  location: 'precise',
  notifications: 'allow',
  motion: 'allow',
  addPhotos: 'allow',
};

/** The state that the mocked libraries share. */
const createPhone = (os, answers) => ({
  os,
  apiLevel: 36,
  pixelRatio: 3,
  locale: { regionCode: 'CH', measurementSystem: 'metric', temperatureUnit: 'celsius' },
  calendar: { uses24hourClock: true, timeZone: 'Europe/Zurich' },
  mountain: createMountain({ altitudeM: 1000 }),
  speedMps: 0,
  events: new EventEmitter(),

  isInFront: true,
  isHoldingBatches: false,
  isFocusOn: false,
  isChannelBlocked: false,
  isSharingBroken: false,
  hasSmsApp: true,
  hasSignal: true,

  // What the app has done.
  locationTask: null,
  batchCount: 0,
  prompts: [],
  notifications: [],
  composed: [],
  shared: [],
  photos: [],
  opened: [],

  prompt(permission) {
    this.prompts.push(permission);
    return answers[permission];
  },
});

function loadReleaseAdapters(phone) {
  const libraries = {
    ...locationLibraries(phone),
    ...notificationLibraries(phone),
    ...pictureLibraries(phone),
    ...sensorLibraries(phone),
    ...systemLibraries(phone),
  };
  // The adapters keep state, so each install loads them afresh.
  jest.resetModules();
  for (const [name, library] of Object.entries(libraries)) jest.doMock(name, () => library);
  return jest.requireActual('@/features/shared/adapters/release').releaseAdapters;
}

/**
 * The release's own adapters and store, 15 s after onboarding. Only the libraries are mocked, each
 * to behave as its native source does. `answers` are the user's replies to the permission prompts.
 */
export async function installOn(os, { answers, ...settings } = {}) {
  const phone = createPhone(os, { ...ALLOW_ALL, ...answers });
  refuseUnknown(answers, ALLOW_ALL);
  refuseUnknown(settings, phone);
  Object.assign(phone, settings);

  jest.useFakeTimers({ now: START_TS });
  const { store, ready } = startApp(loadReleaseAdapters(phone));

  async function setInFront(isInFront) {
    phone.isInFront = isInFront;
    phone.events.emit(isInFront ? 'resume' : 'pause');
    phone.events.emit('appState');
    await pendingWork();
  }

  const app = {
    phone,
    select: (selector) => selector(store.getState()),
    dispatch: store.dispatch,
    lock: () => setInFront(false),
    unlock: () => setInFront(true),

    async swipeAway() {
      await setInFront(false);
      phone.events.emit('destroy');
    },

    async pass({ minutes = 0, seconds = 60 * minutes, speedMps = 0, upM = 0, ...others }) {
      refuseUnknown(others);
      phone.speedMps = speedMps;
      for (let second = 0; second < seconds; second++) {
        jest.advanceTimersByTime(1000);
        phone.mountain.move({ alongM: speedMps, upM: upM / seconds });
        phone.events.emit('second');
        await pendingWork();
      }
    },
  };

  await ready;
  await app.dispatch(finishOnboarding());
  await app.pass({ seconds: 15 });
  return app;
}
