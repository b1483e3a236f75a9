import type { ImageFile, Images, ResizeOptions } from '@/platform/images';

import type { FakeFiles } from './fake-files';

/** In tests an image file holds this object as JSON. */
export interface FakeImage {
  width: number;
  height: number;
  content: string;
}

export function encodeFakeImage(image: FakeImage): Uint8Array {
  return new TextEncoder().encode(JSON.stringify(image));
}

export class FakeImages implements Images {
  constructor(private readonly files: FakeFiles) {}

  async resizeImage(sourceUri: string, { maxLongEdge, format }: ResizeOptions): Promise<ImageFile> {
    const source: FakeImage = JSON.parse(await this.files.readText(sourceUri));
    const scale = Math.min(1, maxLongEdge / Math.max(source.width, source.height));
    const size = { width: Math.round(source.width * scale), height: Math.round(source.height * scale) };

    return { ...size, uri: await this.files.writeCacheFile(format, encodeFakeImage({ ...source, ...size })) };
  }
}
