import type { AppStore, AppThunk } from '@/app/store-types';
import { settingsChanged } from '@/features/settings';
import { DAY_MS } from '@/features/shared';
import { reloadAppAsync } from 'expo';
import { GLANCE_SECONDS, glancesUntilStop, glanceTs } from './glances';
import { forgetTrip } from './reset';
import { listeners, skipSecond, stopWorld } from './run-world';
import type { Story } from './stories';
import { changeWorld, FRESH_WORLD, saveWorld } from './world';

/** Only a restart empties the store, so the story waits in the world until then. */
export async function restartIntoStory(story: Story) {
  stopWorld();
  await forgetTrip();
  await saveWorld({
    ...FRESH_WORLD,
    isSimulated: true,
    locationAccess: 'granted',
    barometerAccess: 'granted',
    waitingStory: story,
  });
  await reloadAppAsync();
}

/** Storage does its jobs in turn, so an empty one ends after all that the app has begun. */
const waitForStorage: AppThunk<Promise<void>> = (_dispatch, _getState, { database }) =>
  database.write([]);

/** Lives through the story, and leaves the app open at its stop. */
export async function playStory(story: Story, store: AppStore) {
  changeWorld({ waitingStory: null });
  store.dispatch(settingsChanged({ isOnboarded: true }));

  // It begins tomorrow, so that the app's clock never goes back.
  const firstDayTs = Date.now() + DAY_MS;
  const glances = glancesUntilStop(story);
  for (const glance of glances) {
    listeners.frontChange?.(false);
    await store.dispatch(waitForStorage);

    const { altitudeM, lat, lon } = glance.place;
    changeWorld({
      altitudeM,
      lat,
      lon,
      clockAheadMs: glanceTs(glance, firstDayTs) - Date.now(),
      // The answer to an earlier glance's request would arrive days late.
      isOnline: glance === glances.at(-1),
    });

    listeners.frontChange?.(true);
    for (let second = 0; second < GLANCE_SECONDS; second++) {
      await store.dispatch(waitForStorage);
      skipSecond();
    }
  }
}
