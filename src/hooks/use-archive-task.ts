import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { hasArchiveErrorCode } from '@/services/archive/archive-error';
import {
  type ArchiveProgress,
  type ArchiveStep,
  type ArchiveTask,
  createArchiveTask,
} from '@/services/archive/archive-task';
import type { ServiceContext } from '@/services/service-context';
import { confirmAction } from '@/stores/dialog-store';

import { useServices } from './use-services';
import { useWakeLock } from './use-wake-lock';

export interface ArchiveTaskState {
  /** Null while no task runs. */
  progress: ArchiveProgress | null;
  /** The last task's failure, or null. A cancellation is not a failure. */
  error: unknown;
  cancelTask(): void;
}

interface ArchiveTaskRunner extends ArchiveTaskState {
  /** Never rejects. Resolves to null after a failure or a cancellation. */
  runTask<Result>(
    firstStep: ArchiveStep,
    work: (context: ServiceContext, task: ArchiveTask) => Promise<Result>,
  ): Promise<Result | null>;
}

/** Runs a long export or import. Meanwhile the screen stays awake and asks before it closes. */
export function useArchiveTask(): ArchiveTaskRunner {
  const services = useServices();
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  const [progress, setProgress] = useState<ArchiveProgress | null>(null);
  const [error, setError] = useState<unknown>(null);
  const isCancelledRef = useRef(false);

  function cancelTask(): void {
    isCancelledRef.current = true;
  }

  useWakeLock(progress !== null);
  usePreventRemove(progress !== null, async ({ data }) => {
    const canLeave = await confirmAction({
      title: 'Stop before it finishes?',
      confirmLabel: 'Stop and leave',
      cancelLabel: 'Keep going',
      isDestructive: true,
    });
    if (!canLeave) return;

    cancelTask();
    navigation.dispatch(data.action);
  });

  const runTask: ArchiveTaskRunner['runTask'] = async (firstStep, work) => {
    isCancelledRef.current = false;
    setError(null);
    setProgress({ step: firstStep, fraction: 0 });

    const task = createArchiveTask(services.platform.clock, {
      isCancelled: () => isCancelledRef.current,
      onProgress: setProgress,
    });

    try {
      return await work(services, task);
    } catch (taskError) {
      if (!hasArchiveErrorCode(taskError, 'cancelled')) setError(taskError);
      return null;
    } finally {
      await queryClient.invalidateQueries();
      setProgress(null);
    }
  };

  return { progress, error, cancelTask, runTask };
}
