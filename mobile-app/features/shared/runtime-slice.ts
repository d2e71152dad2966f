import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Build, Locale } from './device';
import { startOfMinute } from './utils/time';

/** Something outside the app has failed. The app carries on, and tells the user. */
export type Fault =
  | 'saving'
  | 'loading'
  | 'storageFull'
  | 'storageDamaged'
  | 'storageSilent'
  | 'gps'
  | 'barometer'
  | 'backgroundGps';

interface RuntimeState {
  /** The time of the latest sample or tick. Selectors take ages from it. */
  now: number;
  /** When the app came to the front, or null while it is behind. */
  frontSinceTs: number | null;
  /** When a reading last fell due, or null if none has since coming to the front. */
  lastDueTs: number | null;
  isReady: boolean;
  locale: Locale;
  /** Hermes keeps to this zone until the app restarts, whatever the phone changes to. */
  launchTimeZone: string | null;
  build: Build;
  faults: Fault[];
}

const initialState: RuntimeState = {
  now: 0,
  frontSinceTs: null,
  lastDueTs: null,
  isReady: false,
  // These three are read from the phone before anything is shown.
  locale: {
    region: null,
    usesFeet: false,
    usesFahrenheit: false,
    uses24HourClock: true,
    timeZone: null,
  },
  launchTimeZone: null,
  build: {
    version: '',
    communityUrl: null,
    privacyUrl: null,
    termsUrl: null,
    subscriptionsUrl: null,
  },
  faults: [],
};

export const runtimeSlice = createSlice({
  name: 'runtime',
  initialState,
  reducers: {
    timePassed(state, { payload: now }: PayloadAction<number>) {
      state.now = now;
    },
    cameToFront(state, { payload: now }: PayloadAction<number>) {
      state.now = now;
      state.frontSinceTs = now;
      state.lastDueTs = null;
    },
    leftFront(state) {
      state.frontSinceTs = null;
    },
    readingFellDue(state) {
      state.lastDueTs = state.now;
    },
    localeRead(state, { payload }: PayloadAction<Locale>) {
      state.locale = payload;
      state.launchTimeZone ??= payload.timeZone;
    },
    becameReady(state, { payload: build }: PayloadAction<Build>) {
      state.build = build;
      state.isReady = true;
    },
    faultFound(state, { payload: fault }: PayloadAction<Fault>) {
      if (!state.faults.includes(fault)) state.faults.push(fault);
    },
    faultCleared(state, { payload: fault }: PayloadAction<Fault>) {
      if (state.faults.includes(fault)) {
        state.faults = state.faults.filter((other) => other !== fault);
      }
    },
  },
  selectors: {
    selectNow: (state) => state.now,
    /** For a selector that need not run again for each sample. */
    selectThisMinute: (state) => startOfMinute(state.now),
    selectFrontSinceTs: (state) => state.frontSinceTs,
    selectIsInFront: (state) => state.frontSinceTs !== null,
    selectLastDueTs: (state) => state.lastDueTs,
    selectIsReady: (state) => state.isReady,
    selectLocale: (state) => state.locale,
    selectHasTimeZoneChanged: (state) => state.locale.timeZone !== state.launchTimeZone,
    selectBuild: (state) => state.build,
    selectFaults: (state) => state.faults,
  },
});

export const {
  timePassed,
  cameToFront,
  leftFront,
  readingFellDue,
  localeRead,
  becameReady,
  faultFound,
  faultCleared,
} = runtimeSlice.actions;

export const {
  selectNow,
  selectThisMinute,
  selectFrontSinceTs,
  selectIsInFront,
  selectLastDueTs,
  selectIsReady,
  selectLocale,
  selectHasTimeZoneChanged,
  selectBuild,
  selectFaults,
} = runtimeSlice.selectors;
