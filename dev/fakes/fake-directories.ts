import type { Directories } from '@/platform/directories';

import type { FakeFiles } from './fake-files';

export class FakeDirectories implements Directories {
  nextDirectoryUri: string | null = 'cloud://Curbshine';

  constructor(readonly files: FakeFiles) {}

  async pickDirectory(): Promise<string | null> {
    return this.nextDirectoryUri;
  }
}
