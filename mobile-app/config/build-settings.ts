import { z } from 'zod';

const optionalUrl = z.url().nullable().default(null);

/** What `app.config.ts` puts in `extra` for the running app. An unset setting is left out. */
export const buildSettingsSchema = z.object({
  backendUrl: optionalUrl,
  communityUrl: optionalUrl,
  privacyUrl: optionalUrl,
  termsUrl: optionalUrl,
});

export type BuildSettings = z.infer<typeof buildSettingsSchema>;
