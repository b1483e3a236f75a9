import { deleteRecord } from '@/db/records';
import { photos } from '@/db/schema/report-tables';
import { insertTestSignedReport, signTestReport } from '@tests/support/evidence-builders';
import { insertTestDraft } from '@tests/support/report-builders';
import { createTestContext } from '@tests/support/test-context';

import { loadHandBack } from './load-hand-back';

test('takes the check-in photos from the snapshot when a draft row was deleted', async () => {
  const context = await createTestContext();
  const draft = await insertTestDraft(context);
  await signTestReport(context, draft.id, 'checkIn');
  await deleteRecord(context.database, photos, draft.photos.in[2].id);

  const handBack = await loadHandBack(context.database, draft.jobId);

  expect(handBack.checkInPhotos[2]).toMatchObject({ id: draft.photos.in[2].id, angle: 3 });
});

test('returns null before the check-in is signed', async () => {
  const context = await createTestContext();
  const { jobId } = await insertTestDraft(context);

  expect(await loadHandBack(context.database, jobId)).toBeNull();
});

test('returns null once the hand-back is signed', async () => {
  const context = await createTestContext();
  const { jobId } = await insertTestSignedReport(context, { state: 'completed' });

  expect(await loadHandBack(context.database, jobId)).toBeNull();
});
