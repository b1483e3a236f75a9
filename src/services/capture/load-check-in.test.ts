import { deleteRecord } from '@/db/records';
import { photos } from '@/db/schema/report-tables';
import { insertTestSignedReport } from '@tests/support/evidence-builders';
import { insertTestDraft, insertTestPhoto } from '@tests/support/report-builders';
import { createTestContext } from '@tests/support/test-context';

import { loadCheckIn } from './load-check-in';
import { startReport } from './start-report';

async function recordStatements({ platform }, action) {
  const statements = [];
  await new Promise(setImmediate);

  platform.sql.onStatement = (sqlText) => statements.push(sqlText);
  await action();
  platform.sql.onStatement = null;

  return statements;
}

test('returns to the angles when a later step lacks a photo', async () => {
  const context = await createTestContext();
  const draft = await insertTestDraft(context);
  await deleteRecord(context.database, photos, draft.photos.in[4].id);

  expect(await loadCheckIn(context.database, draft.jobId)).toMatchObject({ step: 'angles' });
});

test('returns null once the check-in is signed', async () => {
  const context = await createTestContext();
  const { jobId } = await insertTestSignedReport(context, { state: 'checkedIn' });

  expect(await loadCheckIn(context.database, jobId)).toBeNull();
});

test('runs the same statements for 12 marks as for none', async () => {
  const context = await createTestContext();
  const emptyDraft = await insertTestDraft(context);
  const markedDraft = await insertTestDraft(context, { markCount: 12 });

  const expected = await recordStatements(context, () => loadCheckIn(context.database, emptyDraft.jobId));

  expect(await recordStatements(context, () => loadCheckIn(context.database, markedDraft.jobId))).toEqual(
    expected,
  );
});

test('scans no table to resume a check-in and retake a photo', async () => {
  const context = await createTestContext();
  const { id: reportId, jobId } = await insertTestDraft(context);
  const statements = await recordStatements(context, async () => {
    await startReport(context.database, jobId);
    await loadCheckIn(context.database, jobId);
    await insertTestPhoto(context, { reportId, phase: 'in', angle: 1 });
  });

  const connection = await context.platform.sql.openConnection();
  // drizzle writes an empty IN list as `false`, which SQLite plans as a scan that never starts.
  const plannedStatements = statements.filter((sqlText) => !sqlText.includes('(false and'));
  const plans = await Promise.all(
    plannedStatements.map((sqlText) => connection.executeQuery(`EXPLAIN QUERY PLAN ${sqlText}`, [])),
  );

  expect(plans.flat(2).filter((detail) => /^SCAN [a-z]/.test(detail))).toEqual([]);
});
