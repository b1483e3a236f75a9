import type { PlatformServices } from '@/platform/platform';
import type { OutgoingFile } from '@/platform/sharing';

const OUTGOING_DIRECTORY = 'outgoing';
// 60 code points of up to 4 bytes each, plus the extension, stay below the 255-byte limit of file systems.
const MAX_TITLE_CODE_POINTS = 60;

interface OutgoingFileOptions {
  /** Free text, which may hold a customer's name. */
  title: string;
  extension: string;
  mimeType: string;
}

export function toFileName(title: string, extension: string): string {
  const safeTitle = title.replace(/[^\p{L}\p{M}\p{N}'(),_-]+/gu, ' ').trim();
  const shortTitle = Array.from(safeTitle).slice(0, MAX_TITLE_CODE_POINTS).join('').trim();

  return `${shortTitle || 'Curbshine'}.${extension}`;
}

/** Returns a unique cache location with a readable file name. The caller writes or moves the content there. */
export function reserveOutgoingFile(
  { files, crypto }: PlatformServices,
  { title, extension, mimeType }: OutgoingFileOptions,
): OutgoingFile {
  const fileName = toFileName(title, extension);

  return {
    uri: files.getCacheUri(`${OUTGOING_DIRECTORY}/${crypto.createUuid()}/${fileName}`),
    fileName,
    mimeType,
  };
}

/** Runs at launch: straight after sharing, the receiving app may still be reading the file. */
export function deleteOutgoingFiles({ files }: PlatformServices): Promise<void> {
  return files.deleteDirectory(files.getCacheUri(OUTGOING_DIRECTORY));
}
