jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

function launch() {
  jest.resetModules();
  const { openDatabaseAsync } = jest.requireMock('expo-sqlite');
  const { sql } = jest.requireActual('../sql');
  return { sql, openDatabaseAsync };
}

it('opens nothing until it is used', () => {
  const { openDatabaseAsync } = launch();

  expect(openDatabaseAsync).not.toHaveBeenCalled();
});

it('shares one connection between overlapping first calls', async () => {
  const { sql, openDatabaseAsync } = launch();
  openDatabaseAsync.mockResolvedValue({ execAsync: jest.fn(), getAllAsync: jest.fn() });

  await Promise.all([sql.exec('PRAGMA foreign_keys = ON'), sql.all('SELECT 1', [])]);

  expect(openDatabaseAsync.mock.calls).toEqual([['hypso.db']]);
});

it('rejects every call once the file has failed to open', async () => {
  const { sql, openDatabaseAsync } = launch();
  openDatabaseAsync.mockRejectedValueOnce(new Error('Disk full'));

  await expect(sql.exec('PRAGMA foreign_keys = ON')).rejects.toThrow('Disk full');
  await expect(sql.all('SELECT 1', [])).rejects.toThrow('Disk full');
});
