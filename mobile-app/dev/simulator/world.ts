import { standardPressureHpa } from '@/features/altimeter';
import type { BarometerAccess, LocationAccess } from '@/features/shared';
import { coreAdapters } from '@/features/shared/adapters';
import { configureStore, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { useSyncExternalStore } from 'react';
import { Platform } from 'react-native';
import type { Story } from './stories';

export const IS_BROWSER = Platform.OS === 'web';

/** The pretend mountain and the pretend phone on it. */
export const FRESH_WORLD = {
  isSimulated: IS_BROWSER,
  lat: 46.5582,
  lon: 7.9811,
  altitudeM: 3420,
  speedMps: 0,
  headingDeg: 42,
  /** What the weather adds to the pressure. */
  weatherHpa: 0,
  isClimbing: false,
  isStormComing: false,
  isClockFast: false,
  clockAheadMs: 0,
  hasGps: true,
  isOnline: true,
  isStoreFailing: false,
  areNotificationsAllowed: true,
  arePhotosAllowed: true,
  locationAccess: 'notAsked' as LocationAccess,
  barometerAccess: 'notAsked' as BarometerAccess,
  /** Played at the next start. */
  waitingStory: null as Story | null,
};

export type World = typeof FRESH_WORLD;

const KEY = 'dev.world';

const { reducer, actions } = createSlice({
  name: 'world',
  initialState: FRESH_WORLD,
  reducers: {
    changed: (state, { payload }: PayloadAction<Partial<World>>) => ({ ...state, ...payload }),
  },
});

const store = configureStore({ reducer, devTools: false });

export const getWorld = () => store.getState();

export const worldNow = () => Date.now() + getWorld().clockAheadMs;

export const airPressureHpa = ({ altitudeM, weatherHpa }: World) =>
  standardPressureHpa(altitudeM) + weatherHpa;

export const saveWorld = (world: World) =>
  coreAdapters.keyValue.setItem(KEY, JSON.stringify(world));

export function changeWorld(change: Partial<World>) {
  store.dispatch(actions.changed(change));
  void saveWorld(getWorld());
}

/** The world outlasts a reload, as a real one would. */
export async function restoreWorld() {
  const json = await coreAdapters.keyValue.getItem(KEY);
  if (json !== null) changeWorld(JSON.parse(json) as Partial<World>);
}

const subscribe = (listener: () => void) => store.subscribe(listener);

export const useWorld = () => useSyncExternalStore(subscribe, getWorld);
