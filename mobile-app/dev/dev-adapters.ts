import type { Adapters } from '@/features/shared';
import { coreAdapters } from '@/features/shared/adapters';
import { createBackend } from '@/features/shared/adapters/backend';
import { share, takePictureOf } from '@/features/shared/adapters/pictures';
import { showToast } from '@/features/shared/components/toast';
import Constants from 'expo-constants';
import { switchableSensors } from './simulator/sensors';
import { getWorld, IS_BROWSER } from './simulator/world';
import { createFakeBilling } from './stand-ins/billing';
import { EXAMPLE_BUILD } from './stand-ins/build';

const DEV_BACKEND_PORT = 8787;

const done = () => Promise.resolve();

function announce(message: string) {
  showToast(message);
  return done();
}

/** The dev backend runs on the machine that serves the app. */
function createDevBackend() {
  const host = IS_BROWSER ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
  const backend = createBackend(`http://${host ?? 'localhost'}:${DEV_BACKEND_PORT}`);
  backend.interceptors.request.use((request) => {
    if (!getWorld().isOnline) throw new Error('The simulator is offline.');
    // The dev backend follows the simulator's clock, or its answers would all look old.
    request.params = { ...(request.params as object), clockAheadMs: getWorld().clockAheadMs };
    return request;
  });
  return backend;
}

/** A browser downloads the picture. In Expo Go it stays in its temporary file. */
function savePicture(pictureUri: string): Promise<'saved' | 'refused'> {
  if (!getWorld().arePhotosAllowed) return Promise.resolve('refused');

  if (IS_BROWSER) {
    const link = document.createElement('a');
    link.href = pictureUri;
    link.download = 'check-in.png';
    link.click();
  } else {
    console.info(`The stand-in photo library left the picture at ${pictureUri}`);
  }
  return Promise.resolve('saved');
}

export const fakeBilling = createFakeBilling(
  coreAdapters.keyValue,
  switchableSensors.clock,
  () => getWorld().isOnline && !getWorld().isStoreFailing,
);

/** What a browser lacks, though Expo Go has it. */
const browserStandIns: Partial<Adapters> = {
  messaging: {
    canSendSms: () => Promise.resolve(true),
    openSmsComposer: (phones) => announce(`Stand-in SMS composer for ${phones.join(', ')}`),
    openShareSheet: () => announce('Stand-in share sheet'),
    openDialler: (phone) => announce(`Stand-in dialler for ${phone}`),
  },
  system: {
    ...coreAdapters.system,
    setScreenKeptOn: done,
    openAppSettings: () => announce('Change permissions in the simulator panel.'),
    openLocationSettings: () => announce('Switch location on in the simulator panel.'),
  },
};

export const devAdapters: Adapters = {
  ...coreAdapters,
  ...switchableSensors,
  backend: createDevBackend(),
  billing: fakeBilling,
  backgroundGps: { listen: () => undefined, start: done, stop: done },
  notifier: {
    requestPermission: () => Promise.resolve(getWorld().areNotificationsAllowed),
    isAllowed: () => Promise.resolve(getWorld().areNotificationsAllowed),
    notify: ({ title }) =>
      getWorld().areNotificationsAllowed ? announce(`Stand-in notification: ${title}`) : done(),
  },
  photoLibrary: {
    takePictureOf,
    save: savePicture,
    share: IS_BROWSER ? () => announce('Stand-in share sheet') : share,
  },
  // The real log would cover the screen with an error box whenever the simulator is offline.
  log: { error: (message, cause) => console.info(message, cause) },
  build: EXAMPLE_BUILD,
  ...(IS_BROWSER && browserStandIns),
};
