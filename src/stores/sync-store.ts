import { create } from 'zustand';

interface SyncStore {
  /** The syncs that are running or queued. */
  activeCount: number;
  /** A sync stops once this differs from its value at the start. */
  cancellationCount: number;
}

export const useSyncStore = create<SyncStore>(() => ({ activeCount: 0, cancellationCount: 0 }));

export function useIsSyncing(): boolean {
  return useSyncStore((state) => state.activeCount > 0);
}

export function cancelActiveSyncs(): void {
  useSyncStore.setState((state) => ({ cancellationCount: state.cancellationCount + 1 }));
}

/** Counts `work` as an active sync until it settles. */
export async function trackSync(work: (isCancelled: () => boolean) => Promise<void>): Promise<void> {
  const { cancellationCount } = useSyncStore.getState();
  useSyncStore.setState((state) => ({ activeCount: state.activeCount + 1 }));

  try {
    await work(() => useSyncStore.getState().cancellationCount !== cancellationCount);
  } finally {
    useSyncStore.setState((state) => ({ activeCount: state.activeCount - 1 }));
  }
}
