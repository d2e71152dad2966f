import { type Query, type Statement, upsert } from '@/features/shared';
import { type Contact, contactSchema } from '../utils/contact';

/** A number is unique, so a second tap on Save writes the same contact again. */
export const writeContact = (contact: Contact) => upsert('contacts', contact);

export const deleteContact = (id: string): Statement => ({
  sql: 'DELETE FROM contacts WHERE id = ?',
  params: [id],
});

export const allContacts: Query<Contact> = {
  sql: 'SELECT * FROM contacts ORDER BY rowid',
  params: [],
  row: contactSchema,
};
