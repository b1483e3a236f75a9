import { utf8ToBytes } from '@noble/hashes/utils.js';

import type { FileChecksum } from '@/db/repositories/file-checksum-repository';
import type { Files } from '@/platform/files';

import { throwStorageFull } from './archive-storage';
import type { ArchiveTask } from './archive-task';

export interface StagedFile extends FileChecksum {
  /** Relative to the document directory. */
  path: string;
  /** False when this device has the file's record and only the content was missing or damaged. */
  isNewRecord: boolean;
}

/**
 * Holds verified files until the whole archive is verified.
 * The list of files is kept on disk in batches, so memory does not grow with their number.
 */
export class StagingArea {
  private batchCount = 0;

  constructor(
    private readonly files: Files,
    private readonly directoryUri: string,
  ) {}

  async hasFile(path: string): Promise<boolean> {
    return (await this.files.getByteSize(`${this.directoryUri}/${path}`)) !== null;
  }

  async writeFile(path: string, bytes: Uint8Array): Promise<void> {
    await this.files.writeBytes(`${this.directoryUri}/${path}`, bytes).catch(throwStorageFull);
  }

  /** Records files that `writeFile` has written. */
  async addBatch(batch: StagedFile[]): Promise<void> {
    if (batch.length === 0) return;

    await this.writeFile(`batch-${this.batchCount}.json`, utf8ToBytes(JSON.stringify(batch)));
    this.batchCount += 1;
  }

  async visitBatches(visitBatch: (batch: StagedFile[]) => Promise<void>): Promise<void> {
    for (let index = 0; index < this.batchCount; index += 1) {
      const bytes = await this.files.readBytes(`${this.directoryUri}/batch-${index}.json`);
      await visitBatch(JSON.parse(new TextDecoder().decode(bytes)) as StagedFile[]);
    }
  }

  /** Moves the files into app storage. A file that is already there is a damaged copy, or it would not be staged. */
  installFiles(task: ArchiveTask): Promise<void> {
    return this.visitBatches(async (batch) => {
      for (const { path } of batch) {
        const uri = this.files.getDocumentUri(path);

        await this.files.deleteFile(uri);
        await this.files.moveFile(`${this.directoryUri}/${path}`, uri).catch(throwStorageFull);
        await task.yieldIfDue();
      }
    });
  }

  /** Deletes the installed files whose records were not committed. */
  uninstallFiles(): Promise<void> {
    return this.visitBatches(async (batch) => {
      for (const { path, isNewRecord } of batch) {
        if (isNewRecord) await this.files.deleteFile(this.files.getDocumentUri(path));
      }
    });
  }
}
