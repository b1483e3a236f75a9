import { concatBytes } from '@noble/hashes/utils.js';
import { unzipSync } from 'fflate';

import { createNodePlatform } from '@dev/node/create-node-platform';

import { encodeZipEnd, encodeZipEntry } from './zip-encoding';
import { createEntryIterator, findCentralDirectory, readZipEntry } from './zip-reader';
import { writeZip } from './zip-writer';

/** Returns a source in which `bytes` start at `startOffset`. */
function createSource(bytes: Uint8Array, startOffset = 0) {
  return {
    byteSize: startOffset + bytes.length,
    readRange: async (offset, length) => bytes.subarray(offset - startOffset, offset - startOffset + length),
  };
}

async function buildZip(contents: Uint8Array[]) {
  const parts = [];
  await writeZip(
    createNodePlatform(),
    async (bytes) => void parts.push(bytes),
    async (addEntry) => {
      for (const [index, bytes] of contents.entries())
        await addEntry({ name: `entry-${index}`, bytes, crc32: 0 });
    },
  );

  return new Uint8Array(Buffer.concat(parts));
}

async function listEntries(source) {
  const readNextEntry = createEntryIterator(source, await findCentralDirectory(source));
  const entries = [];
  for (let entry = await readNextEntry(); entry; entry = await readNextEntry()) entries.push(entry);

  return entries;
}

test('reads an entry whose content holds zip signatures', async () => {
  const content = Uint8Array.of(
    1,
    0x50,
    0x4b,
    7,
    8,
    2,
    0x50,
    0x4b,
    3,
    4,
    3,
    0x50,
    0x4b,
    1,
    2,
    0x50,
    0x4b,
    5,
    6,
  );
  const source = createSource(await buildZip([content]));

  const [entry] = await listEntries(source);

  expect(await readZipEntry(source, entry)).toEqual(content);
});

test.each([2 ** 32 - 2, 2 ** 32 - 1, 2 ** 32, 6e9])('reads an entry at offset %d', async (offset) => {
  const { parts, centralHeader } = encodeZipEntry(
    { name: 'a', bytes: Uint8Array.of(7, 8, 9), crc32: 0 },
    offset,
    0,
  );
  const body = concatBytes(...parts);
  const end = encodeZipEnd({ offset: offset + body.length, byteSize: centralHeader.length, entryCount: 1 });
  const source = createSource(concatBytes(body, centralHeader, end), offset);

  const [entry] = await listEntries(source);

  expect(await readZipEntry(source, entry)).toEqual(Uint8Array.of(7, 8, 9));
});

describe('a zip of more than 65,535 entries', () => {
  let bytes;

  beforeAll(async () => {
    bytes = await buildZip(Array(66_001).fill(Uint8Array.of(1)));
  });

  test('is read in full', async () => {
    const entries = await listEntries(createSource(bytes));

    expect([entries.length, entries.at(-1).name]).toEqual([66_001, 'entry-66000']);
  });

  test('is read by another zip reader', () => {
    expect(Object.keys(unzipSync(bytes))).toHaveLength(66_001);
  });
});
