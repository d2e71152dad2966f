import { combineSlices } from '@reduxjs/toolkit';
import { alertsSlice } from '@/features/alerts';
import { altimeterSlice } from '@/features/altimeter';
import { glowSlice } from '@/features/cloud-glow';
import { hikingSlice } from '@/features/hiking';
import { positionSlice } from '@/features/position';
import { entitlementSlice } from '@/features/pro';
import { profileSlice, settingsSlice } from '@/features/settings';
import { runtimeSlice } from '@/features/shared';
import { riskSlice } from '@/features/sickness-risk';
import { contactsSlice } from '@/features/sos';
import { weatherSlice } from '@/features/weather';
import { restoringSlice } from './restoring-slice';

export const rootReducer = combineSlices(
  runtimeSlice,
  restoringSlice,
  entitlementSlice,
  settingsSlice,
  profileSlice,
  alertsSlice,
  positionSlice,
  altimeterSlice,
  riskSlice,
  hikingSlice,
  contactsSlice,
  weatherSlice,
  glowSlice,
);
