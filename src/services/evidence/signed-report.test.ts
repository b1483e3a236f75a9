import { deleteRecord, updateRecord } from '@/db/records';
import { findSnapshotByCode } from '@/db/repositories/evidence-repository';
import { getJobSummary } from '@/db/repositories/job-summary-repository';
import { getReportDraft } from '@/db/repositories/report-draft-repository';
import { updateSettings } from '@/db/repositories/settings-repository';
import { customers, vehicles } from '@/db/schema/customer-tables';
import { damageMarks, photos, reports } from '@/db/schema/report-tables';
import { addMark, removeMark, updateMark } from '@/services/capture/marks';
import { saveChecklist } from '@/services/capture/save-checklist';
import { storeEntitlement } from '@/services/tier/entitlement';
import { insertConflictingSnapshot, insertTestSignedReport } from '@tests/support/evidence-builders';
import { insertTestDraft, insertTestPhoto } from '@tests/support/report-builders';
import { createTestContext, grantPaidTier } from '@tests/support/test-context';

import { addAddendum } from './add-addendum';
import { getSignedReport } from './signed-report';

const OTHER_SIGNER = { role: 'detailer', name: 'Alex Moreno' };

let context;
let database;
let report;
let draft;
let job;

beforeEach(async () => {
  context = await createTestContext();
  database = context.database;
  report = await insertTestSignedReport(context, { markCount: 1 });
  draft = await getReportDraft(database, report.id);
  job = await getJobSummary(database, report.jobId);
});

function readReport(snapshotId?) {
  return getSignedReport(context, { reportId: report.id, snapshotId });
}

async function executeSql(sqlText) {
  await (await context.platform.sql.openConnection()).executeScript(sqlText);
}

describe('locking', () => {
  test.each([
    ['saveChecklist', () => saveChecklist(database, report.id, { fuelPercent: 5 })],
    ['addMark', () => addMark(database, { reportId: report.id, x: 0.5, y: 0.5, type: 'dent' })],
    ['updateMark', () => updateMark(database, draft.marks[0].id, { note: 'Edited' })],
    ['removeMark', () => removeMark(context, draft.marks[0].id)],
    ['a check-in retake', () => insertTestPhoto(context, { reportId: report.id, phase: 'in', angle: 1 })],
    ['a hand-back retake', () => insertTestPhoto(context, { reportId: report.id, phase: 'out', angle: 1 })],
  ])('the services refuse %s', async (_description, editReport) => {
    await expect(editReport()).rejects.toThrow('is signed');
  });

  test.each([
    "UPDATE report_snapshots SET content = '{}'",
    'UPDATE report_snapshots SET deleted_at = 1',
    'DELETE FROM report_snapshots',
    "UPDATE addenda SET text = 'Edited'",
    'DELETE FROM addenda',
  ])('the database refuses %s', async (sqlText) => {
    await addAddendum(database, report.id, 'Original');

    await expect(executeSql(sqlText)).rejects.toThrow('insert-only');
  });

  test.each([
    ['report_snapshots', 'content'],
    ['addenda', 'text'],
  ])('the database ignores a REPLACE into %s', async (tableName, columnName) => {
    await addAddendum(database, report.id, 'Original');
    const signedReport = await readReport();

    await executeSql(`
      CREATE TEMP TABLE edited AS SELECT * FROM ${tableName};
      UPDATE edited SET ${columnName} = 'Edited';
      REPLACE INTO ${tableName} SELECT * FROM edited`);

    expect(await readReport()).toEqual(signedReport);
  });

  test.each([
    ['the customer is renamed', () => updateRecord(database, customers, job.customerId, { name: 'Other' })],
    ['the vehicle changes size', () => updateRecord(database, vehicles, job.vehicleId, { size: 'coupe' })],
    ['a sync edits the draft', () => updateRecord(database, reports, report.id, { odometerMiles: 1 })],
    ['a sync deletes the draft', () => deleteRecord(database, reports, report.id)],
    ['a sync deletes a mark', () => deleteRecord(database, damageMarks, draft.marks[0].id)],
    ['a sync deletes a photo row', () => deleteRecord(database, photos, draft.photos.in[0].id)],
  ])('the report and its codes are unchanged after %s', async (_description, editRecord) => {
    const signedReport = await readReport();

    await editRecord();

    expect(await readReport()).toEqual(signedReport);
  });

  test.each([
    ['it is reworded', () => updateSettings(database, { customWaiverText: 'Second wording' })],
    ['the paid tier ends', () => storeEntitlement(database, { tier: 'free' })],
  ])('the report keeps the signed custom waiver after %s', async (_description, changeWaiver) => {
    await grantPaidTier(context);
    await updateSettings(database, { customWaiverText: 'First wording' });
    report = await insertTestSignedReport(context, { state: 'checkedIn' });

    await changeWaiver();

    expect((await readReport()).checkIn).toMatchObject({
      waiverText: 'First wording',
      code: report.checkIn.code,
    });
  });
});

describe('a phase that another device also signed', () => {
  test.each(['checkIn', 'handBack'])('opens the other %s by its code', async (phase) => {
    const { code } = await insertConflictingSnapshot(context, report[phase], {
      signer: OTHER_SIGNER,
      signedAt: database.getNow() + 1,
    });

    const snapshot = await findSnapshotByCode(database, code);

    expect((await readReport(snapshot.id))[phase]).toMatchObject({ code, signer: OTHER_SIGNER });
  });

  test('does not attach a hand-back to a check-in that it does not continue', async () => {
    const otherCheckIn = await insertConflictingSnapshot(context, report.checkIn, { signer: OTHER_SIGNER });

    expect((await readReport(otherCheckIn.id)).handBack).toBeNull();
  });

  test('defaults to the completed version over an earlier check-in', async () => {
    await insertConflictingSnapshot(context, report.checkIn, { signedAt: database.getNow() - 1 });

    expect((await readReport()).versionId).toBe(report.handBack.id);
  });

  test('defaults to the earlier of two hand-backs', async () => {
    const earlierHandBack = await insertConflictingSnapshot(context, report.handBack, {
      signedAt: database.getNow() - 1,
    });

    expect((await readReport()).versionId).toBe(earlierHandBack.id);
  });
});

describe('addenda', () => {
  test('are listed in the order in which they were added', async () => {
    await addAddendum(database, report.id, ' First ');
    await addAddendum(database, report.id, 'Second');

    expect((await readReport()).addenda).toMatchObject([{ text: 'First' }, { text: 'Second' }]);
  });

  test('do not change the code', async () => {
    await addAddendum(database, report.id, 'Later note');

    expect((await readReport()).handBack.code).toBe(report.handBack.code);
  });

  test.each([
    ['Write a note', ' \n'],
    ['Use at most 2000 characters', 'a'.repeat(2001)],
  ])('are refused with "%s"', async (expectedMessage, text) => {
    await expect(addAddendum(database, report.id, text)).rejects.toThrow(expectedMessage);
  });

  test('are refused on a draft', async () => {
    const { id } = await insertTestDraft(context);

    await expect(addAddendum(database, id, 'Too early')).rejects.toThrow('has no check-in snapshot');
  });
});
