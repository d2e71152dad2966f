import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { z } from 'zod';
import { type Parsed, withPlainDigits } from '@/features/shared';

export const MOST_CONTACTS = 5;
const LONGEST_NAME = 60;

export const contactSchema = z.object({ id: z.string(), name: z.string(), phone: z.string() });

export type Contact = z.infer<typeof contactSchema>;

export function parseName(typed: string): Parsed<string> {
  const name = typed.trim().replace(/\s+/g, ' ');
  if (name === '') return { problem: 'Type a name.' };
  return name.length <= LONGEST_NAME
    ? { value: name }
    : { problem: `Use ${LONGEST_NAME} characters or fewer.` };
}

/** Reads a number as people type or paste it, into E.164. */
function parsePhone(typed: string): Parsed<string> {
  const text = withPlainDigits(typed)
    .replace('(0)', '')
    .replace(/[\s\-()./]/g, '')
    .replace(/^00/, '+');
  if (!/^\+?\d+$/.test(text)) return { problem: 'Type a phone number, such as +41 79 123 45 67.' };
  if (!text.startsWith('+')) return { problem: 'Start with the country code, such as +41.' };

  // Possible rather than valid: a new range of numbers must not be refused by an old release.
  const phone = parsePhoneNumberFromString(text);
  if (phone?.isPossible()) return { value: phone.number };
  return { problem: 'The country code or the number of digits is wrong.' };
}

export function parseNewPhone(typed: string, contacts: Contact[]): Parsed<string> {
  if (contacts.length >= MOST_CONTACTS) {
    return { problem: `You can save ${MOST_CONTACTS} contacts. Remove one first.` };
  }
  const parsed = parsePhone(typed);
  const twin = contacts.find(({ phone }) => phone === parsed.value);
  return twin ? { problem: `This number is already saved as ${twin.name}.` } : parsed;
}
