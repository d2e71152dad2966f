import type { RootState } from '@/app/store-types';
import { selectAltitude } from '@/features/altimeter';
import { selectFix } from '@/features/position';
import { selectIsPro } from '@/features/pro';
import { selectSosNote } from '@/features/settings';
import { selectNow } from '@/features/shared';
import { selectContacts } from './contacts-slice';
import type { SosFacts } from './utils/sos-text';

/** What is known now. An SOS waits for no fix, and needs no storage. */
export const selectSosFacts = (state: RootState): SosFacts => ({
  now: selectNow(state),
  fix: selectFix(state),
  altitude: selectAltitude(state),
  note: selectSosNote(state),
});

/** The numbers that an SOS is addressed to. Without any, it opens the share sheet. */
export const selectSosPhones = (state: RootState) =>
  selectIsPro(state) ? selectContacts(state).map(({ phone }) => phone) : [];
