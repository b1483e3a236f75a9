import type { SyncedTableName } from '@/schemas/archive-records';

// docs/archive-format.md specifies the layout.

export const HEADER_ENTRY_NAME = 'curbshine.json';
export const MANIFEST_ENTRY_NAME = 'manifest.json';

/** Each entry is read into memory whole. */
export const MAX_ENTRY_BYTES = 32e6;

export function getChunkEntryName(chunkNumber: number, tableName: SyncedTableName): string {
  return `records/${String(chunkNumber).padStart(6, '0')}-${tableName}.jsonl`;
}

export function isChunkEntryName(name: string): boolean {
  return /^records\/\d+-[a-z_]+\.jsonl$/.test(name);
}
