import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';
import { HypsoApp } from '@/app/hypso-app';
import { startApp } from '@/app/start-app';
import { releaseAdapters } from '@/features/shared/adapters/release';

void SplashScreen.preventAutoHideAsync();

const { store } = startApp(releaseAdapters);

registerRootComponent(() => createElement(HypsoApp, { store, onShown: SplashScreen.hide }));
