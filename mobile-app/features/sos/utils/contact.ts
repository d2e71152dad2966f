import { z } from 'zod';
import type { Parsed } from '@/features/shared';

export const MOST_CONTACTS = 5;
const LONGEST_NAME = 60;

/** The phone number is in E.164. */
export const contactSchema = z.object({ id: z.string(), name: z.string(), phone: z.string() });

export type Contact = z.infer<typeof contactSchema>;

export function parseName(typed: string): Parsed<string> {
  const name = typed.trim().replace(/\s+/g, ' ');
  if (name === '') return { problem: 'Type a name.' };
  if (name.length > LONGEST_NAME) return { problem: `Use ${LONGEST_NAME} characters or fewer.` };
  return { value: name };
}
