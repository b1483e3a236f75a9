/** Directories outside the app's storage, which the user picks. */
export interface Directories {
  /** Returns the directory's URI, or null when the user cancels. */
  pickDirectory(): Promise<string | null>;
}
