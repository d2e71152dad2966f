import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { RootState } from '@/app/store-types';
import { selectIsPro } from '@/features/pro';
import { mergeRestored, restoredAction } from '@/features/shared';

const tolerance = z.int().min(-2).max(2);
const skinType = z.literal([1, 2, 3, 4, 5, 6]);

const schema = z.object({
  coldTolerance: tolerance,
  heatTolerance: tolerance,
  skinType: skinType.nullable(),
  age: z.int().nullable(),
  priorAMS: z.boolean(),
  acclimatizedAltM: z.number().nullable(),
});

export type Profile = z.infer<typeof schema>;
export type SkinType = z.infer<typeof skinType>;

const initialState: Profile = {
  coldTolerance: 0,
  heatTolerance: 0,
  skinType: null,
  age: null,
  priorAMS: false,
  acclimatizedAltM: null,
};

export const profileSlice = createSlice({
  name: 'profile',
  initialState,
  reducers: {
    profileChanged: (state, { payload }: PayloadAction<Partial<Profile>>) => ({
      ...state,
      ...payload,
    }),
  },
  extraReducers: (builder) => builder.addCase(restoredAction('profile'), mergeRestored),
});

export const savedProfile = { name: profileSlice.name, schema };

export const { profileChanged } = profileSlice.actions;

export const selectStoredProfile = (state: RootState) => state.profile;

/** The profile that rules may use: none without Pro. */
export const selectActiveProfile = (state: RootState) =>
  selectIsPro(state) ? state.profile : null;
