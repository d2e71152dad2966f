import { isIP } from 'node:net';
import { resolve } from 'node:path';
import { z } from 'zod';
import { describeIssues, numberTextBetween, numberText, requiredText } from './validation';

export const DEFAULT_PORT = 8787;

/** Generous for one phone, because a mobile network puts many behind one address. */
export const DEFAULT_REQUESTS_PER_MINUTE = 120;

const MAX_PORT = 65_535;
const ORIGIN_MESSAGE = 'must be an origin with no path, such as http://127.0.0.1:8080';

const origin = z
  .url({ protocol: /^https?$/, error: ORIGIN_MESSAGE, abort: true })
  .refine((url) => new URL(url).href === `${new URL(url).origin}/`, ORIGIN_MESSAGE);

const NAMED_RANGES = ['loopback', 'linklocal', 'uniquelocal'];

/** These mean "every interface" to a listener, but no connection comes from them. */
const UNSPECIFIED_ADDRESSES = ['0.0.0.0', '::'];

/** Fastify alone would read a count of hops, such as 1, as the address 0.0.0.1. */
function canMatchProxy(entry: string): boolean {
  if (NAMED_RANGES.includes(entry)) return true;
  if (UNSPECIFIED_ADDRESSES.includes(entry)) return false;
  const [address = ''] = entry.split('/');
  return isIP(address) !== 0;
}

const proxyList = requiredText.refine(
  (list) => list.split(',').every((entry) => canMatchProxy(entry.trim())),
  "must list your proxies' addresses or ranges, such as loopback,10.0.0.0/8",
);

const wholeNumber = z.int('must be a whole number');

const importSchema = z.object({ PLACES_DB: requiredText });

const serverSchema = importSchema.extend({
  FORECAST_URL: requiredText.pipe(origin),
  HOST: requiredText.default('127.0.0.1'),
  PORT: numberTextBetween(0, MAX_PORT).pipe(wholeNumber).default(DEFAULT_PORT),
  TRUST_PROXY: proxyList.optional(),
  REQUESTS_PER_MINUTE: numberText
    .pipe(wholeNumber.positive('must be over 0'))
    .default(DEFAULT_REQUESTS_PER_MINUTE),
});

export function readServerSettings(env: NodeJS.ProcessEnv) {
  const settings = parseEnv(serverSchema, env);
  return {
    forecastOrigin: settings.FORECAST_URL,
    placesPath: resolveTypedPath(settings.PLACES_DB, env),
    host: settings.HOST,
    port: settings.PORT,
    trustedProxies: settings.TRUST_PROXY,
    requestsPerMinute: settings.REQUESTS_PER_MINUTE,
  };
}

export function readImportSettings(env: NodeJS.ProcessEnv, args: string[]) {
  const [dumpPath] = args;
  if (dumpPath === undefined || args.length > 1) {
    throw new Error('Name one GeoNames dump: npm run import-places -w server -- FILE.txt');
  }
  return {
    dumpPath: resolveTypedPath(dumpPath, env),
    placesPath: resolveTypedPath(parseEnv(importSchema, env).PLACES_DB, env),
  };
}

function parseEnv<Settings>(schema: z.ZodType<Settings>, env: NodeJS.ProcessEnv): Settings {
  const settings = schema.safeParse(env);
  if (settings.success) return settings.data;
  throw new Error(`${describeIssues(settings.error)} docs/backend.md explains each setting.`);
}

/** npm runs a script inside server/, and notes in INIT_CWD where the command was typed. */
function resolveTypedPath(path: string, env: NodeJS.ProcessEnv): string {
  return resolve(env.INIT_CWD ?? '', path);
}
