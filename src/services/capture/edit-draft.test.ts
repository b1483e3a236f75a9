import { getReportDraft } from '@/db/repositories/report-draft-repository';
import { insertTestSignedReport } from '@tests/support/evidence-builders';
import { insertTestDraft, insertTestPhoto } from '@tests/support/report-builders';
import { createTestContext } from '@tests/support/test-context';

import { addMark, removeMark, updateMark } from './marks';
import { saveChecklist } from './save-checklist';
import { saveWizardStep } from './save-wizard-step';

const EDITS = {
  'a checklist answer': ({ database }, { id }) => saveChecklist(database, id, { fuelPercent: 5 }),
  'a step change': ({ database }, { id }) => saveWizardStep(database, id, 'diagram'),
  'a new mark': ({ database }, { id }) => addMark(database, { reportId: id, x: 0.5, y: 0.5, type: 'dent' }),
  'a mark edit': ({ database }, { marks }) => updateMark(database, marks[0].id, { note: 'Changed' }),
  'a mark removal': (context, { marks }) => removeMark(context, marks[0].id),
  'a check-in retake': (context, { id }) => insertTestPhoto(context, { reportId: id, phase: 'in', angle: 1 }),
  'a close-up retake': (context, { id, marks }) =>
    insertTestPhoto(context, { reportId: id, phase: 'closeup', markId: marks[0].id }),
};

async function readState({ database, platform }, reportId) {
  return {
    draft: await getReportDraft(database, reportId),
    fileUris: [...platform.files.contentsByUri.keys()],
  };
}

test.each(Object.entries(EDITS))('refuses %s after the check-in signature', async (_name, applyEdit) => {
  const context = await createTestContext();
  const report = await insertTestSignedReport(context, { state: 'checkedIn', markCount: 1 });
  const signedState = await readState(context, report.id);

  await expect(applyEdit(context, signedState.draft)).rejects.toThrow('is signed');
  expect(await readState(context, report.id)).toEqual(signedState);
});

test('refuses a hand-back retake after the hand-back signature', async () => {
  const context = await createTestContext();
  const { id: reportId } = await insertTestSignedReport(context, { state: 'completed' });

  await expect(insertTestPhoto(context, { reportId, phase: 'out', angle: 1 })).rejects.toThrow('is signed');
});

test('refuses a hand-back photo before the check-in signature', async () => {
  const context = await createTestContext();
  const { id: reportId } = await insertTestDraft(context);

  await expect(insertTestPhoto(context, { reportId, phase: 'out', angle: 1 })).rejects.toThrow(
    'has no signed check-in',
  );
});
