import type { PickedFile, Pickers } from '@/platform/pickers';

import type { FakeFiles } from './fake-files';

export class FakePickers implements Pickers {
  /** What the next pick returns; null cancels it. */
  nextFile: { name: string; bytes: Uint8Array } | null = null;

  constructor(private readonly files: FakeFiles) {}

  async pickFile(): Promise<PickedFile | null> {
    if (!this.nextFile) return null;

    const { name, bytes } = this.nextFile;
    return { name, byteSize: bytes.length, copyToCache: () => this.files.writeCacheFile('tmp', bytes) };
  }

  async pickImage(): Promise<string | null> {
    const file = await this.pickFile();

    return file ? file.copyToCache() : null;
  }
}
