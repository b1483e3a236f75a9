export interface PickedFile {
  name: string;
  /** Null when the provider does not report it. */
  byteSize: number | null;
  /** Makes the content readable through `Files` and returns its URI. The caller deletes that copy. */
  copyToCache(): Promise<string>;
}

/** Each method returns null when the user cancels. */
export interface Pickers {
  pickFile(): Promise<PickedFile | null>;
  /** Returns the URI of an image from the photo library. */
  pickImage(): Promise<string | null>;
}
