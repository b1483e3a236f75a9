import { Directory, File } from 'expo-file-system';

import type { Directories, OpenDirectory } from '@/platform/directories';

import { directoryAccessModule } from '../../../modules/directory-access';
import { createBookmarkDirectories } from './bookmark-directories';
import { copyExternalFile } from './copy-external-file';

/** expo-file-system derives `name` from the URI, so a name without an extension is an opaque document ID. */
function getFileName(file: File): string | null {
  // iOS lists a file that is not downloaded as `.NAME.icloud`.
  const name = file.name.replace(/^\.(.+)\.icloud$/, '$1');

  return /\.\w{1,10}$/.test(name) ? name : null;
}

function getDirectoryName(directory: Directory): string | null {
  if (directory.uri.startsWith('file:')) return directory.name;

  // Only Android's own storage provider has readable IDs, such as `primary:Documents/Curbshine`.
  const isLocalStorage = directory.uri.startsWith('content://com.android.externalstorage.documents/');
  return isLocalStorage ? directory.name.replace(/^[^:]*:/, '') : null;
}

async function moveFileIn(directory: Directory, sourceUri: string): Promise<string> {
  const file = new File(sourceUri);
  // `move` copies natively, deletes the source, and changes `file.uri` to that of the new document.
  await file.move(directory);

  // The constructor normalizes the URI as it does for `list`.
  return new File(file.uri).uri;
}

/** Android keeps access to a picked directory across launches; iOS ends it with the process. */
const fileSystemDirectories: Directories = {
  async pickDirectory() {
    try {
      const directory = await Directory.pickDirectoryAsync();
      return { reference: directory.uri, name: getDirectoryName(directory) };
    } catch (error) {
      if (error instanceof Error && error.message.includes('cancelled')) return null;
      throw error;
    }
  },

  async openDirectory(reference): Promise<OpenDirectory> {
    const directory = new Directory(reference);
    if (!directory.exists) throw new Error(`directory ${reference} is unavailable`);

    return {
      reference,
      listFiles: async () =>
        directory
          .list()
          .filter((entry) => entry instanceof File)
          .map((file) => ({ id: file.uri, name: getFileName(file) })),
      getByteSize: async (fileId) => new File(fileId).size || null,
      copyFileOut: (fileId, destinationUri) => copyExternalFile(fileId, destinationUri),
      moveFileIn: (sourceUri) => moveFileIn(directory, sourceUri),
      deleteFile: async (fileId) => new File(fileId).delete(),
    };
  },
};

export const nativeDirectories: Directories = directoryAccessModule
  ? createBookmarkDirectories(directoryAccessModule)
  : fileSystemDirectories;
