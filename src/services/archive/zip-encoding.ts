import { concatBytes } from '@noble/hashes/utils.js';
import { Zip, type ZipInputFile } from 'fflate';

import {
  CENTRAL_HEADER,
  type CentralDirectory,
  createView,
  END,
  MAX_UINT16,
  MAX_UINT32,
  setUint64,
  ZIP64_END,
  ZIP64_EXTRA,
  ZIP64_LOCATOR,
} from './zip-format';

export interface NewZipEntry {
  name: string;
  bytes: Uint8Array;
  crc32: number;
}

interface EncodedZipEntry {
  /** The local header, the content and the data descriptor. */
  parts: Uint8Array[];
  centralHeader: Uint8Array;
}

const ZIP64_VERSION = 45;
// fflate refuses a date outside the range of the format.
const MIN_ENTRY_TIME = Date.UTC(1981, 0);
const MAX_ENTRY_TIME = Date.UTC(2099, 0);

function relocateCentralHeader(header: Uint8Array, entryOffset: number): Uint8Array {
  createView(header).setUint32(CENTRAL_HEADER.entryOffset, Math.min(entryOffset, MAX_UINT32), true);
  if (entryOffset < MAX_UINT32) return header;

  const extra = new Uint8Array(ZIP64_EXTRA.byteSize);
  const extraView = createView(extra);
  extraView.setUint16(0, ZIP64_EXTRA.signature, true);
  extraView.setUint16(ZIP64_EXTRA.dataLength, ZIP64_EXTRA.byteSize - ZIP64_EXTRA.entryOffset, true);
  setUint64(extraView, ZIP64_EXTRA.entryOffset, entryOffset);
  createView(header).setUint16(CENTRAL_HEADER.extraLength, extra.length, true);

  return concatBytes(header, extra);
}

/**
 * Encodes one uncompressed entry that starts at `entryOffset`, without reading its content.
 * fflate's `Zip` retains every entry until it ends, so each entry gets its own instance.
 */
export function encodeZipEntry(entry: NewZipEntry, entryOffset: number, modifiedAt: number): EncodedZipEntry {
  const encoded: EncodedZipEntry = { parts: [], centralHeader: new Uint8Array() };
  const zip = new Zip((error, bytes, isFinal) => {
    if (error) throw error;

    if (isFinal) encoded.centralHeader = relocateCentralHeader(bytes.subarray(0, -END.byteSize), entryOffset);
    else encoded.parts.push(bytes);
  });
  const file: ZipInputFile = {
    filename: entry.name,
    size: entry.bytes.length,
    crc: entry.crc32,
    compression: 0,
    mtime: Math.min(Math.max(modifiedAt, MIN_ENTRY_TIME), MAX_ENTRY_TIME),
  };

  zip.add(file);
  file.ondata?.(null, entry.bytes as Uint8Array<ArrayBuffer>, true);
  zip.end();

  return encoded;
}

function encodeZip64End({ offset, byteSize, entryCount }: CentralDirectory): Uint8Array {
  const bytes = new Uint8Array(ZIP64_END.byteSize + ZIP64_LOCATOR.byteSize);

  const end = createView(bytes);
  end.setUint32(0, ZIP64_END.signature, true);
  setUint64(end, ZIP64_END.remainingSize, ZIP64_END.byteSize - ZIP64_END.versionMadeBy);
  end.setUint16(ZIP64_END.versionMadeBy, ZIP64_VERSION, true);
  end.setUint16(ZIP64_END.versionNeeded, ZIP64_VERSION, true);
  setUint64(end, ZIP64_END.diskEntryCount, entryCount);
  setUint64(end, ZIP64_END.entryCount, entryCount);
  setUint64(end, ZIP64_END.directorySize, byteSize);
  setUint64(end, ZIP64_END.directoryOffset, offset);

  const locator = createView(bytes.subarray(ZIP64_END.byteSize));
  locator.setUint32(0, ZIP64_LOCATOR.signature, true);
  setUint64(locator, ZIP64_LOCATOR.endOffset, offset + byteSize);
  locator.setUint32(ZIP64_LOCATOR.diskCount, 1, true);

  return bytes;
}

/** Encodes what follows the central directory. */
export function encodeZipEnd(directory: CentralDirectory): Uint8Array {
  const { offset, byteSize, entryCount } = directory;
  const needsZip64 = entryCount >= MAX_UINT16 || offset + byteSize >= MAX_UINT32;

  const bytes = new Uint8Array(END.byteSize);
  const end = createView(bytes);
  end.setUint32(0, END.signature, true);
  end.setUint16(END.diskEntryCount, needsZip64 ? MAX_UINT16 : entryCount, true);
  end.setUint16(END.entryCount, needsZip64 ? MAX_UINT16 : entryCount, true);
  end.setUint32(END.directorySize, needsZip64 ? MAX_UINT32 : byteSize, true);
  end.setUint32(END.directoryOffset, needsZip64 ? MAX_UINT32 : offset, true);

  return needsZip64 ? concatBytes(encodeZip64End(directory), bytes) : bytes;
}
