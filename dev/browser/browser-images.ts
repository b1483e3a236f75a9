import type { ImageFile, Images, ResizeOptions } from '@/platform/images';
import type { FakeFiles } from '@dev/fakes/fake-files';

export class BrowserImages implements Images {
  constructor(private readonly files: FakeFiles) {}

  async resizeImage(sourceUri: string, { maxLongEdge, quality, format }: ResizeOptions): Promise<ImageFile> {
    const bitmap = await createImageBitmap(new Blob([new Uint8Array(await this.files.readBytes(sourceUri))]));
    const scale = Math.min(1, maxLongEdge / Math.max(bitmap.width, bitmap.height));
    const size = { width: Math.round(bitmap.width * scale), height: Math.round(bitmap.height * scale) };

    const canvas = Object.assign(document.createElement('canvas'), size);
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0, size.width, size.height);
    const response = await fetch(canvas.toDataURL(`image/${format}`, quality));

    return {
      ...size,
      uri: await this.files.writeCacheFile(format, new Uint8Array(await response.arrayBuffer())),
    };
  }
}
