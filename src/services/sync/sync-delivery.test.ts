import { strToU8 } from 'fflate';

import { insertCustomers } from '@/db/repositories/customer-repository';
import { getPhotoPath } from '@/domain/file-paths';
import { storeFiles } from '@/services/files/file-store';
import {
  exportTestBackup,
  importTestArchive,
  readAllData,
  readAllRecords,
} from '@tests/support/archive-helpers';
import { insertTestCustomer, insertTestJob, insertTestVehicle } from '@tests/support/builders';
import {
  connectDirectory,
  createDevicePair,
  createSyncedDevice,
  getSyncProblem,
  syncDevices,
} from '@tests/support/sync-helpers';
import { createTestContext } from '@tests/support/test-context';

import { runSync } from './run-sync';

const HOUR_MS = 3_600_000;

function insertManyCustomers({ database }, customerCount: number) {
  const customer = { name: 'Dana', phone: '', email: '', address: '', notes: '', returnIntervalDays: null };

  return insertCustomers(database, Array(customerCount).fill(customer));
}

async function countCustomers(context) {
  return (await readAllRecords(context)).customers.length;
}

/** The phone has written `archiveCount` archives, of one customer each. The tablet has not synced. */
async function createPairWithArchives(archiveCount: number) {
  const pair = await createDevicePair();
  for (let index = 0; index < archiveCount; index += 1) {
    await insertTestCustomer(pair.phone.database);
    await syncDevices(pair.phone);
  }

  return { ...pair, archives: [...pair.directory] };
}

async function countCustomersInDirectory(directory) {
  const newDevice = await createSyncedDevice(new Map(directory));
  await syncDevices(newDevice);

  return countCustomers(newDevice);
}

describe('writing', () => {
  test('writes no file when nothing changed', async () => {
    const { phone } = await createPairWithArchives(1);
    const writeSpies = ['openWriter', 'writeBytes'].map((name) => jest.spyOn(phone.platform.files, name));

    await syncDevices(phone);

    for (const spy of writeSpies) expect(spy).not.toHaveBeenCalled();
  });

  test('does not write back what it merged', async () => {
    const { tablet, directory } = await createPairWithArchives(1);

    await syncDevices(tablet);

    expect(directory.size).toBe(1);
  });

  test('does not write restored records that the directory already holds', async () => {
    const { phone, tablet, directory } = await createPairWithArchives(1);
    await importTestArchive(tablet, await exportTestBackup(phone));

    await syncDevices(tablet);

    expect(directory.size).toBe(1);
  });

  test('writes restored records that the directory lacks', async () => {
    const { phone, directory } = await createPairWithArchives(1);
    const oldPhone = await createTestContext();
    oldPhone.platform.clock.now -= HOUR_MS;
    await insertTestCustomer(oldPhone.database);
    await importTestArchive(phone, await exportTestBackup(oldPhone));

    await syncDevices(phone);

    expect(await countCustomersInDirectory(directory)).toBe(2);
  });

  test('splits many records over several archives', async () => {
    const { phone, directory } = await createDevicePair();
    await insertManyCustomers(phone, 2600);

    await syncDevices(phone);

    expect([directory.size, await countCustomersInDirectory(directory)]).toEqual([2, 2600]);
  });

  test('ends an archive with the file that reaches the size limit', async () => {
    const { phone, directory } = await createDevicePair();
    const fileIds = Array.from({ length: 4 }, () => phone.database.createId());
    const newFiles = fileIds.map((id) => ({ id, path: getPhotoPath(id), bytes: new Uint8Array(11e6) }));
    await storeFiles(phone, newFiles, async () => undefined);

    await syncDevices(phone);

    expect([...directory.values()].map((bytes) => Math.round(bytes.length / 1e6))).toEqual([33, 11]);
  });

  test('replaces the half-written file of an interrupted sync', async () => {
    const { phone, directory } = await createDevicePair();
    await insertTestCustomer(phone.database);
    phone.platform.directories.isWriteInterrupted = true;
    await syncDevices(phone);
    phone.platform.directories.isWriteInterrupted = false;

    await syncDevices(phone);

    expect([directory.size, await countCustomersInDirectory(directory)]).toEqual([1, 1]);
  });

  test('continues with only the new changes after the device ID changes', async () => {
    const { phone, directory } = await createPairWithArchives(2);
    await phone.platform.files.deleteDirectory(phone.platform.files.getCacheUri(''));
    const restartedPhone = await createTestContext(phone.platform);
    await insertTestCustomer(restartedPhone.database);

    await syncDevices(restartedPhone);

    expect(await countCustomersInDirectory([...directory].slice(2))).toBe(1);
  });
});

describe('unreliable delivery', () => {
  test('holds an archive back until its predecessor arrives', async () => {
    const { tablet, directory, archives } = await createPairWithArchives(2);
    directory.delete(archives[0][0]);

    await syncDevices(tablet);

    expect([await countCustomers(tablet), await getSyncProblem(tablet)]).toEqual([0, 'waitingForFiles']);
  });

  test('merges a held archive once its predecessor arrives', async () => {
    const { tablet, directory, archives } = await createPairWithArchives(2);
    directory.delete(archives[0][0]);
    await syncDevices(tablet);

    directory.set(...archives[0]);
    await syncDevices(tablet);

    expect([await countCustomers(tablet), await getSyncProblem(tablet)]).toEqual([2, null]);
  });

  test('merges a held archive when its predecessor is an hour late', async () => {
    const { tablet, directory, archives } = await createPairWithArchives(2);
    directory.delete(archives[0][0]);
    await syncDevices(tablet);

    tablet.platform.clock.now += HOUR_MS;
    await syncDevices(tablet);

    expect(await countCustomers(tablet)).toBe(1);
  });

  test('merges a record once its parent arrives from another device', async () => {
    const { phone, tablet, directory, archives } = await createPairWithArchives(1);
    await syncDevices(tablet);
    await insertTestVehicle(tablet.database, { customerId: (await readAllRecords(phone)).customers[0].id });
    await syncDevices(tablet);
    const mirror = new Map([...directory].slice(1));
    const thirdDevice = await createSyncedDevice(mirror);
    await syncDevices(thirdDevice);

    mirror.set(...archives[0]);
    await syncDevices(thirdDevice);

    expect(await readAllData(thirdDevice)).toEqual(await readAllData(tablet));
  });

  test('merges a half-downloaded archive once it is whole', async () => {
    const { tablet, directory, archives } = await createPairWithArchives(1);
    const [[name, bytes]] = archives;
    directory.set(name, bytes.subarray(0, bytes.length / 2));
    await syncDevices(tablet);

    directory.set(name, bytes);
    await syncDevices(tablet);

    expect([await countCustomers(tablet), await getSyncProblem(tablet)]).toEqual([1, null]);
  });

  test('accepts an archive that arrives twice', async () => {
    const { tablet, directory, archives } = await createPairWithArchives(1);
    const [[name, bytes]] = archives;
    directory.set(name.replace('.zip', ' (1).zip'), bytes);

    await syncDevices(tablet);

    expect([await countCustomers(tablet), await getSyncProblem(tablet)]).toEqual([1, null]);
  });

  test('orders archives by their content when the provider reports no names', async () => {
    const { tablet } = await createPairWithArchives(4);
    tablet.platform.directories.hasOpaqueIds = true;

    await syncDevices(tablet);

    expect([await countCustomers(tablet), await getSyncProblem(tablet)]).toEqual([4, null]);
  });

  test.each([true, false])(
    'ignores other files in the directory when hasOpaqueIds is %s',
    async (hasOpaqueIds) => {
      const { phone, tablet, directory } = await createDevicePair();
      await insertTestCustomer(phone.database);
      directory
        .set('notes.txt', strToU8('Buy more towels'))
        .set('Curbshine backup.zip', await exportTestBackup(phone));
      tablet.platform.directories.hasOpaqueIds = hasOpaqueIds;

      await syncDevices(tablet);

      expect([await countCustomers(tablet), await getSyncProblem(tablet)]).toEqual([0, null]);
    },
  );
});

describe('an emptied or changed directory', () => {
  async function createSyncedPair() {
    const pair = await createDevicePair();
    await insertManyCustomers(pair.phone, 399);
    await insertTestJob(pair.tablet.database);
    await syncDevices(pair.phone, pair.tablet, pair.phone);

    return pair;
  }

  test('deletes no record, and receives all of them again', async () => {
    const { phone, directory } = await createSyncedPair();
    directory.clear();

    await runSync(phone, { isManual: true });

    expect([await countCustomers(phone), await countCustomersInDirectory(directory)]).toEqual([400, 400]);
  });

  test('is filled again by only one of the devices', async () => {
    const { phone, tablet, directory } = await createSyncedPair();
    directory.clear();

    await runSync(phone, { isManual: true });
    await runSync(tablet, { isManual: true });

    expect(directory.size).toBe(1);
  });

  test('receives everything when it replaces another directory', async () => {
    const { phone } = await createSyncedPair();
    const newDirectory = new Map();
    await connectDirectory(phone, newDirectory);

    await runSync(phone, { isManual: true });

    expect(await countCustomersInDirectory(newDirectory)).toBe(400);
  });

  test.each([
    [HOUR_MS - 1, 0],
    [HOUR_MS, 1],
  ])(
    'after being empty for %d ms, receives %d archives from an automatic sync',
    async (durationMs, expectedCount) => {
      const { phone, directory } = await createPairWithArchives(1);
      directory.clear();
      await syncDevices(phone);

      phone.platform.clock.now += durationMs;
      await syncDevices(phone);

      expect(directory.size).toBe(expectedCount);
    },
  );
});
