import { UserFacingError } from '@/domain/errors';
import type { PickedDirectory } from '@/platform/directories';
import type { ArchiveTask } from '@/services/archive/archive-task';
import type { ServiceContext } from '@/services/service-context';

import { recordBackupSaved } from './backup-status';
import { exportArchive, type ExportedArchive } from './export-archive';

/** Writes every record and file to one archive in the cache. A null `password` leaves it unencrypted. */
export function exportBackup(
  context: ServiceContext,
  password: string | null,
  task: ArchiveTask,
): Promise<ExportedArchive> {
  const identity = { kind: 'backup', streamId: context.database.createId(), sequence: 1 } as const;

  return exportArchive(context, { identity, password, afterSequence: 0 }, task);
}

/** Moves an exported backup into a directory that the user picked, and records it as saved. */
export async function saveBackupToDirectory(
  { database, platform }: ServiceContext,
  backup: ExportedArchive,
  { reference }: PickedDirectory,
): Promise<void> {
  try {
    const directory = await platform.directories.openDirectory(reference);
    await directory.moveFileIn(backup.file.uri);
  } catch (cause) {
    await platform.files.deleteFile(backup.file.uri);

    throw new UserFacingError(
      `failed to move ${backup.file.uri} to the picked directory`,
      'Couldn’t save to that folder. Check that it has room, or choose another.',
      { cause },
    );
  }

  await recordBackupSaved(database, backup);
}
