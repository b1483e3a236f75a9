import { useEffect, useState } from 'react';

import type { MergeResult } from '@/services/archive/merge-archive';
import { type ArchivePreview, RestoreSession } from '@/services/backup/restore-session';

import { type ArchiveTaskState, useArchiveTask } from './use-archive-task';
import { useServices } from './use-services';

export type RestoreStage =
  | { name: 'choose' }
  | { name: 'unlock'; fileName: string }
  | { name: 'preview'; fileName: string; preview: ArchivePreview }
  | { name: 'done'; preview: ArchivePreview; result: MergeResult };

export interface Restore extends ArchiveTaskState {
  stage: RestoreStage;
  chooseFile(): Promise<unknown>;
  unlockFile(password: string): Promise<unknown>;
  importFile(): Promise<unknown>;
}

export function useRestore(): Restore {
  const services = useServices();
  const { runTask, ...taskState } = useArchiveTask();
  const [session] = useState(() => new RestoreSession(services));
  const [stage, setStage] = useState<RestoreStage>({ name: 'choose' });

  useEffect(() => () => void session.releaseFile(), [session]);

  return {
    ...taskState,
    stage,

    chooseFile: () =>
      runTask('opening', async ({ platform }, task) => {
        const file = await platform.pickers.pickFile();
        if (!file) return;

        setStage({ name: 'choose' });
        const preview = await session.loadFile(file, task);
        setStage(
          preview
            ? { name: 'preview', fileName: file.name, preview }
            : { name: 'unlock', fileName: file.name },
        );
      }),

    unlockFile: (password) =>
      runTask('derivingKey', async (_context, task) => {
        if (stage.name !== 'unlock') return;

        setStage({
          name: 'preview',
          fileName: stage.fileName,
          preview: await session.unlockFile(password, task),
        });
      }),

    importFile: () =>
      runTask('verifying', async (_context, task) => {
        if (stage.name !== 'preview') return;

        setStage({ name: 'done', preview: stage.preview, result: await session.importFile(task) });
      }),
  };
}
