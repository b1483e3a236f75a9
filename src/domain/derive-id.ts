import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

/** Returns a version 8 UUID that is equal on every device for the same `parentId` and `name`. */
export function deriveId(parentId: string, name: string): string {
  const hex = bytesToHex(sha256(utf8ToBytes(`${parentId}/${name}`)));

  return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-8${hex.slice(13, 16)}-8${hex.slice(17, 20)}-${hex.slice(20, 32)}`;
}
