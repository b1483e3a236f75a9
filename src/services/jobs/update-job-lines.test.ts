import { getJobSummary } from '@/db/repositories/job-summary-repository';
import { insertTestJob } from '@tests/support/builders';
import { createTestDatabase } from '@tests/support/test-context';

import { updateJobLines } from './update-job-lines';

const PACKAGE = { kind: 'package', label: 'Full detail', cents: 16_000, catalogItemId: null };
const ADD_ON = { kind: 'addOn', label: 'Engine bay', cents: 4000, catalogItemId: null };
const CREDIT = { kind: 'credit', label: 'Refund', cents: -3000, catalogItemId: null };

async function editLines(initialLines, buildEditedLines) {
  const database = await createTestDatabase();
  const job = await insertTestJob(database, { lines: initialLines });
  const { lines: storedLines } = await getJobSummary(database, job.id);

  await updateJobLines(database, job.id, buildEditedLines(storedLines));

  return { storedLines, savedLines: (await getJobSummary(database, job.id)).lines };
}

test('keeps the row ID of an edited line', async () => {
  const { storedLines, savedLines } = await editLines([PACKAGE], ([line]) => [{ ...line, cents: 18_000 }]);

  expect(savedLines).toMatchObject([{ id: storedLines[0].id, cents: 18_000 }]);
});

test('adds a line and leaves the revision of the others unchanged', async () => {
  const { storedLines, savedLines } = await editLines([PACKAGE], (lines) => [...lines, ADD_ON]);

  expect(savedLines).toMatchObject([storedLines[0], ADD_ON]);
});

test('removes a line that was left out', async () => {
  const { savedLines } = await editLines([PACKAGE, ADD_ON], ([, addOnLine]) => [addOnLine]);

  expect(savedLines).toMatchObject([ADD_ON]);
});

test('keeps a credit line that was left out', async () => {
  const { storedLines, savedLines } = await editLines([PACKAGE, CREDIT], ([packageLine]) => [packageLine]);

  expect(savedLines).toEqual(storedLines);
});

test('does not duplicate a credit line that was passed through', async () => {
  const { storedLines, savedLines } = await editLines([PACKAGE, CREDIT], (lines) => lines);

  expect(savedLines).toEqual(storedLines);
});
