import { Directory, File } from 'expo-file-system';

import type { Directories, DirectoryFile, OpenDirectory } from '@/platform/directories';

import { directoryAccessModule, directoryListingModule } from '../../../modules/directory-access';
import { createBookmarkDirectories } from './bookmark-directories';
import { copyExternalFile } from './copy-external-file';

function toDirectoryFile(listedFile: File): DirectoryFile {
  // iOS lists a file that is not downloaded as `.NAME.icloud`.
  const { uri, name } = new File(listedFile.uri.replace(/\/\.([^/]+)\.icloud$/, '/$1'));

  // `name` is derived from the URI, so a name without an extension is an opaque document ID.
  return { id: uri, name: /\.\w{1,10}$/.test(name) ? name : null };
}

async function listFiles(directory: Directory): Promise<DirectoryFile[]> {
  // On Android, `list` blocks JavaScript for one provider query per file, and sync adds files daily.
  if (directoryListingModule) return directoryListingModule.listDocuments(directory.uri);

  return directory
    .list()
    .filter((entry) => entry instanceof File)
    .map(toDirectoryFile);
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

  return file.uri;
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
      listFiles: () => listFiles(directory),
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
