import { z } from 'zod';

/** A schema that turns JSON text into its value, to pipe into a schema for that value. */
export const jsonText = z.string().transform((text, context): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue('The text is not JSON.');
    return z.NEVER;
  }
});
