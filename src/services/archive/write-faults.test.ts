import { getBackupStatus } from '@/services/backup/backup-status';
import { exportBackup, saveBackupToDirectory } from '@/services/backup/export-backup';
import { startReport } from '@/services/capture/start-report';
import { runSync } from '@/services/sync/run-sync';
import {
  createTestTask,
  exportTestBackup,
  importTestArchive,
  readAllData,
} from '@tests/support/archive-helpers';
import { insertTestCustomer, insertTestJob } from '@tests/support/builders';
import { insertTestPhoto } from '@tests/support/report-builders';
import {
  createDevicePair,
  createSyncedDevice,
  getSyncProblem,
  syncDevices,
} from '@tests/support/sync-helpers';
import { createTestContext } from '@tests/support/test-context';
import { injectWriteFault, repeatForEachWrite } from '@tests/support/write-faults';

const MIN_WRITE_COUNT = 15;

async function insertJobWithPhoto(context) {
  const report = await startReport(context.database, (await insertTestJob(context.database)).id);
  await insertTestPhoto(context, { reportId: report.id, phase: 'in', angle: 1 });
}

describe.each(['error', 'crash'])('with a fault of the kind %s at each write in turn', (mode) => {
  async function runWithFault(context, faultIndex, work) {
    const removeFault = injectWriteFault(context.platform, faultIndex, mode);
    await work().catch(() => undefined);

    return removeFault();
  }

  /** A device that is still as before takes the next attempt, which thereby also tests the retry. */
  async function expectAtomicMerge(source, createTarget, mergeInto) {
    let target = await createTarget();
    const before = await readAllData(target);
    const after = await readAllData(source);
    // A crash can leave files that no record refers to.
    const unchanged = mode === 'crash' ? { ...before, files: expect.anything() } : before;

    const faultCount = await repeatForEachWrite(async (faultIndex) => {
      const hasFaulted = await runWithFault(target, faultIndex, () => mergeInto(target));

      const actual = await readAllData(target);
      const isMerged = !hasFaulted || actual.records.jobs.length > 0;
      expect(actual).toEqual(isMerged ? after : unchanged);

      if (isMerged) target = await createTarget();
      return hasFaulted;
    });

    expect(faultCount).toBeGreaterThan(MIN_WRITE_COUNT);
  }

  test('import leaves the data as before or as after', async () => {
    const phone = await createTestContext();
    await insertJobWithPhoto(phone);
    const backup = await exportTestBackup(phone);

    await expectAtomicMerge(phone, createTestContext, (target) => importTestArchive(target, backup));
  });

  test('a receiving sync leaves the data as before or as after', async () => {
    const { phone, directory } = await createDevicePair();
    await insertJobWithPhoto(phone);
    await syncDevices(phone);

    async function createTablet() {
      const mirror = new Map();
      const tablet = await createSyncedDevice(mirror);
      await syncDevices(tablet);
      directory.forEach((bytes, name) => mirror.set(name, bytes));

      return tablet;
    }

    await expectAtomicMerge(phone, createTablet, runSync);
  });

  test('a sending sync loses no change', async () => {
    const { phone, tablet } = await createDevicePair();
    await syncDevices(phone);

    const faultCount = await repeatForEachWrite(async (faultIndex) => {
      await insertTestCustomer(phone.database);
      const hasFaulted = await runWithFault(phone, faultIndex, () => runSync(phone));
      await syncDevices(phone);

      return hasFaulted;
    });
    await syncDevices(tablet);

    expect(faultCount).toBeGreaterThan(MIN_WRITE_COUNT);
    expect((await readAllData(tablet)).records.customers).toHaveLength(faultCount + 1);
    expect(await getSyncProblem(tablet)).toBeNull();
  });

  test('export changes no data, and records a backup only when a whole one was saved', async () => {
    const phone = await createTestContext();
    const { directories, clock } = phone.platform;
    await insertJobWithPhoto(phone);
    const before = await readAllData(phone);
    const expectedByteSize = (await exportTestBackup(phone)).length;
    const directory = await directories.pickDirectory();
    const savedFiles = directories.contentsByReference.get(directory.reference);

    const faultCount = await repeatForEachWrite(async (faultIndex) => {
      clock.now += 1000;
      savedFiles.clear();

      const hasFaulted = await runWithFault(phone, faultIndex, async () =>
        saveBackupToDirectory(phone, await exportBackup(phone, null, createTestTask(phone)), directory),
      );

      const isRecorded = (await getBackupStatus(phone.database)).lastBackupAt === clock.now;
      const savedByteSizes = [...savedFiles.values()].map((bytes) => bytes.length);
      expect(savedByteSizes).toEqual(isRecorded || savedFiles.size > 0 ? [expectedByteSize] : []);
      return hasFaulted;
    });

    expect(faultCount).toBeGreaterThan(MIN_WRITE_COUNT);
    expect(await readAllData(phone)).toEqual(before);
  });
});
