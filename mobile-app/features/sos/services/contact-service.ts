import { nanoid } from '@reduxjs/toolkit';
import type { AppThunk } from '@/app/store-types';
import { read, saveThen } from '@/features/shared';
import { contactsLoaded } from '../contacts-slice';
import { allContacts, deleteContact, writeContact } from '../repositories/contact-repository';

export const restoreContacts = (): AppThunk<Promise<void>> => async (dispatch) => {
  dispatch(contactsLoaded(await dispatch(read(allContacts))));
};

export const addContact = (name: string, phone: string) =>
  saveThen(writeContact({ id: nanoid(), name, phone }), restoreContacts());

export const removeContact = (id: string) => saveThen(deleteContact(id), restoreContacts());
