/** Compares the phone's adapter with the driver behind the Node tests. */
import { expoSqlDriver } from '../../../src/platform/expo/expoSqlDriver';
import { NodeSqlDriver } from '../../fakes/NodeSqlDriver';

const INSERT = 'INSERT INTO entries VALUES (?, ?)';
const SELECT = 'SELECT value FROM entries WHERE id >= ? ORDER BY id';

describe.each([
  ['expoSqlDriver', () => expoSqlDriver],
  ['NodeSqlDriver', () => new NodeSqlDriver()],
])('%s', (_name, createDriver) => {
  let connection;
  beforeEach(async () => {
    connection = await createDriver().openConnection('contract.db');
    await connection.executeScript(
      'CREATE TABLE entries (id INTEGER PRIMARY KEY, value ANY) STRICT',
    );
  });
  afterEach(() => connection.close());

  it.each(["it's 日本 😀", '', 1.5, 2 ** 53 - 1, null])(
    'returns the bound value %j',
    async (value) => {
      expect(await connection.runStatement(INSERT, [1, value])).toBe(1);
      expect(await connection.selectValue(SELECT, [1])).toBe(value);
      expect(await connection.selectValue(SELECT, [2])).toBeNull();
    },
  );

  it('runs a statement again after it failed', async () => {
    await connection.runStatement(INSERT, [1, 'first']);
    await expect(connection.runStatement(INSERT, [1, 'duplicate'])).rejects.toThrow('UNIQUE');
    expect(await connection.runStatement(INSERT, [2, 'second'])).toBe(1);
  });

  it('holds no lock after selecting the first of several rows', async () => {
    for (const id of [1, 2]) await connection.runStatement(INSERT, [id, id]);
    expect(await connection.selectValue(SELECT, [1])).toBe(1);
    await connection.executeScript('DROP TABLE entries');
  });

  it('deletes a closed database, and resolves for a missing one', async () => {
    const driver = createDriver();
    await (await driver.openConnection('earlier.db')).close();
    await expect(driver.deleteDatabase('earlier.db')).resolves.toBeUndefined();
    await expect(driver.deleteDatabase('missing.db')).resolves.toBeUndefined();
  });
});
