// The smaller builds know only how long a country's numbers are, and miss a mobile a digit short.
import {
  isSupportedCountry,
  parsePhoneNumberWithError,
  validatePhoneNumberLength,
} from 'libphonenumber-js/max';
import { type Parsed, withPlainDigits } from '@/features/shared';
import { type Contact, MOST_CONTACTS } from './contact';

const PROBLEMS = {
  NOT_A_NUMBER: 'Type a phone number, such as +41 79 123 45 67.',
  INVALID_COUNTRY: 'Start with a country code, such as +41.',
  TOO_SHORT: 'This number has too few digits.',
  TOO_LONG: 'This number has too many digits.',
  INVALID_LENGTH: 'This number has the wrong number of digits.',
};

export interface TypedPhone {
  /** As "+41791234567". */
  e164: string;
  /** As "+41 79 123 45 67". */
  readable: string;
  /** Why the user should confirm it, or null if there is no need. */
  doubt: 'unknownNumber' | 'assumedCountry' | null;
}

function withoutPunctuation(typed: string): string {
  return withPlainDigits(typed)
    .replace('(0)', '') // The digit to leave out from abroad, as in "+41 (0)79".
    .replace(/[\s\-()./]/g, '');
}

/** Reads a number as people type or paste it. One without a country code is read in `region`. */
export function parsePhone(typed: string, region: string | null): Parsed<TypedPhone> {
  const text = withoutPunctuation(typed).replace(/^00/, '+');
  if (!/^\+?\d+$/.test(text)) return { problem: PROBLEMS.NOT_A_NUMBER };

  // A phone's region need not be a country: "419" is Latin America.
  const country = region !== null && isSupportedCountry(region) ? region : undefined;
  const lengthProblem = validatePhoneNumberLength(text, country);
  if (lengthProblem) return { problem: PROBLEMS[lengthProblem] };

  const number = parsePhoneNumberWithError(text, country);
  const phone = { e164: number.number, readable: number.formatInternational() };
  // It is not refused, since it may be from a range that is newer than this release.
  if (!number.isValid()) return { value: { ...phone, doubt: 'unknownNumber' } };
  return { value: { ...phone, doubt: text.startsWith('+') ? null : 'assumedCountry' } };
}

/** Also checks that the number can join the saved contacts. */
export function parseNewPhone(
  typed: string,
  region: string | null,
  contacts: Contact[],
): Parsed<TypedPhone> {
  if (contacts.length >= MOST_CONTACTS) {
    return { problem: `You can save ${MOST_CONTACTS} contacts. Remove one first.` };
  }
  const parsed = parsePhone(typed, region);
  const duplicate = contacts.find(({ phone }) => phone === parsed.value?.e164);
  return duplicate ? { problem: `This number is already saved as ${duplicate.name}.` } : parsed;
}
