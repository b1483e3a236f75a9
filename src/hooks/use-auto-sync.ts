import { useEffect } from 'react';

import { deleteTemporaryFiles } from '@/services/archive/archive-storage';
import { cancelActiveSyncs, useSyncStore } from '@/stores/sync-store';

import { useServices } from './use-services';
import { isSyncPaused, useRunSync } from './use-sync';

/** The changes of this period share one archive. */
export const SYNC_DELAY_MS = 30_000;

/** Syncs at launch, on returning to the foreground, and shortly after a change. */
export function useAutoSync(): void {
  const { database, platform } = useServices();
  const runSync = useRunSync();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let isMounted = true;
    const cleanup = deleteTemporaryFiles(platform).catch(() => undefined);

    function scheduleSync(): void {
      if (isMounted) timer ??= setTimeout(syncOrPostpone, SYNC_DELAY_MS);
    }

    async function syncOrPostpone(): Promise<void> {
      clearTimeout(timer);
      timer = undefined;
      await cleanup;

      const canStart = isMounted && !isSyncPaused() && useSyncStore.getState().activeCount === 0;
      if (canStart) await runSync({ isManual: false });
      if (!canStart || isSyncPaused()) scheduleSync();
    }

    const unsubscribeFromChanges = database.subscribeToRecordChanges(scheduleSync);
    const unsubscribeFromForeground = platform.lifecycle.subscribeToForeground(syncOrPostpone);
    void syncOrPostpone();

    return () => {
      isMounted = false;
      clearTimeout(timer);
      unsubscribeFromChanges();
      unsubscribeFromForeground();
      cancelActiveSyncs();
    };
  }, [database, platform, runSync]);
}
