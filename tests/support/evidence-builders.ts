import { insertRecord } from '@/db/records';
import { type ReportSnapshot, reportSnapshots } from '@/db/schema/evidence-tables';
import type { ReportPhase } from '@/domain/report';
import { signReport } from '@/services/evidence/sign-report';
import { buildSnapshotFields, listSnapshotFiles } from '@/services/evidence/snapshot-validation';

import { insertTestDraft, insertTestHandBackPhotos } from './report-builders';
import type { TestContext } from './test-context';

export const TEST_SIGNATURE_SVG =
  '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 300 100">' +
  '<path d="M10 80C40 0 70 10 60 70S120 20 130 60 200 30 290 50" fill="none" stroke="#171717" stroke-width="3"/></svg>';

/** Signs `phase` as the customer Dana Reyes. */
export function signTestReport(context: TestContext, reportId: string, phase: ReportPhase, overrides = {}) {
  return signReport(context, {
    reportId,
    phase,
    signer: { role: 'customer', name: 'Dana Reyes' },
    signatureSvg: TEST_SIGNATURE_SVG,
    ...overrides,
  });
}

/** `state` is `checkedIn` or `completed`. Returns the report's `id`, its `jobId` and its snapshot rows. */
export async function insertTestSignedReport(
  context: TestContext,
  { jobId = undefined, state = 'completed', markCount = 0 } = {},
) {
  const draft = await insertTestDraft(context, { jobId, markCount });
  const report = {
    id: draft.id,
    jobId: draft.jobId,
    checkIn: await signTestReport(context, draft.id, 'checkIn'),
  };
  if (state === 'checkedIn') return { ...report, handBack: null };

  await insertTestHandBackPhotos(context, draft.id);
  return { ...report, handBack: await signTestReport(context, draft.id, 'handBack') };
}

/** Inserts the snapshot that another device would have signed: `snapshot`'s content with `changes`. */
export async function insertConflictingSnapshot(
  { database, platform }: TestContext,
  snapshot: ReportSnapshot,
  changes: object,
) {
  const fields = await buildSnapshotFields(platform.crypto, { ...JSON.parse(snapshot.content), ...changes });

  return insertRecord(database, reportSnapshots, fields);
}

/** `label` is the file's name in Report View, such as `Check-in photo (Front)`. */
export function getSignedFileUri({ platform }: TestContext, snapshot: ReportSnapshot, label: string) {
  return platform.files.getDocumentUri(listSnapshotFiles(snapshot).find((file) => file.label === label).path);
}
