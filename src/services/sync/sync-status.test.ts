import { readAllRecords, rewriteHeader } from '@tests/support/archive-helpers';
import { insertTestCustomer } from '@tests/support/builders';
import { createDevicePair, syncDevices } from '@tests/support/sync-helpers';

import { runSync } from './run-sync';
import { getSyncStatus, setSyncDirectory } from './sync-status';

/** The tablet has one archive to receive and one change to send. */
async function createPendingSync() {
  const { phone, tablet, directory } = await createDevicePair();
  await insertTestCustomer(phone.database);
  await insertTestCustomer(tablet.database);
  await syncDevices(phone);

  const [[name, bytes]] = directory;
  return { tablet, directory, editArchive: (editBytes) => directory.set(name, editBytes(bytes)) };
}

test('records the time of a success', async () => {
  const { tablet } = await createPendingSync();

  await syncDevices(tablet);

  expect(await getSyncStatus(tablet.database)).toMatchObject({
    lastSuccessAt: tablet.platform.clock.now,
    problem: null,
  });
});

test.each([
  ['directoryUnavailable', ({ tablet }) => (tablet.platform.directories.hasAccess = false)],
  ['storageFull', ({ tablet }) => (tablet.platform.files.freeBytes = 0)],
  ['failed', ({ tablet }) => (tablet.platform.directories.isWriteInterrupted = true)],
  ['newerVersion', ({ editArchive }) => editArchive((bytes) => rewriteHeader(bytes, { version: 2 }))],
  ['unreadableFile', ({ editArchive }) => editArchive((bytes) => bytes.subarray(0, 100))],
])('records the problem %s in place of a success', async (problem, causeProblem) => {
  const pendingSync = await createPendingSync();
  causeProblem(pendingSync);

  await syncDevices(pendingSync.tablet);

  expect(await getSyncStatus(pendingSync.tablet.database)).toMatchObject({ lastSuccessAt: null, problem });
});

test('sends local changes although an incoming archive is unreadable', async () => {
  const { tablet, directory, editArchive } = await createPendingSync();
  editArchive((bytes) => bytes.subarray(0, 100));

  await syncDevices(tablet);

  expect(directory.size).toBe(2);
});

test('records neither a success nor a problem for a cancelled sync', async () => {
  const { tablet } = await createPendingSync();

  await runSync(tablet, { isCancelled: () => true });

  expect((await readAllRecords(tablet)).customers).toHaveLength(1);
  expect(await getSyncStatus(tablet.database)).toMatchObject({ lastSuccessAt: null, problem: null });
});

test('stays off when it is turned off during a sync', async () => {
  const { tablet } = await createPendingSync();

  await runSync(tablet, { onRecordsMerged: () => setSyncDirectory(tablet.database, null) });

  expect((await getSyncStatus(tablet.database)).directory).toBeNull();
});
