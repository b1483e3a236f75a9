import type { Database } from '@/db/database';
import { type ChangeCursor, readChangePage } from '@/db/repositories/record-change-repository';
import type { ArchiveRecord, SyncedTableName } from '@/schemas/archive-records';

import type { ArchiveTask } from './archive-task';

export interface ChangeSelection {
  cursor: ChangeCursor;
  /** Records that were merged from this source are skipped. */
  excludedSource?: string;
}

export interface RecordChunk {
  tableName: SyncedTableName;
  records: ArchiveRecord[];
  /** `records` as JSON Lines. */
  text: string;
}

const MAX_CHUNK_TEXT_LENGTH = 1e6;

/**
 * Returns the next records to archive and the cursor after them; `chunk` is null when none remain.
 * A chunk ends with the record whose file brings it to `maxFileBytes`.
 */
export async function readNextChunk(
  database: Database,
  selection: ChangeSelection,
  maxFileBytes: number,
  task: ArchiveTask,
): Promise<{ chunk: RecordChunk | null; cursor: ChangeCursor }> {
  const cursor = { ...selection.cursor };

  for (
    let page = await readChangePage(database, cursor);
    page;
    page = await readChangePage(database, cursor)
  ) {
    const chunk: RecordChunk = { tableName: page.tableName, records: [], text: '' };
    let fileBytes = 0;

    for (const { sequence, source, record } of page.changes) {
      cursor[page.tableName] = sequence;
      if (!record || source === selection.excludedSource) continue;

      chunk.records.push(record);
      chunk.text += `${JSON.stringify(record)}\n`;
      if (page.tableName === 'files') fileBytes += Number(record.byteSize);
      if (fileBytes >= maxFileBytes || chunk.text.length >= MAX_CHUNK_TEXT_LENGTH) break;
    }

    if (chunk.records.length > 0) return { chunk, cursor };
    await task.yieldIfDue();
  }

  return { chunk: null, cursor };
}
