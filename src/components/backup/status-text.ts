import type { BackupStatus } from '@/services/backup/backup-status';
import type { SyncProblem, SyncStatus } from '@/services/sync/sync-status';
import { formatRelativeDay, formatTime } from '@/utils/format-date';

export const SYNC_PROBLEM_TEXTS: Record<SyncProblem, { summary: string; advice: string }> = {
  directoryUnavailable: {
    summary: 'Can’t open the folder',
    advice: 'Check that your cloud app is signed in, or choose the same folder again.',
  },
  storageFull: {
    summary: 'Storage is full',
    advice: 'Free up some space on this device, then sync again.',
  },
  newerVersion: {
    summary: 'Update needed',
    advice: 'Your other device has a newer version of Curbshine. Update this one to get its changes.',
  },
  unreadableFile: {
    summary: 'A file can’t be read yet',
    advice:
      'It may still be downloading. If this lasts and you still have both devices, empty the folder: each will copy its work there again.',
  },
  waitingForFiles: {
    summary: 'Waiting for files',
    advice:
      'Your cloud app hasn’t delivered everything yet. Open Curbshine on your other device and stay online.',
  },
  failed: {
    summary: 'Couldn’t finish',
    advice: 'Check your connection and that your cloud account has room, then sync again.',
  },
};

/** `Today, 11:00 AM` */
export function formatRecentTime(timestamp: number, now: number): string {
  return `${formatRelativeDay(timestamp, now)}, ${formatTime(timestamp)}`;
}

export function describeBackupStatus({ lastBackupAt }: BackupStatus, now: number): string {
  return lastBackupAt === null ? 'No backup yet' : `Last backup: ${formatRecentTime(lastBackupAt, now)}`;
}

export function describeSyncStatus({ directory, problem, lastSuccessAt }: SyncStatus, now: number): string {
  if (!directory) return 'Off';
  if (problem) return SYNC_PROBLEM_TEXTS[problem].summary;

  return lastSuccessAt === null ? 'Not synced yet' : `Last synced: ${formatRecentTime(lastSuccessAt, now)}`;
}
