import { deleteRecord, insertRecord, upsertRecord } from '@/db/records';
import { files } from '@/db/schema/file-tables';
import { createTestDatabase } from '@tests/support/test-context';

import { measureAllRecords } from './data-size-repository';

async function createTwoFiles() {
  const database = await createTestDatabase();
  await insertRecord(database, files, { path: 'a.jpg', byteSize: 500, sha256: 'a' });
  const file = await insertRecord(database, files, { path: 'b.jpg', byteSize: 30, sha256: 'b' });

  return { database, file };
}

test('measures two files and the seven starter records', async () => {
  const { database } = await createTwoFiles();

  expect(await measureAllRecords(database)).toEqual({ recordCount: 9, fileBytes: 530 });
});

test('subtracts a deleted file', async () => {
  const { database, file } = await createTwoFiles();

  await deleteRecord(database, files, file.id);

  expect((await measureAllRecords(database)).fileBytes).toBe(500);
});

test('counts a file once when its record is written again', async () => {
  const { database, file } = await createTwoFiles();

  await upsertRecord(database, files, file);

  expect((await measureAllRecords(database)).fileBytes).toBe(530);
});

test('counts a file again when a newer record replaces its tombstone', async () => {
  const { database, file } = await createTwoFiles();
  await deleteRecord(database, files, file.id);

  await upsertRecord(database, files, file);

  expect((await measureAllRecords(database)).fileBytes).toBe(530);
});
