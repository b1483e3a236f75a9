import { getReportDraft, insertReport } from '@/db/repositories/report-draft-repository';
import { ANGLES, DAMAGE_TYPES } from '@/domain/report';
import { addMark } from '@/services/capture/marks';
import { saveChecklist } from '@/services/capture/save-checklist';
import { type PhotoTarget, savePhoto } from '@/services/capture/save-photo';
import { saveWizardStep } from '@/services/capture/save-wizard-step';

import { insertTestJob } from './builders';
import type { TestContext } from './test-context';

/** On every body: the left front door, the hood and the right rear wheel. */
const MARK_POSITIONS = [
  { x: 0.17, y: 0.38 },
  { x: 0.54, y: 0.14 },
  { x: 0.9, y: 0.76 },
];

/** Takes a photo with the fake camera and saves it. */
export async function insertTestPhoto(context: TestContext, target: PhotoTarget) {
  return savePhoto(context, { ...target, sourceUri: await context.platform.camera.takePhoto() });
}

/**
 * Returns a `ReportDraft` that is ready to sign, whatever the allowance. Each mark has a close-up and a note.
 * Mark 1 is a scratch on the left front door and mark 2 a rock chip on the hood.
 */
export async function insertTestDraft(context: TestContext, { jobId = undefined, markCount = 0 } = {}) {
  const { database } = context;
  const { id: reportId } = await insertReport(database, {
    jobId: jobId ?? (await insertTestJob(database)).id,
  });

  await saveChecklist(database, reportId, {
    hasPersonalItems: true,
    personalItemsNote: 'Sunglasses in the console',
    odometerMiles: 48_210,
    fuelPercent: 75,
  });
  for (const angle of ANGLES) await insertTestPhoto(context, { reportId, phase: 'in', angle });

  for (let index = 0; index < markCount; index += 1) {
    const { x, y } = MARK_POSITIONS[index % MARK_POSITIONS.length];
    const mark = await addMark(database, {
      reportId,
      x,
      y: (y + 0.18 * Math.floor(index / MARK_POSITIONS.length)) % 1,
      type: DAMAGE_TYPES[index % DAMAGE_TYPES.length],
      note: `Note for mark ${index + 1}`,
    });
    await insertTestPhoto(context, { reportId, phase: 'closeup', markId: mark.id });
  }

  await saveWizardStep(database, reportId, 'review');
  return getReportDraft(database, reportId);
}

/** Adds the eight hand-back photos to a report whose check-in is signed. */
export async function insertTestHandBackPhotos(context: TestContext, reportId: string) {
  for (const angle of ANGLES) await insertTestPhoto(context, { reportId, phase: 'out', angle });
}
