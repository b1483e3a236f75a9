/** A directory in the cache, which is emptied at launch. */
export const TEMPORARY_DIRECTORY = 'temporary';

export interface FileRangeReader {
  byteSize: number;
  /** Returns fewer than `length` bytes at the end of the file. */
  readRange(offset: number, length: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface FileWriter {
  appendBytes(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/** The app's own storage. Writing and moving create missing parent directories. */
export interface Files {
  getDocumentUri(relativePath: string): string;
  getCacheUri(relativePath: string): string;
  /** Returns the source from which an image view loads a file in the document directory. */
  getImageSource(relativePath: string): { uri: string };
  /** Returns null when the file does not exist. */
  getByteSize(uri: string): Promise<number | null>;
  /** Advisory only; null when the OS does not report it. */
  getFreeBytes(): Promise<number | null>;
  readBytes(uri: string): Promise<Uint8Array>;
  readBase64(uri: string): Promise<string>;
  /** Creates or replaces the file. */
  writeBytes(uri: string, bytes: Uint8Array): Promise<void>;
  /** Rejects when `destinationUri` exists. */
  moveFile(sourceUri: string, destinationUri: string): Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteFile(uri: string): Promise<void>;
  /** Deletes recursively; does nothing when the directory does not exist. */
  deleteDirectory(uri: string): Promise<void>;
  openReader(uri: string): Promise<FileRangeReader>;
  /** Creates or empties the file. */
  openWriter(uri: string): Promise<FileWriter>;
}
