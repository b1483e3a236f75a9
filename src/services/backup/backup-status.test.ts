import { createTestTask, exportTestBackup, importTestArchive } from '@tests/support/archive-helpers';
import { insertTestCustomer } from '@tests/support/builders';
import { createDevicePair, syncDevices } from '@tests/support/sync-helpers';
import { createTestContext } from '@tests/support/test-context';

import { getBackupStatus, isBackupDue, recordBackupSaved } from './backup-status';
import { exportBackup } from './export-backup';

const DAY_MS = 86_400_000;

async function isDueAfterDays({ database }, dayCount: number) {
  return isBackupDue(await getBackupStatus(database), database.getNow() + dayCount * DAY_MS);
}

async function createDeviceWithWork() {
  const context = await createTestContext();
  await insertTestCustomer(context.database);

  return context;
}

async function saveBackup(context) {
  await recordBackupSaved(context.database, await exportBackup(context, null, createTestTask(context)));
}

test('is never due on an install without work', async () => {
  expect(await isDueAfterDays(await createTestContext(), 30)).toBe(false);
});

test.each([
  [7, false],
  [8, true],
])('with work that is %d days old, due is %s', async (dayCount, expectedIsDue) => {
  expect(await isDueAfterDays(await createDeviceWithWork(), dayCount)).toBe(expectedIsDue);
});

test('is not due for work that a backup holds', async () => {
  const context = await createDeviceWithWork();

  await saveBackup(context);

  expect(await isDueAfterDays(context, 30)).toBe(false);
});

test('stays due after an export that was not saved', async () => {
  const context = await createDeviceWithWork();

  await exportTestBackup(context);

  expect(await isDueAfterDays(context, 8)).toBe(true);
});

test('counts from the first work after the last backup', async () => {
  const context = await createDeviceWithWork();
  await saveBackup(context);
  context.platform.clock.now += 20 * DAY_MS;

  await insertTestCustomer(context.database);

  expect([await isDueAfterDays(context, 7), await isDueAfterDays(context, 8)]).toEqual([false, true]);
});

test('is not due for work that came from a backup', async () => {
  const target = await createTestContext();

  await importTestArchive(target, await exportTestBackup(await createDeviceWithWork()));

  expect(await isDueAfterDays(target, 30)).toBe(false);
});

test('is not due for work that sync has copied', async () => {
  const { phone } = await createDevicePair();
  await insertTestCustomer(phone.database);

  await syncDevices(phone);

  expect(await isDueAfterDays(phone, 30)).toBe(false);
});

test('is due while sync is on and failing', async () => {
  const { phone } = await createDevicePair();
  await insertTestCustomer(phone.database);
  phone.platform.directories.isWriteInterrupted = true;

  await syncDevices(phone);

  expect(await isDueAfterDays(phone, 8)).toBe(true);
});
