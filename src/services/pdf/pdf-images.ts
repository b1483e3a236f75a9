import { getSignaturePath } from '@/domain/file-paths';
import type { ResizeOptions } from '@/platform/images';
import type { PlatformServices } from '@/platform/platform';

// The print web views do not load `file://` images, so every image is embedded as a data URI.

/** Returns a resized copy of the stored image at `path`. Await one at a time: a decoded photo is large. */
export async function readImageDataUri(
  { files, images }: PlatformServices,
  path: string,
  options: ResizeOptions,
): Promise<string> {
  const { uri } = await images.resizeImage(files.getDocumentUri(path), options);

  try {
    return `data:image/${options.format};base64,${await files.readBase64(uri)}`;
  } finally {
    await files.deleteFile(uri);
  }
}

/** Returns null when the file is missing. As the source of an `img`, an SVG cannot run scripts. */
export async function readSignatureDataUri(
  { files }: PlatformServices,
  fileId: string,
): Promise<string | null> {
  const uri = files.getDocumentUri(getSignaturePath(fileId));
  if ((await files.getByteSize(uri)) === null) return null;

  return `data:image/svg+xml;base64,${await files.readBase64(uri)}`;
}
