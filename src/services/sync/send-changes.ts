import { z } from 'zod';

import type { Database } from '@/db/database';
import { type LocalValue, readLocalValue, writeLocalValue } from '@/db/repositories/local-state-repository';
import type { ArchiveTask } from '@/services/archive/archive-task';
import { updateRoleAfterSending } from '@/services/archive/device-role';
import { recordChangesCopied } from '@/services/backup/backup-status';
import { exportArchive, type ExportedArchive } from '@/services/backup/export-archive';
import { IMPORT_SOURCE } from '@/services/backup/import-archive';
import type { ServiceContext } from '@/services/service-context';

export type ChangeScope = 'unsent' | 'everything';

const sentChangesSchema = z.object({
  streamId: z.string(),
  sequence: z.number(),
  lastSequence: z.number(),
  sentAt: z.number(),
});

const LAST_SENT_CHANGES: LocalValue<z.infer<typeof sentChangesSchema> | null> = {
  key: 'lastSentChanges',
  schema: sentChangesSchema.nullable(),
  defaultValue: null,
};

export async function getChangesSentTime(database: Database): Promise<number | null> {
  return (await readLocalValue(database, LAST_SENT_CHANGES))?.sentAt ?? null;
}

/** Writes an archive to share with a device that has no common sync directory. */
export async function exportChanges(
  context: ServiceContext,
  scope: ChangeScope,
  task: ArchiveTask,
): Promise<ExportedArchive> {
  const { database } = context;
  const previous = scope === 'unsent' ? await readLocalValue(database, LAST_SENT_CHANGES) : null;

  return exportArchive(
    context,
    {
      identity: {
        kind: 'changes',
        streamId: previous?.streamId ?? database.createId(),
        sequence: (previous?.sequence ?? 0) + 1,
      },
      password: null,
      afterSequence: previous?.lastSequence ?? 0,
      excludedSource: scope === 'unsent' ? IMPORT_SOURCE : undefined,
    },
    task,
  );
}

/** Call once the user confirms that `archive` was sent. Until then, its changes are exported again. */
export function recordChangesSent(
  database: Database,
  { identity, lastSequence }: ExportedArchive,
): Promise<void> {
  const { streamId, sequence } = identity;

  return database.runTransaction(async (transaction) => {
    const sentAt = transaction.getNow();

    await writeLocalValue(transaction, LAST_SENT_CHANGES, { streamId, sequence, lastSequence, sentAt });
    await recordChangesCopied(transaction, lastSequence);
    await updateRoleAfterSending(transaction);
  });
}
