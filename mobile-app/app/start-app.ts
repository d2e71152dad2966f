import { configureStore } from '@reduxjs/toolkit';
import { type Adapters, openDatabase } from '@/features/shared';
import { rootReducer } from './root-reducer';
import { launch } from './services/launch';
import { takeBackgroundFixes } from './services/samples';
import type { AppStore } from './store-types';

/** Builds the one store and sets it running. `ready` resolves once the sensors are listened to. */
export function startApp(adapters: Adapters): { store: AppStore; ready: Promise<void> } {
  const extraArgument = { ...adapters, database: openDatabase(adapters.sql) };
  const store = configureStore({
    reducer: rootReducer,
    // The two checks would walk a day of readings on every sample.
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument }, immutableCheck: false, serializableCheck: false }),
  });

  const ready = store.dispatch(launch((listener) => store.subscribe(listener)));

  adapters.backgroundGps.listen(async (fixes) => {
    await ready;
    await store.dispatch(takeBackgroundFixes(fixes));
  });
  return { store, ready };
}
