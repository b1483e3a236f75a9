import { openDatabaseAsync } from 'expo-sqlite';
import initSqlJs from 'sql.js';

import { getJobSummary } from '@/db/repositories/job-summary-repository';
import { createNodePlatform } from '@dev/node/create-node-platform';
import { insertTestJob } from '@tests/support/builders';
import { createTestContext } from '@tests/support/test-context';

import { createNativeSql } from './native-sql';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const openStatements = new Set();

/** As in expo-sqlite, executing runs the first step, and finalizing rejects after a failed step. */
function createStatementMock(statement) {
  let hasFailed = false;
  openStatements.add(statement);

  return {
    async executeForRawResultAsync(parameters) {
      statement.bind(parameters);
      hasFailed = true;
      const hasFirstRow = statement.step();
      hasFailed = false;

      return {
        async getAllAsync() {
          const rows = [];
          for (let hasRow = hasFirstRow; hasRow; hasRow = statement.step()) rows.push(statement.get());
          return rows;
        },
      };
    },
    async finalizeAsync() {
      statement.free();
      openStatements.delete(statement);
      if (hasFailed) throw new Error('finalizeAsync has been rejected');
    },
  };
}

async function openConnectionWithOneRow() {
  const connection = await createNativeSql().openConnection();
  await connection.executeScript("CREATE TABLE items (id TEXT PRIMARY KEY); INSERT INTO items VALUES ('a')");

  return connection;
}

beforeEach(async () => {
  const { Database } = await initSqlJs();
  const database = new Database();

  openStatements.clear();
  openDatabaseAsync.mockReset().mockResolvedValue({
    execAsync: async (sqlText) => void database.run(sqlText),
    prepareAsync: async (sqlText) => createStatementMock(database.prepare(sqlText)),
  });
});

test('migrates, writes and reads the app’s database', async () => {
  const { database } = await createTestContext({ ...createNodePlatform(), sql: createNativeSql() });

  const job = await insertTestJob(database);

  expect(await getJobSummary(database, job.id)).toMatchObject({
    customer: { name: 'Dana Reyes' },
    balanceCents: 19_500,
  });
});

test('keeps columns that have the same name apart', async () => {
  const connection = await openConnectionWithOneRow();

  expect(await connection.executeQuery('SELECT id, ? AS id FROM items', ['b'])).toEqual([['a', 'b']]);
});

test('reports a constraint error rather than the failure to finalize', async () => {
  const connection = await openConnectionWithOneRow();

  await expect(connection.executeQuery('INSERT INTO items VALUES (?)', ['a'])).rejects.toThrow(
    'UNIQUE constraint failed',
  );
});

test('finalizes a statement that failed', async () => {
  const connection = await openConnectionWithOneRow();

  await Promise.allSettled([connection.executeQuery('INSERT INTO items VALUES (?)', ['a'])]);

  expect(openStatements.size).toBe(0);
});

test('opens the native database once for all connections', async () => {
  const sql = createNativeSql();

  await Promise.all([sql.openConnection(), sql.openConnection()]);

  expect(openDatabaseAsync).toHaveBeenCalledTimes(1);
});

test('opens the native database again after a failure', async () => {
  const sql = createNativeSql();
  openDatabaseAsync.mockRejectedValueOnce(new Error('Could not open database'));
  await Promise.allSettled([sql.openConnection()]);

  const connection = await sql.openConnection();

  expect(await connection.executeQuery('SELECT 1', [])).toEqual([[1]]);
});
