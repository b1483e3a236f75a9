import type { UseQueryResult } from '@tanstack/react-query';

import {
  type ChangeScope,
  exportChanges,
  getChangesSentTime,
  recordChangesSent,
} from '@/services/sync/send-changes';
import { chooseOption, confirmAction } from '@/stores/dialog-store';
import { formatDateTime } from '@/utils/format-date';

import { type ArchiveTaskState, useArchiveTask } from './use-archive-task';
import { useServiceQuery } from './use-service-query';

interface SendChanges extends ArchiveTaskState {
  sendChanges(lastSentAt: number | null): Promise<void>;
}

export function useChangesSentTimeQuery(): UseQueryResult<number | null> {
  return useServiceQuery(['changesSentTime'], ({ database }) => getChangesSentTime(database));
}

function chooseScope(lastSentAt: number | null): Promise<ChangeScope | null> {
  return chooseOption({
    title: 'What should be sent?',
    message:
      lastSentAt === null
        ? 'Send everything if the other device has none of your work yet.'
        : `You last sent changes on ${formatDateTime(lastSentAt)}.`,
    options: [
      { label: 'Only what’s new', value: 'unsent', variant: 'primary' },
      { label: 'Everything', value: 'everything', variant: 'outline' },
    ],
  });
}

export function useSendChanges(): SendChanges {
  const { runTask, ...taskState } = useArchiveTask();

  async function sendChanges(lastSentAt: number | null): Promise<void> {
    const scope = await chooseScope(lastSentAt);
    if (!scope) return;

    await runTask('writing', async (context, task) => {
      const archive = await exportChanges(context, scope, task);
      task.reportProgress('saving', 1);
      await context.platform.sharing.shareFile(archive.file);

      const isSent = await confirmAction({
        title: 'Did the file send?',
        message: 'If it didn’t, these changes go into the next file.',
        confirmLabel: 'Yes, it sent',
        cancelLabel: 'No',
      });
      if (isSent) await recordChangesSent(context.database, archive);
    });
  }

  return { ...taskState, sendChanges };
}
