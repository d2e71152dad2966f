import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { RootState } from '@/app/store-types';
import { DAY_MS, isRecent, mergeRestored, restoredAction, selectNow } from '@/features/shared';

/** A subscription renews while its owner is in the mountains, so `expiresAt` does not end this. */
const OFFLINE_GRACE_MS = 7 * DAY_MS;
const WARNING_AFTER_MS = 5 * DAY_MS;

const schema = z.object({
  pro: z.boolean(),
  expiresAt: z.number().nullable(),
  lastVerified: z.number(),
});

type Entitlement = z.infer<typeof schema>;

const initialState: Entitlement = { pro: false, expiresAt: null, lastVerified: 0 };

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: {
    billingAnswered: (_state, { payload }: PayloadAction<Entitlement>) => payload,
  },
  extraReducers: (builder) => builder.addCase(restoredAction('entitlement'), mergeRestored),
});

export const savedEntitlement = { name: entitlementSlice.name, schema };

export const { billingAnswered } = entitlementSlice.actions;

/** The one place that decides what is Pro. */
export const selectIsPro = (state: RootState) =>
  state.entitlement.pro &&
  isRecent(state.entitlement.lastVerified, selectNow(state), OFFLINE_GRACE_MS);

/** When Pro ends unless billing is reached first. Null until that is near. */
export function selectProEndsTs(state: RootState): number | null {
  const { lastVerified } = state.entitlement;
  const isNear = selectIsPro(state) && selectNow(state) - lastVerified >= WARNING_AFTER_MS;
  return isNear ? lastVerified + OFFLINE_GRACE_MS : null;
}
