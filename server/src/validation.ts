import { z } from 'zod';

export const requiredText = z
  .string({ error: ({ input }) => (input === undefined ? 'is required' : 'must be given once') })
  .trim()
  .min(1, 'must not be empty');

/** Checked as text first, because coercion alone reads an empty value as 0. */
export const numberText = requiredText.pipe(z.coerce.number<string>('must be a number'));

export function numberTextBetween(min: number, max: number) {
  const message = `must be from ${min} to ${max}`;
  return numberText.pipe(z.number().min(min, message).max(max, message));
}

export const latitudeText = numberTextBetween(-90, 90);
export const longitudeText = numberTextBetween(-180, 180);

/** "lat must be a number. lon is required." It never repeats the input. */
export function describeIssues(error: z.ZodError): string {
  return error.issues.map(({ path, message }) => `${path.join('.')} ${message}.`).join(' ');
}
