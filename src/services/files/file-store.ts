import { bytesToHex } from '@noble/hashes/utils.js';

import type { Database } from '@/db/database';
import { insertRecords } from '@/db/records';
import { files, type StoredFile } from '@/db/schema/file-tables';
import type { Crypto } from '@/platform/crypto';
import type { PlatformServices } from '@/platform/platform';
import type { ServiceContext } from '@/services/service-context';

/** A file to add to app storage: `sourceUri` is moved there, or `bytes` are written there. */
export type NewFile = { id: string; path: string } & ({ sourceUri: string } | { bytes: Uint8Array });

type FileFields = Pick<StoredFile, 'id' | 'path' | 'byteSize' | 'sha256'>;

export async function computeSha256Hex(crypto: Crypto, bytes: Uint8Array): Promise<string> {
  return bytesToHex(await crypto.computeSha256(bytes));
}

async function writeFile(platform: PlatformServices, file: NewFile): Promise<FileFields> {
  const uri = platform.files.getDocumentUri(file.path);

  if ('bytes' in file) await platform.files.writeBytes(uri, file.bytes);
  else await platform.files.moveFile(file.sourceUri, uri);

  const bytes = await platform.files.readBytes(uri);
  if (bytes.length === 0) throw new Error(`file ${file.path} is empty after writing`);

  return {
    id: file.id,
    path: file.path,
    byteSize: bytes.length,
    sha256: await computeSha256Hex(platform.crypto, bytes),
  };
}

/**
 * Stores `newFiles`, then inserts their `files` rows and runs `work` in one transaction.
 * After any failure no file and no row remains. Each `path` must be new.
 */
export async function storeFiles<Result>(
  { database, platform }: ServiceContext,
  newFiles: readonly NewFile[],
  work: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  try {
    const fileRecords: FileFields[] = [];
    for (const file of newFiles) fileRecords.push(await writeFile(platform, file));

    return await database.runTransaction(async (transaction) => {
      await insertRecords(transaction, files, fileRecords);
      return work(transaction);
    });
  } catch (error) {
    await Promise.allSettled(
      newFiles.map((file) => platform.files.deleteFile(platform.files.getDocumentUri(file.path))),
    );
    throw error;
  }
}
