import type { Clock } from '@/platform/clock';
import { createTimeSlicer } from '@/services/files/time-slicer';

import { ArchiveError } from './archive-error';

export type ArchiveStep = 'opening' | 'derivingKey' | 'writing' | 'saving' | 'verifying' | 'merging';

export interface ArchiveProgress {
  step: ArchiveStep;
  /** From 0 to 1, within `step`. */
  fraction: number;
}

export interface ArchiveTaskOptions {
  isCancelled?(): boolean;
  onProgress?(progress: ArchiveProgress): void;
}

/** Progress and cancellation of one long operation. Both methods throw once it is cancelled. */
export interface ArchiveTask {
  reportProgress(step: ArchiveStep, fraction: number): void;
  yieldIfDue(): Promise<void>;
}

export function createArchiveTask(
  clock: Clock,
  { isCancelled, onProgress }: ArchiveTaskOptions = {},
): ArchiveTask {
  const yieldTimeSlice = createTimeSlicer(clock);
  let lastProgress: ArchiveProgress | null = null;

  function assertNotCancelled(): void {
    if (isCancelled?.()) throw new ArchiveError('cancelled', 'the archive task was cancelled');
  }

  return {
    reportProgress(step, exactFraction) {
      assertNotCancelled();

      // Whole percents limit a step to 101 renders.
      const fraction = Math.floor(Math.min(1, exactFraction) * 100) / 100;
      if (lastProgress?.step === step && lastProgress.fraction === fraction) return;

      lastProgress = { step, fraction };
      onProgress?.(lastProgress);
    },

    async yieldIfDue() {
      await yieldTimeSlice();
      assertNotCancelled();
    },
  };
}
