import { strFromU8 } from 'fflate';

import type { FileRangeReader } from '@/platform/files';

import { ArchiveError } from './archive-error';
import { MAX_ENTRY_BYTES } from './archive-layout';
import {
  CENTRAL_HEADER,
  type CentralDirectory,
  createView,
  DATA_DESCRIPTOR,
  END,
  getUint64,
  LOCAL_HEADER,
  MAX_UINT32,
  ZIP64_END,
  ZIP64_EXTRA,
  ZIP64_LOCATOR,
} from './zip-format';

// Reads the zips that zip-writer.ts writes, through their central directory. fflate's streaming `Unzip`
// ends an entry at any bytes of a photo that resemble a zip signature.

export type ByteSource = Pick<FileRangeReader, 'byteSize' | 'readRange'>;

export interface ZipEntry {
  name: string;
  offset: number;
  byteSize: number;
  crc32: number;
}

const DIRECTORY_WINDOW_BYTES = 256 * 1024;

async function readExactRange(source: ByteSource, offset: number, length: number): Promise<Uint8Array> {
  if (offset < 0 || offset + length > source.byteSize) {
    throw new ArchiveError(
      'altered',
      `offset ${offset} and length ${length} exceed byteSize ${source.byteSize}`,
    );
  }

  const bytes = await source.readRange(offset, length);
  if (bytes.length !== length) throw new ArchiveError('truncated', `read ${bytes.length} of ${length} bytes`);

  return bytes;
}

/** Entry names are ASCII. */
function decodeName(bytes: Uint8Array): string {
  return strFromU8(bytes, true);
}

export async function findCentralDirectory(source: ByteSource): Promise<CentralDirectory> {
  const endOffset = source.byteSize - END.byteSize;
  const end = createView(await readExactRange(source, endOffset, END.byteSize));
  if (end.getUint32(0, true) !== END.signature) {
    throw new ArchiveError('truncated', `no end record at offset ${endOffset}`);
  }

  if (end.getUint32(END.directoryOffset, true) !== MAX_UINT32) {
    return {
      offset: end.getUint32(END.directoryOffset, true),
      byteSize: end.getUint32(END.directorySize, true),
      entryCount: end.getUint16(END.entryCount, true),
    };
  }

  const zip64EndOffset = endOffset - ZIP64_LOCATOR.byteSize - ZIP64_END.byteSize;
  const zip64End = createView(await readExactRange(source, zip64EndOffset, ZIP64_END.byteSize));
  if (zip64End.getUint32(0, true) !== ZIP64_END.signature) {
    throw new ArchiveError('altered', `no ZIP64 end record at offset ${zip64EndOffset}`);
  }

  return {
    offset: getUint64(zip64End, ZIP64_END.directoryOffset),
    byteSize: getUint64(zip64End, ZIP64_END.directorySize),
    entryCount: getUint64(zip64End, ZIP64_END.entryCount),
  };
}

function getEntryOffset(header: DataView, extra: Uint8Array): number {
  const offset = header.getUint32(CENTRAL_HEADER.entryOffset, true);
  if (offset !== MAX_UINT32) return offset;

  if (extra.length !== ZIP64_EXTRA.byteSize) {
    throw new ArchiveError('altered', `ZIP64 extra field has ${extra.length} bytes`);
  }
  return getUint64(createView(extra), ZIP64_EXTRA.entryOffset);
}

/** Returns a function that yields each entry in order, then null. It holds one window of the directory. */
export function createEntryIterator(
  source: ByteSource,
  directory: CentralDirectory,
): () => Promise<ZipEntry | null> {
  let remainingEntryCount = directory.entryCount;
  let position = directory.offset;
  let unreadBytes: Uint8Array = new Uint8Array();

  async function takeBytes(length: number): Promise<Uint8Array> {
    if (unreadBytes.length < length) {
      const windowLength = Math.min(DIRECTORY_WINDOW_BYTES, source.byteSize - position);
      unreadBytes = await readExactRange(source, position, Math.max(length, windowLength));
    }

    const bytes = unreadBytes.subarray(0, length);
    unreadBytes = unreadBytes.subarray(length);
    position += length;
    return bytes;
  }

  return async function readNextEntry() {
    if (remainingEntryCount === 0) return null;
    remainingEntryCount -= 1;

    const header = createView(await takeBytes(CENTRAL_HEADER.byteSize));
    if (header.getUint32(0, true) !== CENTRAL_HEADER.signature) {
      throw new ArchiveError('altered', `no central header before offset ${position}`);
    }

    const name = decodeName(await takeBytes(header.getUint16(CENTRAL_HEADER.nameLength, true)));
    const extra = await takeBytes(header.getUint16(CENTRAL_HEADER.extraLength, true));
    await takeBytes(header.getUint16(CENTRAL_HEADER.commentLength, true));

    const byteSize = header.getUint32(CENTRAL_HEADER.entrySize, true);
    if (byteSize > MAX_ENTRY_BYTES) {
      throw new ArchiveError('entryTooLarge', `entry ${name} has ${byteSize} bytes, over ${MAX_ENTRY_BYTES}`);
    }

    return {
      name,
      byteSize,
      offset: getEntryOffset(header, extra),
      crc32: header.getUint32(CENTRAL_HEADER.crc32, true),
    };
  };
}

/** Returns the content of `entry`. The caller verifies it against its hash. */
export async function readZipEntry(source: ByteSource, entry: ZipEntry): Promise<Uint8Array> {
  const contentStart = LOCAL_HEADER.byteSize + entry.name.length;
  const contentEnd = contentStart + entry.byteSize;
  const bytes = await readExactRange(source, entry.offset, contentEnd + DATA_DESCRIPTOR.byteSize);
  const view = createView(bytes);

  const matchesDirectory =
    view.getUint32(0, true) === LOCAL_HEADER.signature &&
    decodeName(bytes.subarray(LOCAL_HEADER.byteSize, contentStart)) === entry.name &&
    view.getUint32(contentEnd, true) === DATA_DESCRIPTOR.signature &&
    view.getUint32(contentEnd + DATA_DESCRIPTOR.crc32, true) === entry.crc32;
  if (!matchesDirectory)
    throw new ArchiveError('altered', `entry ${entry.name} differs from its central header`);

  return bytes.subarray(contentStart, contentEnd);
}
