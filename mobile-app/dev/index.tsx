import { HypsoApp } from '@/app/hypso-app';
import { startApp } from '@/app/start-app';
import { registerRootComponent } from 'expo';
import { Suspense, use } from 'react';
import { devAdapters } from './dev-adapters';
import { Controls } from './simulator/controls';
import { SimulatorPanel } from './simulator/panel';
import { resetToFreshInstall } from './simulator/reset';
import { runWorld } from './simulator/sensors';
import { restoreWorld } from './simulator/world';

const started = restoreWorld().then(() => ({
  store: startApp(devAdapters).store,
  stopWorld: runWorld(),
}));

function DevApp() {
  const { store, stopWorld } = use(started);

  function reset() {
    stopWorld();
    void resetToFreshInstall();
  }

  return (
    <>
      <HypsoApp store={store} />
      <SimulatorPanel>
        <Controls store={store} onReset={reset} />
      </SimulatorPanel>
    </>
  );
}

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
