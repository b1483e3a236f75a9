import { insertReport, listMarks } from '@/db/repositories/report-draft-repository';
import { RecordNotFoundError } from '@/domain/errors';
import { DAMAGE_TYPES } from '@/domain/report';
import { insertTestJob } from '@tests/support/builders';
import { insertTestPhoto } from '@tests/support/report-builders';
import { createTestContext } from '@tests/support/test-context';

import { addMark, removeMark, updateMark } from './marks';

async function createMarkContext() {
  const context = await createTestContext();
  const { id: reportId } = await insertReport(context.database, {
    jobId: (await insertTestJob(context.database)).id,
  });
  const newMark = { reportId, x: 0.5, y: 0.5, type: 'dent' };

  return { ...context, reportId, newMark };
}

test('numbers marks in the order of adding while the clock goes back', async () => {
  const { database, platform, reportId, newMark } = await createMarkContext();

  for (const type of DAMAGE_TYPES) {
    platform.clock.now -= 1000;
    await addMark(database, { ...newMark, type });
  }

  expect((await listMarks(database, reportId)).map((mark) => mark.type)).toEqual(DAMAGE_TYPES);
});

test('deletes the close-up files of a removed mark', async () => {
  const { reportId, newMark, ...context } = await createMarkContext();
  const mark = await addMark(context.database, newMark);
  await insertTestPhoto(context, { reportId, phase: 'closeup', markId: mark.id });

  await removeMark(context, mark.id);

  expect(context.platform.files.listFileUris(context.platform.files.getDocumentUri(''))).toEqual([]);
});

test('refuses a close-up for a removed mark', async () => {
  const { reportId, newMark, ...context } = await createMarkContext();
  const mark = await addMark(context.database, newMark);
  await removeMark(context, mark.id);

  await expect(insertTestPhoto(context, { reportId, phase: 'closeup', markId: mark.id })).rejects.toThrow(
    RecordNotFoundError,
  );
});

test.each([{ x: -0.1 }, { y: 1.1 }, { x: NaN }])('refuses to move a mark to %o', async (changes) => {
  const { database, newMark } = await createMarkContext();
  const mark = await addMark(database, newMark);

  await expect(updateMark(database, mark.id, changes)).rejects.toThrow(RangeError);
});

test('refuses a note of more than 2,000 characters', async () => {
  const { database, newMark } = await createMarkContext();

  await expect(addMark(database, { ...newMark, note: 'a'.repeat(2001) })).rejects.toThrow('received 2001');
});

test('refuses the hundredth mark', async () => {
  const { database, newMark } = await createMarkContext();
  for (let count = 0; count < 99; count += 1) await addMark(database, newMark);

  await expect(addMark(database, newMark)).rejects.toThrow('already has 99 marks');
});
