import type { Adapters } from '@/features/shared/device';
import { createBackend } from './backend';
import { backgroundGps } from './background-gps';
import { billing } from './billing';
import { backendUrl, build } from './build-settings';
import { notifier } from './notifier';
import { photoLibrary } from './photo-library';
import { coreAdapters } from './index';

/** All that the app runs on in a native build. */
export const releaseAdapters: Adapters = {
  ...coreAdapters,
  backgroundGps,
  billing,
  notifier,
  photoLibrary,
  backend: createBackend(backendUrl),
  build,
};
