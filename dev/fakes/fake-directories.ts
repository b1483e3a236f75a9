import type { Directories, OpenDirectory, PickedDirectory } from '@/platform/directories';
import type { Files } from '@/platform/files';

/** Directories of a cloud app, in memory. Two devices share one by holding the same map of files. */
export class FakeDirectories implements Directories {
  /** What the next pick returns; null cancels it. */
  nextDirectory: PickedDirectory | null = { reference: 'cloud://Curbshine', name: 'Curbshine' };
  /** By reference, each directory's files by name. */
  readonly contentsByReference = new Map<string, Map<string, Uint8Array>>();
  /** While false, no directory opens until the next pick, as after a restart on iOS without a bookmark. */
  hasAccess = true;
  /** While true, files are listed without their names, as by Google Drive on Android. */
  hasOpaqueIds = false;
  /** While true, a write fails and leaves the first half of the file. */
  isWriteInterrupted = false;

  constructor(private readonly files: Files) {}

  async pickDirectory(): Promise<PickedDirectory | null> {
    if (!this.nextDirectory) return null;

    const { reference } = this.nextDirectory;
    if (!this.contentsByReference.has(reference)) this.contentsByReference.set(reference, new Map());
    this.hasAccess = true;

    return this.nextDirectory;
  }

  async openDirectory(reference: string): Promise<OpenDirectory> {
    const contents = this.contentsByReference.get(reference);
    if (!contents || !this.hasAccess) throw new Error(`directory ${reference} is unavailable`);

    return {
      reference,
      // Providers promise no order.
      listFiles: async () =>
        [...contents.keys()].reverse().map((name) => ({ id: name, name: this.hasOpaqueIds ? null : name })),
      getByteSize: async (fileId) => contents.get(fileId)?.length ?? null,
      deleteFile: async (fileId) => void contents.delete(fileId),

      copyFileOut: async (fileId, destinationUri) => {
        const bytes = contents.get(fileId);
        if (!bytes) throw new Error(`file ${fileId} does not exist`);

        await this.files.writeBytes(destinationUri, bytes);
      },

      moveFileIn: async (sourceUri) => {
        const name = sourceUri.slice(sourceUri.lastIndexOf('/') + 1);
        if (contents.has(name)) throw new Error(`file ${name} already exists`);

        const bytes = await this.files.readBytes(sourceUri);
        contents.set(name, this.isWriteInterrupted ? bytes.subarray(0, bytes.length / 2) : bytes);
        if (this.isWriteInterrupted) throw new Error(`failed to write ${name}`);

        await this.files.deleteFile(sourceUri);
        return name;
      },
    };
  }
}
