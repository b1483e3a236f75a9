import { Mutex } from 'async-mutex';

import { UserFacingError } from '@/domain/errors';
import type { PickedFile } from '@/platform/pickers';
import type { ArchiveContents, ArchiveHeader } from '@/schemas/archive-manifest';
import { hasArchiveErrorCode } from '@/services/archive/archive-error';
import { assertFreeSpace } from '@/services/archive/archive-storage';
import type { ArchiveTask } from '@/services/archive/archive-task';
import type { MergeResult } from '@/services/archive/merge-archive';
import { type OpenArchive, openArchive } from '@/services/archive/open-archive';
import type { ServiceContext } from '@/services/service-context';

import { importArchive, isPredecessorMissing } from './import-archive';

export interface ArchivePreview extends Pick<ArchiveHeader, 'kind' | 'createdAt'> {
  contents: ArchiveContents;
  byteSize: number;
  isPredecessorMissing: boolean;
}

function throwCopyFailure(cause: unknown): never {
  throw new UserFacingError(
    'failed to copy the picked file to the cache',
    'Couldn’t copy that file. Check your free storage, and download the file first if it’s in the cloud.',
    { cause },
  );
}

/** Owns the copy of a picked file, from its preview to its import. */
export class RestoreSession {
  // `releaseFile` waits for the step that is running, so that it releases what that step opens.
  private readonly mutex = new Mutex();
  private uri: string | null = null;
  private archive: OpenArchive | null = null;

  constructor(private readonly context: ServiceContext) {}

  /** Replaces the current file. Returns null when the file needs a password. */
  async loadFile(file: PickedFile, task: ArchiveTask): Promise<ArchivePreview | null> {
    await this.releaseFile();

    try {
      return await this.mutex.runExclusive(async () => {
        await assertFreeSpace(this.context.platform, file.byteSize ?? 0);
        this.uri = await file.copyToCache().catch(throwCopyFailure);

        return this.openFile(null, task);
      });
    } catch (error) {
      if (hasArchiveErrorCode(error, 'passwordRequired')) return null;

      await this.releaseFile();
      throw error;
    }
  }

  unlockFile(password: string, task: ArchiveTask): Promise<ArchivePreview> {
    return this.mutex.runExclusive(() => this.openFile(password, task));
  }

  /** After a failure the file stays open for another attempt. */
  async importFile(task: ArchiveTask): Promise<MergeResult> {
    const result = await this.mutex.runExclusive(() => {
      if (!this.archive) throw new Error('importFile was called with no open archive');

      return importArchive(this.context, this.archive, task);
    });

    await this.releaseFile();
    return result;
  }

  /** Never rejects: a copy that remains is deleted at the next launch. */
  releaseFile(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.archive?.close().catch(() => undefined);
      if (this.uri) await this.context.platform.files.deleteFile(this.uri).catch(() => undefined);

      this.archive = null;
      this.uri = null;
    });
  }

  private async openFile(password: string | null, task: ArchiveTask): Promise<ArchivePreview> {
    if (!this.uri) throw new Error('openFile was called with no loaded file');

    this.archive = await openArchive(this.context.platform, this.uri, password, task);
    const { header, manifest, source } = this.archive;

    return {
      kind: header.kind,
      createdAt: header.createdAt,
      contents: manifest.contents,
      byteSize: source.byteSize,
      isPredecessorMissing: await isPredecessorMissing(this.context.database, header),
    };
  }
}
