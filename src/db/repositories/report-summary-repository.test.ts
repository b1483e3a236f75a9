import { deleteRecord } from '@/db/records';
import { damageMarks, reports } from '@/db/schema/report-tables';
import { insertTestSignedReport, signTestReport } from '@tests/support/evidence-builders';
import { insertTestDraft, insertTestPhoto } from '@tests/support/report-builders';
import { createTestContext } from '@tests/support/test-context';

import { findSnapshotByCode, listAddenda, listSnapshots } from './evidence-repository';
import { listJobReports } from './report-summary-repository';

let context;
let database;

beforeEach(async () => {
  context = await createTestContext();
  database = context.database;
});

async function recordStatements(runQueries) {
  const statements = [];
  context.platform.sql.onStatement = (sqlText) => statements.push(sqlText);
  await runQueries();
  context.platform.sql.onStatement = null;

  return statements;
}

test('counts the angles and marks of a draft', async () => {
  const draft = await insertTestDraft(context, { markCount: 2 });

  expect(await listJobReports(database, [draft.jobId])).toMatchObject([
    { state: 'draft', checkInPhotoCount: 8, markCount: 2, code: null },
  ]);
});

test('counts the hand-back photos taken so far', async () => {
  const report = await insertTestSignedReport(context, { state: 'checkedIn' });
  await insertTestPhoto(context, { reportId: report.id, phase: 'out', angle: 1 });

  expect(await listJobReports(database, [report.jobId])).toMatchObject([
    { state: 'checkedIn', handBackPhotoCount: 1, handBackSignedAt: null },
  ]);
});

test('takes the code and cover photo of a completed report from its hand-back', async () => {
  const { jobId, handBack } = await insertTestSignedReport(context);

  expect(await listJobReports(database, [jobId])).toMatchObject([
    { state: 'completed', code: handBack.code, coverPhotoId: JSON.parse(handBack.content).photos[1].id },
  ]);
});

test('omits a deleted draft', async () => {
  const draft = await insertTestDraft(context);
  await deleteRecord(database, reports, draft.id);

  expect(await listJobReports(database, [draft.jobId])).toEqual([]);
});

test('summarizes a signed report whose draft rows another device deleted', async () => {
  const draft = await insertTestDraft(context, { markCount: 1 });
  await signTestReport(context, draft.id, 'checkIn');
  await deleteRecord(database, reports, draft.id);
  await deleteRecord(database, damageMarks, draft.marks[0].id);

  expect(await listJobReports(database, [draft.jobId])).toMatchObject([{ state: 'checkedIn', markCount: 1 }]);
});

test('reads the reports of several jobs in four statements', async () => {
  const jobIds = [(await insertTestSignedReport(context)).jobId, (await insertTestDraft(context)).jobId];

  expect(await recordStatements(() => listJobReports(database, jobIds))).toHaveLength(4);
});

test.each([
  ['listJobReports', ({ jobId }) => listJobReports(database, [jobId])],
  ['listSnapshots', ({ id }) => listSnapshots(database, id)],
  ['listAddenda', ({ id }) => listAddenda(database, id)],
  ['findSnapshotByCode', ({ checkIn }) => findSnapshotByCode(database, checkIn.code)],
])('%s scans no table', async (_functionName, runQueries) => {
  const report = await insertTestSignedReport(context, { state: 'checkedIn' });
  const connection = await context.platform.sql.openConnection();

  const statements = await recordStatements(() => runQueries(report));

  const plans = await Promise.all(
    statements.map((sqlText) => connection.executeQuery(`EXPLAIN QUERY PLAN ${sqlText}`, [])),
  );
  expect(new Set(plans.join().match(/SCAN|SEARCH/g))).toEqual(new Set(['SEARCH']));
});
