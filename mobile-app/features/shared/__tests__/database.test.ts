import { openSqlDriver } from '@/dev/headless/sql-driver';
import { openDatabase } from '../repositories/database';
import { insert } from '../repositories/statements';

const contact = (id, name = 'Hut') => insert('contacts', { id, name, phone: id });
const names = (database) => database.read('SELECT name FROM contacts', []);

test('a failed write stores none of its statements', async () => {
  const database = openDatabase(openSqlDriver(':memory:'));

  await expect(database.write([contact('a'), contact('a')])).rejects.toMatchObject({
    message: expect.stringMatching(/UNIQUE/),
  });

  expect(await names(database)).toEqual([]);
});

test('a failed write does not undo one that overlaps it', async () => {
  const database = openDatabase(openSqlDriver(':memory:'));

  await Promise.allSettled([
    database.write([contact('a'), contact('a')]),
    database.write([contact('b', 'Home')]),
  ]);

  expect(await names(database)).toEqual([{ name: 'Home' }]);
});

test('text that looks like SQL stays text', async () => {
  const database = openDatabase(openSqlDriver(':memory:'));
  const name = "L'Alpe'); DROP TABLE contacts; --";

  await database.write([contact('a', name)]);

  expect(await names(database)).toEqual([{ name }]);
});

test.each([0, 1, 3, 6, 10])(
  'a migration cut off after %d statements runs whole next time',
  async (count) => {
    const driver = openSqlDriver(':memory:');
    async function execCutOff(script) {
      if (!script.includes('CREATE TABLE')) return driver.exec(script);
      await driver.exec(script.split(';').slice(0, count).join(';'));
      throw new Error('Cut off');
    }
    await expect(names(openDatabase({ ...driver, exec: execCutOff }))).rejects.toThrow('Cut off');

    expect(await names(openDatabase(driver))).toEqual([]);
  },
);

test('a database from a newer release is not written to', async () => {
  const driver = openSqlDriver(':memory:');
  await driver.exec('PRAGMA user_version = 99');

  await expect(openDatabase(driver).write([contact('a')])).rejects.toThrow(/newer release/);
});
