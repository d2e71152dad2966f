import { type Parsed, withPlainDigits } from '@/features/shared';

const OLDEST = 120;

export function parseAge(typed: string): Parsed<number | null> {
  const text = withPlainDigits(typed);
  if (text === '') return { value: null };

  const age = /^\d+$/.test(text) ? Number(text) : 0;
  return age >= 1 && age <= OLDEST
    ? { value: age }
    : { problem: `Type whole years, from 1 to ${OLDEST}.` };
}
