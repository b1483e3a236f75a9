import type { UseQueryResult } from '@tanstack/react-query';
import { useRef } from 'react';

import { type BackupStatus, getBackupStatus, recordBackupSaved } from '@/services/backup/backup-status';
import { estimateArchiveBytes, type ExportedArchive } from '@/services/backup/export-archive';
import { exportBackup, saveBackupToDirectory } from '@/services/backup/export-backup';
import { confirmAction } from '@/stores/dialog-store';

import { type ArchiveTaskState, useArchiveTask } from './use-archive-task';
import { useServiceQuery } from './use-service-query';

/** Each action resolves to the saved backup, or to null when none was saved. */
interface BackupExport extends ArchiveTaskState {
  saveToDirectory(password: string | null): Promise<ExportedArchive | null>;
  shareBackup(password: string | null): Promise<ExportedArchive | null>;
}

export const BACKUP_STATUS_QUERY_KEY = ['backupStatus'];

export function useBackupStatusQuery(): UseQueryResult<BackupStatus> {
  return useServiceQuery(BACKUP_STATUS_QUERY_KEY, ({ database }) => getBackupStatus(database));
}

export function useBackupSizeQuery(): UseQueryResult<number> {
  return useServiceQuery(['backupSize'], ({ database }) => estimateArchiveBytes(database));
}

export function useBackupExport(): BackupExport {
  const { runTask, ...taskState } = useArchiveTask();
  const previousUriRef = useRef<string | null>(null);

  const createBackup: typeof exportBackup = async (context, password, task) => {
    // A second attempt must not need room for two backups.
    if (previousUriRef.current) await context.platform.files.deleteFile(previousUriRef.current);

    const backup = await exportBackup(context, password, task);
    previousUriRef.current = backup.file.uri;
    task.reportProgress('saving', 1);

    return backup;
  };

  return {
    ...taskState,

    saveToDirectory: (password) =>
      runTask('writing', async (context, task) => {
        const directory = await context.platform.directories.pickDirectory();
        if (!directory) return null;

        const backup = await createBackup(context, password, task);
        await saveBackupToDirectory(context, backup, directory);

        return backup;
      }),

    shareBackup: (password) =>
      runTask('writing', async (context, task) => {
        const backup = await createBackup(context, password, task);
        await context.platform.sharing.shareFile(backup.file);

        const isSaved = await confirmAction({
          title: 'Did the backup save?',
          message: 'Curbshine can’t see what happens in the app you shared it with.',
          confirmLabel: 'Yes, it saved',
          cancelLabel: 'No',
        });
        if (!isSaved) return null;

        await recordBackupSaved(context.database, backup);
        return backup;
      }),
  };
}
