import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { createSerialQueue } from '../utils/serial-queue';

const TAG = 'hike';

const enqueue = createSerialQueue();
let isTagHeld = false;

export function setScreenKeptOn(isKeptOn: boolean): Promise<void> {
  return enqueue(async () => {
    // Released even when it is still wanted: Android flags the window only if no tag is held,
    // and an app that was swiped away mid-hike comes back with a new window.
    if (isTagHeld) {
      await deactivateKeepAwake(TAG);
      isTagHeld = false;
    }
    if (isKeptOn) {
      await activateKeepAwakeAsync(TAG);
      isTagHeld = true;
    }
  });
}
