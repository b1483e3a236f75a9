import { DEFAULT_WAIVER_TEXT } from '@/constants/legal-text';
import { deleteRecord } from '@/db/records';
import { countCheckedInJobs } from '@/db/repositories/allowance-repository';
import { listSnapshots } from '@/db/repositories/evidence-repository';
import { getJobSummary } from '@/db/repositories/job-summary-repository';
import { files } from '@/db/schema/file-tables';
import { photos } from '@/db/schema/report-tables';
import { saveChecklist } from '@/services/capture/save-checklist';
import { insertTestSignedReport, signTestReport } from '@tests/support/evidence-builders';
import { insertTestDraft, insertTestHandBackPhotos } from '@tests/support/report-builders';
import { createTestContext } from '@tests/support/test-context';
import { setTimeZone } from '@tests/support/time-zone';

import { getReviewContent } from './unsigned-report';
import { verifyReport } from './verify-report';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

async function insertUnsignedPhase(phase) {
  if (phase === 'checkIn') return insertTestDraft(context, { markCount: 1 });

  const report = await insertTestSignedReport(context, { state: 'checkedIn' });
  await insertTestHandBackPhotos(context, report.id);
  return report;
}

test('copies the customer, vehicle, waiver, checklist and marks into the check-in', async () => {
  const draft = await insertTestDraft(context, { markCount: 1 });

  const snapshot = await signTestReport(context, draft.id, 'checkIn');

  expect(JSON.parse(snapshot.content)).toMatchObject({
    customer: { name: 'Dana Reyes', address: '418 Alder Street, Austin' },
    vehicle: { model: 'F-150', plate: 'RKT 4821' },
    waiverText: DEFAULT_WAIVER_TEXT,
    checklist: { odometerMiles: 48_210, fuelPercent: 75 },
    diagramBody: 'truck',
    marks: [{ number: 1, type: 'scratch', panelName: 'left front door', note: 'Note for mark 1' }],
  });
});

test('leaves out a note whose answer was changed to no', async () => {
  const draft = await insertTestDraft(context);
  await saveChecklist(context.database, draft.id, { hasPersonalItems: false });

  const snapshot = await signTestReport(context, draft.id, 'checkIn');

  expect(JSON.parse(snapshot.content).checklist.personalItemsNote).toBe('');
});

test('counts a check-in in the local month', async () => {
  setTimeZone('America/Los_Angeles');
  context.platform.clock.now = Date.UTC(2027, 1, 1, 2, 30);

  const { checkIn } = await insertTestSignedReport(context, { state: 'checkedIn' });

  expect(checkIn.countedMonth).toBe('2027-01');
});

test('accepts a drawn signature beyond the free allowance', async () => {
  for (let count = 0; count < 4; count += 1) await insertTestSignedReport(context, { state: 'checkedIn' });

  expect(await countCheckedInJobs(context.database, '2027-01')).toBe(4);
});

test('chains the hand-back to the check-in digest', async () => {
  const { checkIn, handBack } = await insertTestSignedReport(context);

  expect(JSON.parse(handBack.content).checkInDigest).toBe(checkIn.id);
});

test('refuses a hand-back before the check-in', async () => {
  const draft = await insertTestDraft(context);

  await expect(signTestReport(context, draft.id, 'handBack')).rejects.toThrow('has no check-in snapshot');
});

test('refuses a phase that lacks an angle photo', async () => {
  const draft = await insertTestDraft(context);
  await deleteRecord(context.database, photos, draft.photos.in[2].id);

  await expect(signTestReport(context, draft.id, 'checkIn')).rejects.toThrow('has 7 of 8 angle photos');
});

describe.each([
  ['checkIn', 'inProgress'],
  ['handBack', 'completed'],
])('signing the %s phase', (phase, expectedStatus) => {
  let report;

  beforeEach(async () => {
    report = await insertUnsignedPhase(phase);
  });

  async function readStoredState() {
    return {
      snapshots: await listSnapshots(context.database, report.id),
      jobStatus: (await getJobSummary(context.database, report.jobId)).status,
      fileRowCount: await context.database.orm.$count(files),
      fileCount: context.platform.files.contentsByUri.size,
    };
  }

  /** Signs while the file operation or SQL statement at `faultIndex` fails. Returns whether signing succeeded. */
  async function signWithFault(faultIndex) {
    const { files: fileSystem, sql } = context.platform;
    let operationCount = 0;

    function countOperation() {
      operationCount += 1;
      if (operationCount === faultIndex + 1) throw new Error(`injected fault at operation ${faultIndex}`);
    }

    // A file operation takes effect before it fails, which leaves the most to clean up.
    const spies = ['writeBytes', 'readBytes'].map((methodName) => {
      const originalMethod = fileSystem[methodName].bind(fileSystem);
      return jest
        .spyOn(fileSystem, methodName)
        .mockImplementation((...args) => originalMethod(...args).finally(countOperation));
    });
    sql.onStatement = countOperation;

    const [outcome] = await Promise.allSettled([signTestReport(context, report.id, phase)]);

    spies.forEach((spy) => spy.mockRestore());
    sql.onStatement = null;
    return outcome.status === 'fulfilled';
  }

  test(`makes the job ${expectedStatus}`, async () => {
    await signTestReport(context, report.id, phase);

    expect((await readStoredState()).jobStatus).toBe(expectedStatus);
  });

  test('stores the content that the review showed', async () => {
    const reviewContent = await getReviewContent(context.database, report.id, phase);

    const snapshot = await signTestReport(context, report.id, phase);

    expect(JSON.parse(snapshot.content)).toMatchObject(reviewContent[phase]);
  });

  test('changes nothing when repeated', async () => {
    await signTestReport(context, report.id, phase);
    const signedState = await readStoredState();

    await signTestReport(context, report.id, phase, { signer: { role: 'detailer', name: 'Alex Moreno' } });

    expect(await readStoredState()).toEqual(signedState);
  });

  test('gives two concurrent calls the same snapshot', async () => {
    const [first, second] = await Promise.all([
      signTestReport(context, report.id, phase),
      signTestReport(context, report.id, phase),
    ]);

    expect(second).toEqual(first);
  });

  test('is all or nothing, whichever file operation or statement fails', async () => {
    const unsignedState = await readStoredState();
    let faultIndex = 0;

    while (!(await signWithFault(faultIndex))) {
      expect(await readStoredState()).toEqual(unsignedState);
      expect(faultIndex).toBeLessThan(100);
      faultIndex += 1;
    }

    expect(faultIndex).toBeGreaterThan(10);
    expect(await verifyReport(context, { reportId: report.id })).toEqual([]);
    expect((await readStoredState()).jobStatus).toBe(expectedStatus);
  });
});
