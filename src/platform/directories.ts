export interface PickedDirectory {
  /** Opens the directory again, also after a restart: a tree URI on Android, a bookmark on iOS. */
  reference: string;
  /** Null when the provider does not report it. */
  name: string | null;
}

export interface DirectoryFile {
  /** Identifies the file within its directory. */
  id: string;
  /** Null when only an opaque document ID is known, as Google Drive has on Android. */
  name: string | null;
}

/** A cloud app can list too few files for a while, and can list a file before all of its content has arrived. */
export interface OpenDirectory {
  /** Replaces the reference that was opened, which iOS can renew. */
  reference: string;
  listFiles(): Promise<DirectoryFile[]>;
  /** Returns null when the size is unknown, as before a download. */
  getByteSize(fileId: string): Promise<number | null>;
  /** Copies a file to `destinationUri` in app storage. */
  copyFileOut(fileId: string, destinationUri: string): Promise<void>;
  /** Moves a file from app storage, under its own name, and returns its ID. Never overwrites. */
  moveFileIn(sourceUri: string): Promise<string>;
  deleteFile(fileId: string): Promise<void>;
}

/** Directories outside the app's storage, which the user picks. */
export interface Directories {
  /** Returns null when the user cancels. */
  pickDirectory(): Promise<PickedDirectory | null>;
  /** Rejects when the directory is gone or access to it has ended. */
  openDirectory(reference: string): Promise<OpenDirectory>;
}
