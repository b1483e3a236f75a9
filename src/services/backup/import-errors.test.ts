import { strToU8, zipSync } from 'fflate';

import { getPhotoPath } from '@/domain/file-paths';
import { MAX_ENTRY_BYTES } from '@/services/archive/archive-layout';
import {
  exportTestBackup,
  importTestArchive,
  readAllData,
  rewriteEntries,
  rewriteHeader,
  rewriteRecords,
} from '@tests/support/archive-helpers';
import { insertTestCustomer } from '@tests/support/builders';
import { insertTestSignedReport } from '@tests/support/evidence-builders';
import { createTestContext } from '@tests/support/test-context';

const OTHER_ID = '11111111-1111-4111-8111-111111111111';

let source;
let backup;

beforeAll(async () => {
  source = await createTestContext();
  await insertTestSignedReport(source);
  backup = await exportTestBackup(source);
});

function addEntry(name: string, bytes = Uint8Array.of(1)) {
  return rewriteEntries(backup, (entries) => [...entries.slice(0, -1), [name, bytes], entries.at(-1)]);
}

function editEntries(pattern: RegExp, editContent) {
  return rewriteEntries(backup, (entries) =>
    entries.map(([name, content]) => [name, pattern.test(name) ? editContent(content) : content]),
  );
}

function removeEntries(pattern: RegExp) {
  return rewriteEntries(backup, (entries) => entries.filter(([name]) => !pattern.test(name)));
}

function setFields(tableName: string, fields: object) {
  return rewriteRecords(backup, tableName, (record) => ({ ...record, ...fields }));
}

function editSignedContent() {
  return rewriteRecords(backup, 'report_snapshots', (snapshot) => ({
    ...snapshot,
    content: snapshot.content.replace('48210', '48211'),
  }));
}

async function expectRefusal(code: string, importInto) {
  const target = await createTestContext();
  await insertTestCustomer(target.database, { name: 'Sam Ortiz' });
  const dataBefore = await readAllData(target);
  const urisBefore = [...target.platform.files.contentsByUri.keys()];

  await expect(importInto(target)).rejects.toMatchObject({ code });

  expect(await readAllData(target)).toEqual(dataBefore);
  expect([...target.platform.files.contentsByUri.keys()]).toEqual(urisBefore);
}

test.each([
  ['an empty file', 'truncated', () => new Uint8Array()],
  ['half a backup', 'truncated', () => backup.subarray(0, backup.length / 2)],
  ['a preallocated download', 'truncated', () => new Uint8Array(5000)],
  ['a text file', 'foreign', () => strToU8('name,phone')],
  ['another app’s zip', 'foreign', () => zipSync({ 'manifest.json': strToU8('{"version":1}') })],
  ['a newer format', 'newerVersion', () => rewriteHeader(backup, { version: 2, kind: 'unknown' })],
  [
    'an entry that leaves its directory',
    'unsafeEntryName',
    () => addEntry('photos/../../SQLite/curbshine.db'),
  ],
  ['an entry with an absolute name', 'unsafeEntryName', () => addEntry(`/${getPhotoPath(OTHER_ID)}`)],
  [
    'an entry past the size limit',
    'entryTooLarge',
    () => addEntry(getPhotoPath(OTHER_ID), new Uint8Array(MAX_ENTRY_BYTES + 1)),
  ],
  ['an added photo', 'altered', () => addEntry(getPhotoPath(OTHER_ID))],
  ['an edited photo', 'altered', () => editEntries(/^photos/, (content) => content.reverse())],
  ['a removed signature', 'altered', () => removeEntries(/^signatures/)],
  ['removed records', 'altered', () => removeEntries(/job_lines/)],
  [
    'records that differ from the manifest',
    'altered',
    () =>
      editEntries(/job_lines/, (content) =>
        strToU8(Buffer.from(content).toString().replace('19500', '19501')),
      ),
  ],
  ['a record with a value of the wrong type', 'altered', () => setFields('job_lines', { cents: '195' })],
  ['a record with an invalid revision', 'altered', () => setFields('customers', { revision: 'z' })],
  [
    'a file record whose path leaves its directory',
    'altered',
    () => setFields('files', { path: '../curbshine.db' }),
  ],
  [
    'a file record with the path of another file',
    'altered',
    () => rewriteRecords(backup, 'files', (file) => ({ ...file, id: `other-${file.id}` })),
  ],
  ['a signed report that differs from its digest', 'altered', editSignedContent],
  [
    'a signed report with another verification code',
    'altered',
    () => setFields('report_snapshots', { code: 'AAAAAAAAAA' }),
  ],
  ['a deleted signed report', 'altered', () => setFields('report_snapshots', { deletedAt: 1 })],
  ['a record whose parent is absent', 'missingParent', () => setFields('job_lines', { jobId: OTHER_ID })],
])('refuses %s as %s and changes nothing', async (_description, code, buildFile) => {
  await expectRefusal(code, (target) => importTestArchive(target, buildFile()));
});

test('refuses a wrong password and changes nothing', async () => {
  const encryptedBackup = await exportTestBackup(source, { password: 'correct horse' });

  await expectRefusal('wrongPassword', (target) =>
    importTestArchive(target, encryptedBackup, { password: 'wrong' }),
  );
});

test('refuses to start without enough free space', async () => {
  await expectRefusal('storageFull', (target) => {
    target.platform.files.freeBytes = 1e6;
    return importTestArchive(target, backup);
  });
});

test('changes nothing when storage fills while files are extracted', async () => {
  await expectRefusal('storageFull', (target) =>
    importTestArchive(target, backup, {
      onProgress: ({ step, fraction }) =>
        (target.platform.files.isStorageFull = step === 'verifying' && fraction > 0.3),
    }),
  );
});

test('changes nothing when the database fills at the commit', async () => {
  await expectRefusal('storageFull', (target) => {
    target.platform.sql.onStatement = (sqlText) => {
      if (sqlText === 'COMMIT') throw new Error('database or disk is full');
    };
    return importTestArchive(target, backup);
  });
});

test.each(['opening', 'verifying', 'merging'])(
  'changes nothing when cancelled while %s',
  async (cancelledStep) => {
    let isCancelled = false;

    await expectRefusal('cancelled', (target) =>
      importTestArchive(target, backup, {
        onProgress: ({ step, fraction }) => (isCancelled ||= step === cancelledStep && fraction > 0.5),
        isCancelled: () => isCancelled,
      }),
    );
  },
);
