// Record layouts follow PKWARE's APPNOTE.TXT, section 4.3. All numbers are little-endian.

export const LOCAL_HEADER = { signature: 0x04034b50, byteSize: 30 };
export const DATA_DESCRIPTOR = { signature: 0x08074b50, byteSize: 16, crc32: 4 };

/** Each field other than `signature` and `byteSize` is an offset within the record. */
export const CENTRAL_HEADER = {
  signature: 0x02014b50,
  byteSize: 46,
  crc32: 16,
  entrySize: 24,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
  entryOffset: 42,
};
export const ZIP64_EXTRA = { signature: 0x0001, byteSize: 12, dataLength: 2, entryOffset: 4 };
export const ZIP64_END = {
  signature: 0x06064b50,
  byteSize: 56,
  remainingSize: 4,
  versionMadeBy: 12,
  versionNeeded: 14,
  diskEntryCount: 24,
  entryCount: 32,
  directorySize: 40,
  directoryOffset: 48,
};
export const ZIP64_LOCATOR = { signature: 0x07064b50, byteSize: 20, endOffset: 8, diskCount: 16 };
export const END = {
  signature: 0x06054b50,
  byteSize: 22,
  diskEntryCount: 8,
  entryCount: 10,
  directorySize: 12,
  directoryOffset: 16,
};

/** A field that holds its maximum defers to the ZIP64 record. */
export const MAX_UINT16 = 0xffff;
export const MAX_UINT32 = 0xffffffff;

const UINT32_RANGE = 2 ** 32;

export interface CentralDirectory {
  offset: number;
  byteSize: number;
  entryCount: number;
}

export function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function getUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * UINT32_RANGE;
}

export function setUint64(view: DataView, offset: number, value: number): void {
  view.setUint32(offset, value % UINT32_RANGE, true);
  view.setUint32(offset + 4, Math.floor(value / UINT32_RANGE), true);
}
