import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { Files } from '@/platform/files';

function createEmptyFile(uri: string): File {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });

  // iOS ignores a failed creation.
  if (!file.exists) throw new Error(`failed to create file ${uri}`);
  return file;
}

export const nativeFiles: Files = {
  getDocumentUri: (relativePath) => Paths.join(Paths.document, relativePath),
  getCacheUri: (relativePath) => Paths.join(Paths.cache, relativePath),
  getImageSource: (relativePath) => ({ uri: nativeFiles.getDocumentUri(relativePath) }),
  getFreeBytes: async () => Paths.availableDiskSpace ?? null,
  readBytes: async (uri) => new File(uri).bytes(),
  readBase64: async (uri) => new File(uri).base64(),

  async getByteSize(uri) {
    const file = new File(uri);
    return file.exists ? file.size : null;
  },

  async writeBytes(uri, bytes) {
    const file = createEmptyFile(uri);
    file.write(bytes);

    if (file.size !== bytes.length) throw new Error(`wrote ${file.size} of ${bytes.length} bytes to ${uri}`);
  },

  async moveFile(sourceUri, destinationUri) {
    const destination = new File(destinationUri);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });

    await new File(sourceUri).move(destination);
  },

  async deleteFile(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },

  async deleteDirectory(uri) {
    const directory = new Directory(uri);
    if (directory.exists) directory.delete();
  },

  async openReader(uri) {
    const file = new File(uri);
    const handle = file.open(FileMode.ReadOnly);

    return {
      byteSize: file.size,
      async readRange(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
      },
      close: async () => handle.close(),
    };
  },

  async openWriter(uri) {
    // On a full disk, a handle throws, whereas `write` with `append` raises an Objective-C exception.
    const handle = createEmptyFile(uri).open(FileMode.WriteOnly);

    return { appendBytes: async (bytes) => handle.writeBytes(bytes), close: async () => handle.close() };
  },
};
