import { files } from '@/db/schema/file-tables';
import { damageMarks, photos } from '@/db/schema/report-tables';
import { signTestReport } from '@tests/support/evidence-builders';
import { insertTestDraft } from '@tests/support/report-builders';
import { createTestContext } from '@tests/support/test-context';

import { savePhoto } from './save-photo';

const TARGET_BUILDERS = {
  'an angle retake': async () => ({ phase: 'in', angle: 3 }),
  'a close-up retake': async (_context, draft) => ({ phase: 'closeup', markId: draft.marks[0].id }),
  'a first hand-back photo': async (context, draft) => {
    await signTestReport(context, draft.id, 'checkIn');
    return { phase: 'out', angle: 1 };
  },
};

async function readState({ database, platform }) {
  return {
    fileUris: [...platform.files.contentsByUri.keys()].sort(),
    fileRows: await database.orm.select().from(files),
    photoRows: await database.orm.select().from(photos),
    markRows: await database.orm.select().from(damageMarks),
  };
}

/** Fails the file, image or SQL operation at `faultIndex`. The returned object receives that operation's name. */
function injectFault(platform, faultIndex) {
  const fault = { operationName: null };
  let operationCount = 0;

  function countOperation(operationName) {
    operationCount += 1;
    if (operationCount !== faultIndex + 1) return;

    fault.operationName = operationName;
    throw new Error(`injected fault in ${operationName}`);
  }

  for (const [service, methodName] of [
    [platform.images, 'resizeImage'],
    [platform.files, 'moveFile'],
    [platform.files, 'readBytes'],
    [platform.files, 'deleteFile'],
  ]) {
    const originalMethod = service[methodName].bind(service);
    jest.spyOn(service, methodName).mockImplementation(async (...parameters) => {
      countOperation(methodName);
      return originalMethod(...parameters);
    });
  }
  platform.sql.onStatement = (sqlText) => countOperation(sqlText.split(' ')[0].toUpperCase());

  return fault;
}

/** Saves a photo once for each of its operations, failing that operation. */
async function runWithEachFault(buildTarget) {
  const context = await createTestContext();
  const draft = await insertTestDraft(context, { markCount: 1 });
  const target = { reportId: draft.id, ...(await buildTarget(context, draft)) };
  await new Promise(setImmediate);
  const runs = [];

  for (let faultIndex = 0; ; faultIndex += 1) {
    const stateBefore = await readState(context);
    const sourceUri = await context.platform.camera.takePhoto();

    const fault = injectFault(context.platform, faultIndex);
    const [result] = await Promise.allSettled([savePhoto(context, { ...target, sourceUri })]);
    await new Promise(setImmediate);
    context.platform.sql.onStatement = null;
    jest.restoreAllMocks();
    if (fault.operationName === null) return runs;

    runs.push({ ...fault, ...result, stateBefore, stateAfter: await readState(context) });
  }
}

describe.each(Object.entries(TARGET_BUILDERS))(
  'with each operation of %s failing in turn',
  (_name, buildTarget) => {
    let rejectedRuns;
    let acknowledgedRuns;

    beforeAll(async () => {
      const runs = await runWithEachFault(buildTarget);
      rejectedRuns = runs.filter((run) => run.status === 'rejected');
      acknowledgedRuns = runs.filter((run) => run.status === 'fulfilled');
    });

    test('rejects for every kind of operation up to the commit', () => {
      expect(rejectedRuns.map((run) => run.operationName)).toEqual(
        expect.arrayContaining([
          'resizeImage',
          'moveFile',
          'readBytes',
          'BEGIN',
          'INSERT',
          'SELECT',
          'COMMIT',
        ]),
      );
    });

    test('tells the user that the photo was not saved', () => {
      expect(new Set(rejectedRuns.map((run) => run.reason.userMessage))).toEqual(
        new Set(['Storage full — photo not saved']),
      );
    });

    test('leaves every file and row unchanged when it rejects', () => {
      expect(rejectedRuns.map((run) => run.stateAfter)).toEqual(rejectedRuns.map((run) => run.stateBefore));
    });

    test('keeps an acknowledged photo when the cleanup after the commit fails', () => {
      expect(acknowledgedRuns.map((run) => run.operationName)).toContain('deleteFile');

      for (const { value: photo, stateAfter } of acknowledgedRuns) {
        expect(stateAfter.photoRows).toContainEqual(photo);
        expect(stateAfter.fileUris.filter((uri) => uri.includes(photo.id))).toHaveLength(2);
      }
    });
  },
);
