import { runInThisContext } from 'node:vm';

// Jest gives each test a copy of `process`, and only the real one changes the time zone.
const { env } = runInThisContext('process');
const HOME_ZONE = env.TZ;

afterEach(() => setTimeZone(HOME_ZONE));

/** Lasts until the end of the test. */
export function setTimeZone(zone) {
  env.TZ = zone;
}
