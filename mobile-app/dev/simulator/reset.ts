import { coreAdapters } from '@/features/shared/adapters';
import { reloadAppAsync } from 'expo';
import { stopWorld } from './run-world';

const { sql, keyValue } = coreAdapters;

/** The user's choices and purchase, and the simulator's own state. */
const KEPT_BETWEEN_TRIPS = /^hypso\.(settings|profile|entitlement)$|^dev\./;

async function emptyDatabase() {
  const rows = await sql.all("SELECT name FROM sqlite_schema WHERE type = 'table'", []);
  const drops = (rows as { name: string }[]).map(({ name }) => `DROP TABLE ${name};`).join('');
  await sql.exec(`PRAGMA foreign_keys = OFF; ${drops} PRAGMA user_version = 0`);
}

export async function forgetTrip() {
  await emptyDatabase();
  const keys = await keyValue.getAllKeys();
  await keyValue.multiRemove(keys.filter((key) => !KEPT_BETWEEN_TRIPS.test(key)));
}

export async function resetToFreshInstall() {
  stopWorld();
  await emptyDatabase();
  await keyValue.clear();
  await reloadAppAsync();
}
