import { File, Paths } from 'expo-file-system';

import type { Directories } from '@/platform/directories';

import type { DirectoryAccessModule } from '../../../modules/directory-access';

/** iOS directories that stay accessible across launches. A file's ID is its name. */
export function createBookmarkDirectories(nativeModule: DirectoryAccessModule): Directories {
  return {
    async pickDirectory() {
      const directory = await nativeModule.pickDirectory();

      return directory ? { reference: directory.bookmark, name: directory.name } : null;
    },

    async openDirectory(reference) {
      const { uri, bookmark } = await nativeModule.openBookmark(reference);

      return {
        reference: bookmark,
        listFiles: async () => (await nativeModule.listFileNames(uri)).map((name) => ({ id: name, name })),
        // A file that is not downloaded has no size yet.
        getByteSize: async () => null,
        copyFileOut: (name, destinationUri) => nativeModule.copyFile(Paths.join(uri, name), destinationUri),
        deleteFile: (name) => nativeModule.deleteFile(Paths.join(uri, name)),

        async moveFileIn(sourceUri) {
          const source = new File(sourceUri);
          await nativeModule.copyFile(source.uri, Paths.join(uri, source.name));
          source.delete();

          return source.name;
        },
      };
    },
  };
}
