import { createHash } from 'node:crypto';
import { crc32 } from 'node:zlib';

import { concatBytes } from '@noble/hashes/utils.js';
import { strFromU8, strToU8, unzipSync } from 'fflate';

import { SYNCED_TABLES } from '@/db/synced-tables';
import { createArchiveTask } from '@/services/archive/archive-task';
import { encodeZipEnd, encodeZipEntry } from '@/services/archive/zip-encoding';
import { exportBackup } from '@/services/backup/export-backup';
import { RestoreSession } from '@/services/backup/restore-session';

import type { TestContext } from './test-context';

export function createTestTask({ platform }: TestContext, options = {}) {
  return createArchiveTask(platform.clock, options);
}

/** Returns the bytes of a full backup. */
export async function exportTestBackup(context: TestContext, { password = null, ...taskOptions } = {}) {
  const { file } = await exportBackup(context, password, createTestTask(context, taskOptions));

  return context.platform.files.readBytes(file.uri);
}

/** Picks and imports `bytes`, as the restore screen does. Returns the preview and the merge result. */
export async function importTestArchive(
  context: TestContext,
  bytes: Uint8Array,
  { password = null, ...taskOptions } = {},
) {
  const session = new RestoreSession(context);
  const task = createTestTask(context, taskOptions);
  context.platform.pickers.nextFile = { name: 'archive.zip', bytes };

  try {
    const file = await context.platform.pickers.pickFile();
    const preview = (await session.loadFile(file, task)) ?? (await session.unlockFile(password, task));

    return { preview, ...(await session.importFile(task)) };
  } finally {
    await session.releaseFile();
  }
}

/** Returns every synced record, by table name. */
export async function readAllRecords({ database }: TestContext) {
  const recordsByTable = {};
  for (const [tableName, table] of Object.entries(SYNCED_TABLES)) {
    recordsByTable[tableName] = await database.orm.select().from(table).orderBy(table.id);
  }

  return recordsByTable;
}

/** Returns the content of every stored file as base64, by relative path. */
export function readAllFiles({ platform: { files } }: TestContext) {
  const documentUri = files.getDocumentUri('');

  return Object.fromEntries(
    files
      .listFileUris(documentUri)
      .map((uri) => [
        uri.slice(documentUri.length),
        Buffer.from(files.contentsByUri.get(uri)).toString('base64'),
      ]),
  );
}

export async function readAllData(context: TestContext) {
  return { records: await readAllRecords(context), files: readAllFiles(context) };
}

/** Returns a well-formed zip of the entries that `editEntries` returns for the entries of `bytes`. */
export function rewriteEntries(bytes: Uint8Array, editEntries) {
  const parts = [];
  const centralHeaders = [];
  let offset = 0;

  for (const [name, content] of editEntries(Object.entries(unzipSync(bytes)))) {
    const entry = encodeZipEntry({ name, bytes: content, crc32: crc32(content) }, offset, 0);
    parts.push(...entry.parts);
    centralHeaders.push(entry.centralHeader);
    offset += concatBytes(...entry.parts).length;
  }

  const directory = concatBytes(...centralHeaders);
  const end = encodeZipEnd({ offset, byteSize: directory.length, entryCount: centralHeaders.length });
  return concatBytes(...parts, directory, end);
}

export function rewriteHeader(bytes: Uint8Array, changes: object) {
  return rewriteEntries(bytes, ([[name, content], ...otherEntries]) => [
    [name, strToU8(JSON.stringify({ ...JSON.parse(strFromU8(content)), ...changes }))],
    ...otherEntries,
  ]);
}

/** Replaces each record of `tableName` with the result of `editRecord`, and updates the manifest to match. */
export function rewriteRecords(bytes: Uint8Array, tableName: string, editRecord) {
  return rewriteEntries(bytes, (entryList) => {
    const entries = new Map(entryList);
    const manifest = JSON.parse(strFromU8(entries.get('manifest.json')));

    for (const chunk of manifest.chunks.filter((candidate) => candidate.tableName === tableName)) {
      const lines = strFromU8(entries.get(chunk.name)).trimEnd().split('\n');
      const content = strToU8(
        lines.map((line) => `${JSON.stringify(editRecord(JSON.parse(line)))}\n`).join(''),
      );

      entries.set(chunk.name, content);
      chunk.byteSize = content.length;
      chunk.sha256 = createHash('sha256').update(content).digest('hex');
    }

    return entries.set('manifest.json', strToU8(JSON.stringify(manifest)));
  });
}
