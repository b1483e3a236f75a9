import fc from 'fast-check';

import { deleteRecord, updateRecord } from '@/db/records';
import { customers } from '@/db/schema/customer-tables';
import { reportSnapshots } from '@/db/schema/evidence-tables';
import { jobs } from '@/db/schema/job-tables';
import { reports } from '@/db/schema/report-tables';
import { deriveId } from '@/domain/derive-id';
import { UserFacingError } from '@/domain/errors';
import { addAddendum } from '@/services/evidence/add-addendum';
import { listSnapshotFiles } from '@/services/evidence/snapshot-validation';
import { createNodePlatform } from '@dev/node/create-node-platform';
import { readAllData, readAllFiles } from '@tests/support/archive-helpers';
import { insertTestJob } from '@tests/support/builders';
import { signTestReport } from '@tests/support/evidence-builders';
import { insertTestInvoice, insertTestPayment } from '@tests/support/invoice-builders';
import { insertTestDraft, insertTestHandBackPhotos, insertTestPhoto } from '@tests/support/report-builders';
import { connectDirectory } from '@tests/support/sync-helpers';
import { createTestContext } from '@tests/support/test-context';

import { runSync } from './run-sync';

const DEVICE_COUNT = 3;
const DAY_MS = 86_400_000;

/** Each device has its own mirror of the directory, and IDs that are the same in every run. */
async function createDevice(deviceIndex: number, clockOffsetMs: number) {
  const platform = createNodePlatform();
  let idCount = 0;
  platform.crypto.createUuid = () => deriveId(`device ${deviceIndex}`, String((idCount += 1)));
  platform.clock.now += clockOffsetMs;
  platform.directories.hasOpaqueIds = deviceIndex === 2;

  const device = { ...(await createTestContext(platform)), mirror: new Map() };
  await connectDirectory(device, device.mirror);
  return device;
}

async function pickRecord({ database }, table, choice: number) {
  const records = await database.orm.select().from(table).orderBy(table.id);

  return records[choice % records.length];
}

async function signAndTrack(world, device, reportId, phase) {
  const snapshot = await signTestReport(device, reportId, phase);
  const files = readAllFiles(device);

  world.expectedRecords.report_snapshots.push(snapshot);
  for (const { path } of listSnapshotFiles(snapshot)) world.expectedFiles[path] = files[path];
}

async function syncAndUpload({ cloud }, device, isManual: boolean) {
  const knownNames = new Set(device.mirror.keys());
  await runSync(device, { isManual });

  for (const [name, bytes] of device.mirror) if (!knownNames.has(name)) cloud.set(name, bytes);
}

const ACTIONS = {
  addJob: (_world, device) => insertTestJob(device.database),
  addDraft: async (_world, device, choice) =>
    insertTestDraft(device, { jobId: (await pickRecord(device, jobs, choice)).id }),

  editCustomer: async (_world, device, choice) =>
    updateRecord(device.database, customers, (await pickRecord(device, customers, choice)).id, {
      notes: `Note ${choice}`,
    }),
  deleteCustomer: async (_world, device, choice) =>
    deleteRecord(device.database, customers, (await pickRecord(device, customers, choice)).id),
  deleteJob: async (_world, device, choice) =>
    deleteRecord(device.database, jobs, (await pickRecord(device, jobs, choice)).id),

  retakePhoto: async (_world, device, choice) =>
    insertTestPhoto(device, {
      reportId: (await pickRecord(device, reports, choice)).id,
      phase: 'in',
      angle: 1,
    }),
  signCheckIn: async (world, device, choice) =>
    signAndTrack(world, device, (await pickRecord(device, reports, choice)).id, 'checkIn'),

  async signHandBack(world, device, choice) {
    const snapshot = await pickRecord(device, reportSnapshots, choice);
    if (!snapshot) return;

    world.expectedRecords.addenda.push(
      await addAddendum(device.database, snapshot.reportId, `Note ${choice}`),
    );
    await insertTestHandBackPhotos(device, snapshot.reportId);
    await signAndTrack(world, device, snapshot.reportId, 'handBack');
  },

  async recordPayment(world, device, choice) {
    const invoice = await insertTestInvoice(device.database, {
      jobId: (await pickRecord(device, jobs, choice)).id,
    });
    world.expectedRecords.payments.push(await insertTestPayment(device.database, invoice.id, 100 + choice));
  },

  moveClock: (_world, device, choice) => (device.platform.clock.now += (choice - 300) * 60_000),

  /** Each file arrives whole, half written, twice or not yet. */
  async syncUnreliably(world, device, choice) {
    [...world.cloud].forEach(([name, bytes], index) => {
      const delivery = (choice >> (index % 8)) % 5;
      if (delivery >= 2) device.mirror.set(name, bytes);
      if (delivery === 2) world.cloud.set(name.replace(/( \(1\))?\.zip/, ' (1).zip'), bytes);
      if (delivery === 1 && !device.mirror.has(name))
        device.mirror.set(name, bytes.subarray(0, bytes.length / 2));
    });

    await syncAndUpload(world, device, choice % 3 === 0);
  },

  loseArchive({ cloud, devices }, _device, choice) {
    const name = [...cloud.keys()][choice % cloud.size];
    for (const contents of [cloud, ...devices.map(({ mirror }) => mirror)]) contents.delete(name);
  },
};

async function syncReliably(world) {
  for (const device of [...world.devices, ...world.devices, ...world.devices]) {
    world.cloud.forEach((bytes, name) => device.mirror.set(name, bytes));
    await syncAndUpload(world, device, true);
  }
}

const steps = fc.array(
  fc.record({
    action: fc.oneof(
      { weight: 2, arbitrary: fc.constantFrom(...Object.keys(ACTIONS)) },
      { weight: 1, arbitrary: fc.constant('syncUnreliably') },
    ),
    deviceIndex: fc.nat(DEVICE_COUNT - 1),
    choice: fc.noBias(fc.nat(1023)),
  }),
  { minLength: 25, maxLength: 40 },
);
const clockOffsets = fc.array(fc.integer({ min: -DAY_MS, max: DAY_MS }), {
  minLength: DEVICE_COUNT,
  maxLength: DEVICE_COUNT,
});

test('three devices converge, and lose or change no signed report, addendum or payment', async () => {
  await fc.assert(
    fc.asyncProperty(clockOffsets, steps, async (offsets, stepList) => {
      const world = {
        devices: await Promise.all(offsets.map((offsetMs, index) => createDevice(index, offsetMs))),
        cloud: new Map(),
        expectedRecords: { report_snapshots: [], addenda: [], payments: [] },
        expectedFiles: {},
      };
      await insertTestDraft(world.devices[0]);
      await syncReliably(world);

      for (const { action, deviceIndex, choice } of stepList) {
        try {
          await ACTIONS[action](world, world.devices[deviceIndex], choice);
        } catch (error) {
          // The app refuses some actions, such as a retake in a signed report.
          if (!(error instanceof UserFacingError)) throw error;
        }
      }
      await syncReliably(world);

      const firstData = await readAllData(world.devices[0]);
      for (const [tableName, records] of Object.entries(world.expectedRecords)) {
        expect(firstData.records[tableName]).toEqual(expect.arrayContaining(records));
      }
      for (const device of world.devices) {
        const { records, files } = await readAllData(device);
        expect(records).toEqual(firstData.records);
        expect(files).toMatchObject(world.expectedFiles);
      }
    }),
    { seed: 20270107, numRuns: 6, endOnFailure: true },
  );
});
