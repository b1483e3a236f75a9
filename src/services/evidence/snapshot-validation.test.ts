import { createHash } from 'node:crypto';

import { toVerificationCode } from '@/domain/verification-code';
import { nodeCrypto } from '@dev/node/node-crypto';
import checkInVector from '@tests/vectors/check-in.json';
import handBackVector from '@tests/vectors/hand-back.json';

import { buildSnapshotFields, isSnapshotValid, listSnapshotFiles } from './snapshot-validation';

/** Returns the check-in vector's row with edited content, and a digest and code that match the edit. */
async function buildRehashedRow(editContent) {
  const row = await buildSnapshotFields(nodeCrypto, checkInVector);
  const content = editContent(row.content);
  const id = createHash('sha256').update(content).digest('hex');

  return { ...row, content, id, code: toVerificationCode(id) };
}

// The expected values come from the jq and coreutils commands in docs/verification-codes.md.
test.each([
  ['YTNKPHBXJF', 'c4daa79c374940aa8aaa2e5a056056104037796aa7e9a0e95122a41bd2c252d9', checkInVector],
  ['KKLJ64EVIV', '52969f7095455c0caa5b1da76219de047e26e007dee542c3d6628313a42512e6', handBackVector],
])('computes the code %s of a fixed vector', async (code, digest, content) => {
  expect(await buildSnapshotFields(nodeCrypto, content)).toMatchObject({ id: digest, code });
});

test('accepts an unchanged row', async () => {
  expect(await isSnapshotValid(nodeCrypto, await buildRehashedRow((content) => content))).toBe(true);
});

test.each([
  ['id', 'f'.repeat(64)],
  ['deletedAt', 1],
  ['reportId', 'other'],
  ['jobId', 'other'],
  ['phase', 'handBack'],
  ['code', 'AAAAAAAAAA'],
  ['checkInDigest', 'f'.repeat(64)],
  ['countedMonth', '2020-01'],
  ['signedAt', 1],
])('rejects a row whose %s disagrees with its content', async (columnName, value) => {
  const row = await buildSnapshotFields(nodeCrypto, checkInVector);

  expect(await isSnapshotValid(nodeCrypto, { ...row, [columnName]: value })).toBe(false);
});

test.each([
  ['is truncated', (content) => content.slice(0, -1)],
  ['is not canonical', (content) => ` ${content}`],
  ['has an unknown field', (content) => content.replace('{', '{"a":1,')],
  ['has an unknown version', (content) => content.replace('"version":1', '"version":2')],
  ['has a path as a file ID', (content) => content.replace(checkInVector.signature.id, '../database')],
])('rejects correctly hashed content that %s', async (_description, editContent) => {
  expect(await isSnapshotValid(nodeCrypto, await buildRehashedRow(editContent))).toBe(false);
});

test('lists the close-ups and the signature after the eight angle photos', async () => {
  const files = listSnapshotFiles(await buildSnapshotFields(nodeCrypto, checkInVector));

  expect(files.slice(8).map((file) => file.path)).toEqual([
    'photos/00000000-0000-4000-8000-000000000009.jpg',
    'signatures/00000000-0000-4000-8000-000000000020.svg',
  ]);
});
