import { NEEDS_INVOICE_PREFIX } from '@/db/installation';
import { getRecord } from '@/db/records';
import { getCatalog, savePackage } from '@/db/repositories/catalog-repository';
import { getCustomer, insertCustomers, updateCustomer } from '@/db/repositories/customer-repository';
import { getFileChecksums } from '@/db/repositories/file-checksum-repository';
import { readLocalValue } from '@/db/repositories/local-state-repository';
import { getSettings, updateSettings } from '@/db/repositories/settings-repository';
import { addenda } from '@/db/schema/evidence-tables';
import { getPhotoPath } from '@/domain/file-paths';
import { formatRevision } from '@/domain/revision';
import { addAddendum } from '@/services/evidence/add-addendum';
import { listSnapshotFiles } from '@/services/evidence/snapshot-validation';
import { verifyReport } from '@/services/evidence/verify-report';
import { storeFiles } from '@/services/files/file-store';
import {
  exportTestBackup,
  importTestArchive,
  readAllData,
  readAllRecords,
  rewriteRecords,
} from '@tests/support/archive-helpers';
import { insertTestCustomer } from '@tests/support/builders';
import { insertTestSignedReport } from '@tests/support/evidence-builders';
import { createTestContext } from '@tests/support/test-context';

const FUTURE_REVISION = formatRevision({ timestamp: Date.UTC(2030, 0), counter: 0, deviceId: 'other' });

test('restores every record and file on an empty install', async () => {
  const [source, target] = [await createTestContext(), await createTestContext()];
  const report = await insertTestSignedReport(source, { markCount: 2 });
  await addAddendum(source.database, report.id, 'Line one\nNguyễn 测试 🚗 \u2028 "quoted"');

  await importTestArchive(target, await exportTestBackup(source));

  expect(await readAllData(target)).toEqual(await readAllData(source));
});

test('restores a table that spans several chunks', async () => {
  const [source, target] = [await createTestContext(), await createTestContext()];
  const customer = { name: 'Dana', phone: '', email: '', address: '', notes: '', returnIntervalDays: null };
  await insertCustomers(source.database, Array(1201).fill(customer));

  await importTestArchive(target, await exportTestBackup(source));

  expect((await readAllRecords(target)).customers).toHaveLength(1201);
});

test('writes nothing when the same backup is imported again', async () => {
  const [source, target] = [await createTestContext(), await createTestContext()];
  await insertTestSignedReport(source, { state: 'checkedIn' });
  const backup = await exportTestBackup(source);
  await importTestArchive(target, backup);

  expect(await importTestArchive(target, backup)).toMatchObject({ writtenCount: 0 });
});

test('keeps an edit that is newer than the backup', async () => {
  const context = await createTestContext();
  const customer = await insertTestCustomer(context.database);
  const backup = await exportTestBackup(context);
  await updateCustomer(context.database, customer.id, { ...customer, name: 'Dana Ortiz' });

  await importTestArchive(context, backup);

  expect((await getCustomer(context.database, customer.id)).name).toBe('Dana Ortiz');
});

test('restores payment links and prices over a fresh install that has a business name', async () => {
  const [source, target] = [await createTestContext(), await createTestContext()];
  const [starterPackage] = (await getCatalog(source.database)).packages;
  await savePackage(source.database, {
    ...starterPackage,
    priceCentsBySize: { ...starterPackage.priceCentsBySize, sedan: 9900 },
  });
  await updateSettings(source.database, { venmoLink: 'reyes-detail' });
  target.platform.clock.now += 60_000;
  await updateSettings(target.database, { businessName: 'Reyes Detail' });

  await importTestArchive(target, await exportTestBackup(source));

  const { packages } = await getCatalog(target.database);
  expect(packages.map((item) => item.priceCentsBySize.sedan)).toEqual([9900, 10_000, 12_000]);
  expect(await getSettings(target.database)).toMatchObject({
    businessName: 'Reyes Detail',
    venmoLink: 'reyes-detail',
  });
});

test('refuses a setting whose value the app could not read', async () => {
  const context = await createTestContext();
  await updateSettings(context.database, { brandColor: '#123456' });
  const backup = rewriteRecords(await exportTestBackup(context), 'settings', (setting) => ({
    ...setting,
    value: '"red"',
  }));

  await expect(importTestArchive(await createTestContext(), backup)).rejects.toMatchObject({
    code: 'altered',
  });
});

test('ignores a later revision of an addendum', async () => {
  const context = await createTestContext();
  const report = await insertTestSignedReport(context, { state: 'checkedIn' });
  const addendum = await addAddendum(context.database, report.id, 'Original');
  const backup = rewriteRecords(await exportTestBackup(context), 'addenda', (record) => ({
    ...record,
    text: 'Edited',
    revision: FUTURE_REVISION,
  }));

  await importTestArchive(context, backup);

  expect(await getRecord(context.database, addenda, addendum.id)).toEqual(addendum);
});

test('refuses other content for the ID of a signed photo', async () => {
  const [source, target] = [await createTestContext(), await createTestContext()];
  const report = await insertTestSignedReport(target, { state: 'checkedIn' });
  const [{ id }] = listSnapshotFiles(report.checkIn);
  await storeFiles(source, [{ id, path: getPhotoPath(id), bytes: Uint8Array.of(1) }], async () => undefined);

  await expect(importTestArchive(target, await exportTestBackup(source))).rejects.toMatchObject({
    code: 'altered',
  });
  expect(await verifyReport(target, { reportId: report.id })).toEqual([]);
});

test('refuses a signed report whose photo differs from the hash that was signed', async () => {
  const source = await createTestContext();
  const report = await insertTestSignedReport(source, { state: 'checkedIn' });
  const [photo] = listSnapshotFiles(report.checkIn);
  await source.platform.files.deleteFile(source.platform.files.getDocumentUri(photo.path));
  const backup = rewriteRecords(await exportTestBackup(source), 'files', (file) =>
    file.id === photo.id ? { ...file, sha256: '0'.repeat(64) } : file,
  );

  await expect(importTestArchive(await createTestContext(), backup)).rejects.toThrow(
    'differs from its hash in snapshot',
  );
});

test.each([
  ['missing', (files, uri) => files.deleteFile(uri)],
  ['damaged', (files, uri) => files.writeBytes(uri, Uint8Array.of(0))],
])('brings back a signed photo that is %s on this device', async (_state, breakFile) => {
  const context = await createTestContext();
  const { files } = context.platform;
  const report = await insertTestSignedReport(context, { state: 'checkedIn' });
  const backup = await exportTestBackup(context);
  await breakFile(files, files.getDocumentUri(listSnapshotFiles(report.checkIn)[0].path));

  await importTestArchive(context, backup);

  expect(await verifyReport(context, { reportId: report.id })).toEqual([]);
});

test('takes the CRC-32 of each file from the archive', async () => {
  const [source, target] = [await createTestContext(), await createTestContext()];
  const report = await insertTestSignedReport(source, { state: 'checkedIn' });
  const fileIds = listSnapshotFiles(report.checkIn).map((file) => file.id);

  await importTestArchive(target, await exportTestBackup(source));

  const checksums = await getFileChecksums(target.database, fileIds);
  expect(checksums.size).toBe(9);
  expect(checksums).toEqual(await getFileChecksums(source.database, fileIds));
});

test('requires an invoice prefix after restoring another installation’s backup', async () => {
  const target = await createTestContext();

  await importTestArchive(target, await exportTestBackup(await createTestContext()));

  expect(await readLocalValue(target.database, NEEDS_INVOICE_PREFIX)).toBe(true);
});

test('requires no invoice prefix after importing this installation’s own backup', async () => {
  const context = await createTestContext();

  await importTestArchive(context, await exportTestBackup(context));

  expect(await readLocalValue(context.database, NEEDS_INVOICE_PREFIX)).toBe(false);
});
