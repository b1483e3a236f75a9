import { crc32 } from 'node:zlib';

import { unzipSync, ZipPassThrough } from 'fflate';

import { deleteRecord } from '@/db/records';
import { updateCustomer } from '@/db/repositories/customer-repository';
import { getFileChecksums } from '@/db/repositories/file-checksum-repository';
import { files } from '@/db/schema/file-tables';
import { getPhotoPath } from '@/domain/file-paths';
import { listSnapshotFiles } from '@/services/evidence/snapshot-validation';
import { cacheFileChecksums } from '@/services/files/file-checksums';
import { storeFiles } from '@/services/files/file-store';
import { getStoredEntitlement } from '@/services/tier/entitlement';
import {
  createTestTask,
  exportTestBackup,
  importTestArchive,
  readAllData,
  readAllRecords,
} from '@tests/support/archive-helpers';
import { insertTestCustomer, insertTestJob } from '@tests/support/builders';
import { insertTestSignedReport } from '@tests/support/evidence-builders';
import { createTestContext, grantPaidTier } from '@tests/support/test-context';

import { getBackupStatus } from './backup-status';
import { exportBackup, saveBackupToDirectory } from './export-backup';

const PHOTO_BYTES = new Uint8Array(200_000).fill(7);

async function insertPhotoFile(context) {
  const id = context.database.createId();
  await storeFiles(context, [{ id, path: getPhotoPath(id), bytes: PHOTO_BYTES }], async () => undefined);

  return id;
}

function listOutgoingUris({ platform }) {
  return platform.files.listFileUris(platform.files.getCacheUri('outgoing'));
}

/** Runs `work` once, while the export reads its first stored file. */
function runDuringExport({ platform }, work) {
  const readBytes = platform.files.readBytes.bind(platform.files);

  jest.spyOn(platform.files, 'readBytes').mockImplementationOnce(async (uri) => {
    await work();
    return readBytes(uri);
  });
}

async function restoreOnNewDevice(backup: Uint8Array) {
  const target = await createTestContext();
  await importTestArchive(target, backup);

  return target;
}

afterEach(() => jest.restoreAllMocks());

test('counts what the backup holds', async () => {
  const context = await createTestContext();
  await insertTestSignedReport(context, { markCount: 1 });
  await insertTestCustomer(context.database);

  const { contents } = await exportBackup(context, null, createTestTask(context));

  expect(contents).toEqual({
    customerCount: 2,
    jobCount: 1,
    signedReportCount: 1,
    photoCount: 17,
    paymentCount: 0,
  });
});

test('leaves no customer data readable when a password is set', async () => {
  const context = await createTestContext();
  await insertTestCustomer(context.database);

  const backup = await exportTestBackup(context, { password: 'correct horse' });

  expect(Buffer.from(backup).toString('latin1')).not.toMatch(/Dana Reyes|customers/);
});

test('does not carry the paid tier to another device', async () => {
  const context = await createTestContext();
  await grantPaidTier(context);

  const target = await restoreOnNewDevice(await exportTestBackup(context));

  expect(await getStoredEntitlement(target.database)).toEqual({ tier: 'free' });
});

test('caches the CRC-32 of a file', async () => {
  const context = await createTestContext();
  const fileId = await insertPhotoFile(context);

  await cacheFileChecksums(context, [fileId]);

  expect((await getFileChecksums(context.database, [fileId])).get(fileId)).toBe(crc32(PHOTO_BYTES));
});

test('does not compute the CRC-32 of a file whose value is cached', async () => {
  const context = await createTestContext();
  await cacheFileChecksums(context, [await insertPhotoFile(context)]);
  const pushSpy = jest.spyOn(ZipPassThrough.prototype, 'push');

  await exportTestBackup(context);

  const checksummedByteCount = pushSpy.mock.calls.reduce((sum, [bytes]) => sum + bytes.length, 0);
  expect(checksummedByteCount).toBeLessThan(10_000);
});

test('includes a signed photo whose record is a tombstone', async () => {
  const context = await createTestContext();
  const [photo] = listSnapshotFiles((await insertTestSignedReport(context, { state: 'checkedIn' })).checkIn);
  await deleteRecord(context.database, files, photo.id);

  expect(Object.keys(unzipSync(await exportTestBackup(context)))).toContain(photo.path);
});

describe.each([
  ['missing', (fileSystem, uri) => fileSystem.deleteFile(uri)],
  ['damaged', (fileSystem, uri) => fileSystem.writeBytes(uri, new Uint8Array(PHOTO_BYTES.length))],
])('with a file that is %s on disk', (_state, breakFile) => {
  async function exportWithBrokenFile() {
    const context = await createTestContext();
    const fileSystem = context.platform.files;
    await breakFile(fileSystem, fileSystem.getDocumentUri(getPhotoPath(await insertPhotoFile(context))));
    await insertTestJob(context.database);

    return { context, backup: await exportBackup(context, null, createTestTask(context)) };
  }

  test('reports the file', async () => {
    expect((await exportWithBrokenFile()).backup.missingFileCount).toBe(1);
  });

  test('writes a backup that restores every record', async () => {
    const { context, backup } = await exportWithBrokenFile();

    const target = await restoreOnNewDevice(await context.platform.files.readBytes(backup.file.uri));

    expect(await readAllRecords(target)).toEqual(await readAllRecords(context));
  });
});

test('includes the records that are added, edited and deleted while it runs', async () => {
  const context = await createTestContext();
  const customer = await insertTestCustomer(context.database);
  const fileId = await insertPhotoFile(context);
  runDuringExport(context, async () => {
    await insertTestJob(context.database);
    await updateCustomer(context.database, customer.id, { ...customer, name: 'Dana Ortiz' });
    await deleteRecord(context.database, files, fileId);
  });

  const target = await restoreOnNewDevice(await exportTestBackup(context));

  expect(await readAllData(target)).toEqual(await readAllData(context));
});

test('names the amount to free before it writes anything', async () => {
  const context = await createTestContext();
  context.platform.files.freeBytes = 100e6;

  await expect(exportTestBackup(context)).rejects.toMatchObject({
    userMessage: 'There isn’t enough free storage. Free up 200 MB, then try again.',
  });
});

test('reports full storage when a write fails despite the reported free space', async () => {
  const context = await createTestContext();
  context.platform.files.isStorageFull = true;

  await expect(exportTestBackup(context)).rejects.toMatchObject({ code: 'storageFull' });
});

test('leaves no partial file after a cancellation', async () => {
  const context = await createTestContext();
  await insertPhotoFile(context);
  let fraction = 0;

  const result = exportTestBackup(context, {
    onProgress: (progress) => (fraction = progress.fraction),
    isCancelled: () => fraction > 0.5,
  });

  await expect(result).rejects.toMatchObject({ code: 'cancelled' });
  expect(listOutgoingUris(context)).toEqual([]);
});

test('records no backup when the picked directory refuses the file', async () => {
  const context = await createTestContext();
  const backup = await exportBackup(context, null, createTestTask(context));
  const directory = await context.platform.directories.pickDirectory();
  context.platform.directories.isWriteInterrupted = true;

  await expect(saveBackupToDirectory(context, backup, directory)).rejects.toThrow('failed to move');
  expect((await getBackupStatus(context.database)).lastBackupAt).toBeNull();
});
