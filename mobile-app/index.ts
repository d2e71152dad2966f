import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';
import { HypsoApp } from '@/app/hypso-app';
import { startApp } from '@/app/start-app';
import { coreAdapters } from '@/features/shared/adapters';
import { createBackend } from '@/features/shared/adapters/backend';
import { backgroundGps } from '@/features/shared/adapters/background-gps';
import { billing } from '@/features/shared/adapters/billing';
import { backendUrl, build } from '@/features/shared/adapters/build-settings';
import { notifier } from '@/features/shared/adapters/notifier';
import { photoLibrary } from '@/features/shared/adapters/photo-library';

void SplashScreen.preventAutoHideAsync();

const { store } = startApp({
  ...coreAdapters,
  backgroundGps,
  billing,
  notifier,
  photoLibrary,
  backend: createBackend(backendUrl),
  build,
});

registerRootComponent(() => createElement(HypsoApp, { store, onShown: SplashScreen.hide }));
