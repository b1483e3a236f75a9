export interface ImageFile {
  uri: string;
  width: number;
  height: number;
}

export interface ResizeOptions {
  /** In pixels. A smaller image keeps its size. */
  maxLongEdge: number;
  /** From 0 to 1. */
  quality: number;
  format: 'jpeg' | 'png';
}

export interface Images {
  /** Writes a resized copy without metadata to the cache directory. The caller moves or deletes it. */
  resizeImage(sourceUri: string, options: ResizeOptions): Promise<ImageFile>;
}
