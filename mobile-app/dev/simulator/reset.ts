import { coreAdapters } from '@/features/shared/adapters';
import { reloadAppAsync } from 'expo';

export async function resetToFreshInstall() {
  const { sql, keyValue } = coreAdapters;
  const tables = (await sql.all("SELECT name FROM sqlite_schema WHERE type = 'table'", [])) as {
    name: string;
  }[];
  const drops = tables.map(({ name }) => `DROP TABLE ${name};`).join('');

  await sql.exec(`PRAGMA foreign_keys = OFF; ${drops} PRAGMA user_version = 0`);
  await keyValue.clear();
  await reloadAppAsync();
}
