import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { APP, FEATURES, ROOT } from './paths.mjs';

/** The name of an exported value, unless it is a zod schema, which is pure wherever it lives. */
const IMPURE_EXPORT = /(?<=^export (?:const|function|async function) )\w+\b(?! = z\b)/gm;

function namesExportedIn(folder) {
  if (!existsSync(folder)) return [];
  return readdirSync(folder, { recursive: true })
    .filter((file) => file.endsWith('.ts'))
    .flatMap((file) => readFileSync(`${folder}/${file}`, 'utf8').match(IMPURE_EXPORT) ?? []);
}

/**
 * A feature's index exports its services beside its rules, so the path of an import does not tell
 * them apart. These paths for `no-restricted-imports` refuse the services by name.
 */
export const noServicesThroughIndex = FEATURES.map((feature) => ({
  name: `@/features/${feature}`,
  importNames: [
    ...namesExportedIn(`${ROOT}/${APP}/features/${feature}/services`),
    ...namesExportedIn(`${ROOT}/${APP}/features/${feature}/repositories`),
  ],
  message: 'Rules in utils/ are pure. Call this from a service.',
}));
