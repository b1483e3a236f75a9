import { deleteAddOn, getCatalog } from '@/db/repositories/catalog-repository';
import { getCustomer, updateCustomer } from '@/db/repositories/customer-repository';
import { updateJob } from '@/db/repositories/job-repository';
import { getJobSummary } from '@/db/repositories/job-summary-repository';
import { saveChecklist } from '@/services/capture/save-checklist';
import { verifyReport } from '@/services/evidence/verify-report';
import { completeJob } from '@/services/jobs/complete-job';
import { readAllData, readAllFiles, readAllRecords, rewriteRecords } from '@tests/support/archive-helpers';
import { insertTestCustomer, insertTestJob } from '@tests/support/builders';
import { insertTestSignedReport, signTestReport } from '@tests/support/evidence-builders';
import { insertTestDraft, insertTestHandBackPhotos, insertTestPhoto } from '@tests/support/report-builders';
import { createDevicePair, getSyncProblem, syncDevices } from '@tests/support/sync-helpers';

import { getSyncStatus } from './sync-status';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

async function createPairWithCustomer() {
  const { phone, tablet } = await createDevicePair();
  const customer = await insertTestCustomer(phone.database);
  await syncDevices(phone, tablet);

  return {
    phone,
    tablet,
    setAddress: ({ database }, address) => updateCustomer(database, customer.id, { ...customer, address }),
    getAddresses: async () => [
      (await getCustomer(phone.database, customer.id)).address,
      (await getCustomer(tablet.database, customer.id)).address,
    ],
  };
}

async function createPairWithDraft() {
  const { phone, tablet } = await createDevicePair();
  const { id: reportId } = await insertTestDraft(phone);
  await syncDevices(phone, tablet);
  tablet.platform.clock.now += MINUTE_MS;

  return { phone, tablet, reportId };
}

async function listSnapshots(context) {
  return (await readAllRecords(context)).report_snapshots;
}

test('copies the work of each device to the other', async () => {
  const { phone, tablet } = await createDevicePair();
  await insertTestSignedReport(phone, { markCount: 1 });
  await insertTestJob(tablet.database);

  await syncDevices(phone, tablet, phone);

  const phoneData = await readAllData(phone);
  expect(phoneData.records.jobs).toHaveLength(2);
  expect(await readAllData(tablet)).toEqual(phoneData);
});

test('keeps the later of two edits, whichever syncs last', async () => {
  const { phone, tablet, setAddress, getAddresses } = await createPairWithCustomer();
  await setAddress(phone, 'Earlier');
  tablet.platform.clock.now += MINUTE_MS;
  await setAddress(tablet, 'Later');

  await syncDevices(tablet, phone, tablet);

  expect(await getAddresses()).toEqual(['Later', 'Later']);
});

test('keeps a deletion when a device returns after 120 days', async () => {
  const { phone, tablet } = await createDevicePair();
  const [addOn] = (await getCatalog(phone.database)).addOns;
  await syncDevices(phone, tablet);
  await deleteAddOn(phone.database, addOn.id);
  await syncDevices(phone);
  for (const device of [phone, tablet]) device.platform.clock.now += 120 * DAY_MS;

  await syncDevices(tablet, phone);

  for (const { database } of [phone, tablet]) {
    expect((await getCatalog(database)).addOns.map(({ id }) => id)).not.toContain(addOn.id);
  }
});

test('lets a correction win over an edit from a clock that is a day ahead', async () => {
  const { phone, tablet, setAddress, getAddresses } = await createPairWithCustomer();
  tablet.platform.clock.now += DAY_MS;
  await setAddress(tablet, 'Mistyped');
  await syncDevices(tablet, phone);

  await setAddress(phone, 'Corrected');
  await syncDevices(phone, tablet);

  expect(await getAddresses()).toEqual(['Corrected', 'Corrected']);
});

test.each([
  [DAY_MS, DAY_MS],
  [5 * MINUTE_MS, 0],
])('reports a clock that is %d ms ahead as %d', async (offsetMs, expectedAheadMs) => {
  const { phone, tablet, setAddress } = await createPairWithCustomer();
  tablet.platform.clock.now += offsetMs;
  await setAddress(tablet, '90 Mill Road');

  await syncDevices(tablet, phone, phone);

  expect((await getSyncStatus(phone.database)).clockAheadMs).toBe(expectedAheadMs);
});

test('keeps a completion when the other device later changes the address', async () => {
  const { phone, tablet } = await createDevicePair();
  const job = await insertTestJob(phone.database);
  await syncDevices(phone, tablet);
  await completeJob(phone.database, job.id);
  tablet.platform.clock.now += MINUTE_MS;
  await updateJob(tablet.database, job.id, { address: '90 Mill Road' });

  await syncDevices(phone, tablet, phone);

  for (const { database } of [phone, tablet]) {
    expect(await getJobSummary(database, job.id)).toMatchObject({
      status: 'completed',
      address: '90 Mill Road',
    });
  }
});

test('leaves a signed report unchanged by a later edit of its draft', async () => {
  const { phone, tablet, reportId } = await createPairWithDraft();
  const checkIn = await signTestReport(phone, reportId, 'checkIn');
  await saveChecklist(tablet.database, reportId, { odometerMiles: 1 });

  await syncDevices(tablet, phone, tablet);

  expect([await listSnapshots(phone), await listSnapshots(tablet)]).toEqual([[checkIn], [checkIn]]);
});

test('returns a signed photo to the device that retook it', async () => {
  const { phone, tablet, reportId } = await createPairWithDraft();
  await signTestReport(phone, reportId, 'checkIn');
  await insertTestPhoto(tablet, { reportId, phase: 'in', angle: 3 });

  await syncDevices(phone, tablet, phone, tablet);

  expect(await verifyReport(phone, { reportId })).toEqual([]);
  expect(readAllFiles(tablet)).toEqual(readAllFiles(phone));
});

test('keeps both signatures when each device signs the same draft', async () => {
  const { phone, tablet, reportId } = await createPairWithDraft();
  await signTestReport(phone, reportId, 'checkIn');
  await signTestReport(tablet, reportId, 'checkIn');

  await syncDevices(phone, tablet, phone);

  expect(await listSnapshots(phone)).toHaveLength(2);
  expect(await listSnapshots(tablet)).toEqual(await listSnapshots(phone));
});

test('adds the hand-back that the other device signed to a checked-in report', async () => {
  const { phone, tablet } = await createDevicePair();
  const report = await insertTestSignedReport(phone, { state: 'checkedIn' });
  await syncDevices(phone, tablet);
  await insertTestHandBackPhotos(tablet, report.id);
  const handBack = await signTestReport(tablet, report.id, 'handBack');

  await syncDevices(tablet, phone);

  expect(await listSnapshots(phone)).toContainEqual(handBack);
});

test('accepts no hand-back before the check-in that it continues', async () => {
  const { phone, tablet, directory } = await createDevicePair();
  const { id: reportId } = await insertTestDraft(phone);
  await syncDevices(phone);
  await signTestReport(phone, reportId, 'checkIn');
  await syncDevices(phone);
  await insertTestHandBackPhotos(phone, reportId);
  await signTestReport(phone, reportId, 'handBack');
  await syncDevices(phone);
  directory.delete([...directory.keys()][1]);

  await syncDevices(tablet);
  tablet.platform.clock.now += DAY_MS;
  await syncDevices(tablet);

  const records = await readAllRecords(tablet);
  expect([records.photos.length, records.report_snapshots.length]).toEqual([16, 0]);
});

test('does not accept a signed report that differs from its digest', async () => {
  const { phone, tablet, directory } = await createDevicePair();
  await insertTestSignedReport(phone, { state: 'checkedIn' });
  await syncDevices(phone);
  const [[name, bytes]] = directory;
  const editContent = (snapshot) => ({ ...snapshot, content: snapshot.content.replace('48210', '48211') });
  directory.set(name, rewriteRecords(bytes, 'report_snapshots', editContent));

  await syncDevices(tablet);

  expect(await listSnapshots(tablet)).toEqual([]);
  expect(await getSyncProblem(tablet)).toBe('unreadableFile');
});
