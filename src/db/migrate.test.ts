import { MemorySql } from '@dev/node/memory-sql';

import { applyMigrations } from './migrate';

const FIRST_SCRIPT = "CREATE TABLE notes (body text); INSERT INTO notes VALUES ('kept')";

async function openVersionOne() {
  const connection = await new MemorySql().openConnection();
  await applyMigrations(connection, [FIRST_SCRIPT]);

  return connection;
}

test('applies only the pending migrations', async () => {
  const connection = await openVersionOne();

  await applyMigrations(connection, [FIRST_SCRIPT, 'ALTER TABLE notes ADD title text']);

  expect(await connection.executeQuery('SELECT * FROM notes', [])).toEqual([['kept', null]]);
});

test('leaves the database unchanged when a later migration fails', async () => {
  const connection = await openVersionOne();

  await expect(applyMigrations(connection, [FIRST_SCRIPT, 'DELETE FROM notes', 'NOT SQL'])).rejects.toThrow(
    'syntax error',
  );

  expect(
    await connection.executeQuery('SELECT body, user_version FROM notes, pragma_user_version', []),
  ).toEqual([['kept', 1]]);
});

test('refuses a database from a newer version', async () => {
  const connection = await openVersionOne();

  await expect(applyMigrations(connection, [])).rejects.toThrow('user_version 1 exceeds');
});
