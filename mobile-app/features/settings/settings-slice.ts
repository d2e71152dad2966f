import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { RootState } from '@/app/store-types';
import { selectIsPro } from '@/features/pro';
import {
  createAppSelector,
  mergeRestored,
  restoredAction,
  selectLocale,
  type Units,
  unitsOfLocale,
} from '@/features/shared';

const themeId = z.enum(['system', 'light', 'dark', 'forest', 'alpenglow', 'nightVision']);
const slotKind = z.enum(['pressure', 'oxygen', 'feelsLike', 'uv', 'speed']);

/** Only what the user has chosen. The other units follow the phone's region. */
const chosenUnits = z
  .object({
    length: z.enum(['m', 'ft']),
    temperature: z.enum(['C', 'F']),
    pressure: z.enum(['hPa', 'inHg']),
  })
  .partial();

const schema = z.object({
  isOnboarded: z.boolean(),
  themeId,
  units: chosenUnits,
  slots: z.tuple([slotKind, slotKind]),
  pinSos: z.boolean(),
  sosNote: z.string(),
  north: z.enum(['magnetic', 'true']),
});

export type Settings = z.infer<typeof schema>;
export type ThemeId = z.infer<typeof themeId>;
export type SlotKind = z.infer<typeof slotKind>;
export type SlotIndex = 0 | 1;

export const THEME_IDS = themeId.options;
export const SLOT_KINDS = slotKind.options;

const FREE_THEME_IDS: ThemeId[] = ['system', 'light', 'dark'];

export const isFreeTheme = (id: ThemeId) => FREE_THEME_IDS.includes(id);

const DEFAULTS: Settings = {
  isOnboarded: false,
  themeId: 'system',
  units: {},
  slots: ['pressure', 'oxygen'],
  pinSos: true,
  sosNote: '',
  north: 'magnetic',
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULTS,
  reducers: {
    settingsChanged: (state, { payload }: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...payload,
    }),
    unitsChosen(state, { payload }: PayloadAction<Settings['units']>) {
      state.units = { ...state.units, ...payload };
    },
    slotChosen(state, { payload }: PayloadAction<{ index: SlotIndex; kind: SlotKind }>) {
      // Choosing what the other slot shows swaps the two.
      const shownAt = state.slots.indexOf(payload.kind);
      if (shownAt !== -1) state.slots[shownAt] = state.slots[payload.index];
      state.slots[payload.index] = payload.kind;
    },
  },
  extraReducers: (builder) => builder.addCase(restoredAction('settings'), mergeRestored),
});

export const savedSettings = { name: settingsSlice.name, schema };

export const { settingsChanged, unitsChosen, slotChosen } = settingsSlice.actions;

export const selectIsOnboarded = (state: RootState) => state.settings.isOnboarded;
export const selectSosNote = (state: RootState) => state.settings.sosNote;
export const selectNorth = (state: RootState) => state.settings.north;

export const selectUnits = createAppSelector(
  [selectLocale, (state) => state.settings.units],
  (locale, chosen): Units => ({ ...unitsOfLocale(locale), ...chosen }),
);

// Without Pro the stored choices stay as they are, and the defaults are shown in their place.

export function selectThemeId(state: RootState): ThemeId {
  const chosen = state.settings.themeId;
  return isFreeTheme(chosen) || selectIsPro(state) ? chosen : DEFAULTS.themeId;
}

export const selectSlots = (state: RootState) =>
  selectIsPro(state) ? state.settings.slots : DEFAULTS.slots;

export const selectIsSosPinned = (state: RootState) => selectIsPro(state) && state.settings.pinSos;
