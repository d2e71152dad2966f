import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RootState } from '@/app/store-types';
import type { Contact } from './utils/contact';

export const contactsSlice = createSlice({
  name: 'contacts',
  initialState: [] as Contact[],
  reducers: {
    contactsLoaded: (_state, { payload }: PayloadAction<Contact[]>) => payload,
  },
});

export const { contactsLoaded } = contactsSlice.actions;

export const selectContacts = (state: RootState) => state.contacts;
