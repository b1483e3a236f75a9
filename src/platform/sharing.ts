export interface OutgoingFile {
  /** A `file://` URI whose last segment is `fileName`. */
  uri: string;
  fileName: string;
  mimeType: string;
}

/** The share sheet resolves the same way whether the user shares or cancels. */
export interface Sharing {
  shareFile(file: OutgoingFile): Promise<void>;
  shareText(text: string): Promise<void>;
}
