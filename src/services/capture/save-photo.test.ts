import { createHash } from 'node:crypto';

import { updateRecord } from '@/db/records';
import { getReportDraft } from '@/db/repositories/report-draft-repository';
import { fileChecksums } from '@/db/schema/file-tables';
import { photos } from '@/db/schema/report-tables';
import { insertTestSignedReport } from '@tests/support/evidence-builders';
import { insertTestDraft, insertTestPhoto } from '@tests/support/report-builders';
import { createTestContext } from '@tests/support/test-context';

function listPhotoPaths({ platform }, photoId) {
  const documentUri = platform.files.getDocumentUri('');

  return platform.files
    .listFileUris(documentUri)
    .filter((uri) => uri.includes(photoId))
    .map((uri) => uri.replace(documentUri, ''));
}

test('stores a photo with a thumbnail', async () => {
  const context = await createTestContext();

  const [{ id }] = (await insertTestDraft(context)).photos.in;

  expect(listPhotoPaths(context, id)).toEqual([`photos/${id}.jpg`, `thumbnails/${id}.jpg`]);
});

test.each([
  [
    { width: 3024, height: 4032 },
    { width: 1536, height: 2048 },
  ],
  [
    { width: 4032, height: 3024 },
    { width: 2048, height: 1536 },
  ],
])('resizes a capture of %o to %o', async (photoSize, expected) => {
  const context = await createTestContext();
  context.platform.camera.photoSize = photoSize;

  expect((await insertTestDraft(context)).photos.in[0]).toMatchObject(expected);
});

test('records the SHA-256 of the stored file', async () => {
  const context = await createTestContext();
  const { files } = context.platform;

  const [photo] = (await insertTestDraft(context)).photos.in;

  const bytes = await files.readBytes(files.getDocumentUri(`photos/${photo.id}.jpg`));
  expect(photo.sha256).toBe(createHash('sha256').update(bytes).digest('hex'));
});

test('caches the CRC-32 of each photo and thumbnail in the background', async () => {
  const context = await createTestContext();

  await insertTestDraft(context);
  await new Promise(setImmediate);

  expect(await context.database.orm.$count(fileChecksums)).toBe(16);
});

test('makes a retake the current photo of its angle only', async () => {
  const context = await createTestContext();
  const draft = await insertTestDraft(context);

  const retake = await insertTestPhoto(context, { reportId: draft.id, phase: 'in', angle: 3 });

  const currentIds = (await getReportDraft(context.database, draft.id)).photos.in.map((photo) => photo.id);
  expect(currentIds).toEqual(draft.photos.in.map((photo) => photo.id).with(2, retake.id));
});

test('deletes the files of a retaken angle', async () => {
  const context = await createTestContext();
  const draft = await insertTestDraft(context);

  await insertTestPhoto(context, { reportId: draft.id, phase: 'in', angle: 1 });

  expect(listPhotoPaths(context, draft.photos.in[0].id)).toEqual([]);
});

test('deletes the files of a retaken close-up', async () => {
  const context = await createTestContext();
  const { id: reportId, marks } = await insertTestDraft(context, { markCount: 1 });

  await insertTestPhoto(context, { reportId, phase: 'closeup', markId: marks[0].id });

  expect(listPhotoPaths(context, marks[0].closeupPhotoId)).toEqual([]);
});

test('keeps the files of a signed photo when an imported row makes it the target of a retake', async () => {
  const context = await createTestContext();
  const { id: reportId } = await insertTestSignedReport(context, { state: 'checkedIn' });
  const [signedPhoto] = (await getReportDraft(context.database, reportId)).photos.in;
  await updateRecord(context.database, photos, signedPhoto.id, { phase: 'out' });

  await insertTestPhoto(context, { reportId, phase: 'out', angle: 1 });

  expect(listPhotoPaths(context, signedPhoto.id)).toHaveLength(2);
});
