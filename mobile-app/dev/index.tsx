import { HypsoApp } from '@/app/hypso-app';
import { startApp } from '@/app/start-app';
import type { AppStore } from '@/app/store-types';
import { registerRootComponent } from 'expo';
import { Suspense, use } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { devAdapters } from './dev-adapters';
import { Controls } from './simulator/controls';
import { SimulatorPanel } from './simulator/panel';
import { isWiderThanPhone, PhoneFrame } from './simulator/phone-frame';
import { playStory } from './simulator/play-story';
import { runWorld } from './simulator/run-world';
import { StoryList } from './simulator/story-list';
import { getWorld, restoreWorld } from './simulator/world';

async function startSimulatedApp(): Promise<AppStore> {
  await restoreWorld();
  const { store, ready } = startApp(devAdapters);
  await ready;

  const { waitingStory } = getWorld();
  if (waitingStory) await playStory(waitingStory, store);
  runWorld();
  return store;
}

function DevApp({ started }: { started: Promise<AppStore> }) {
  const store = use(started);
  return (
    <>
      <HypsoApp store={store} />
      <SimulatorPanel>
        <StoryList />
        <Controls store={store} />
      </SimulatorPanel>
    </>
  );
}

if (isWiderThanPhone()) {
  registerRootComponent(PhoneFrame);
} else {
  const started = startSimulatedApp();
  registerRootComponent(() => (
    <Suspense fallback={<ActivityIndicator size="large" style={StyleSheet.absoluteFill} />}>
      <DevApp started={started} />
    </Suspense>
  ));
}
