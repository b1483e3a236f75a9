import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import { listDuplicateInvoiceNumbers } from '@/db/repositories/invoice-number-repository';
import { navigationRef } from '@/navigation/navigation-ref';
import type { RootParamList } from '@/navigation/route-types';
import { runSync } from '@/services/sync/run-sync';
import { getSyncStatus, setSyncDirectory, type SyncStatus } from '@/services/sync/sync-status';
import { isHandOverActive } from '@/stores/hand-over-store';
import { cancelActiveSyncs, trackSync } from '@/stores/sync-store';

import { BACKUP_STATUS_QUERY_KEY } from './use-backup';
import { useServiceMutation } from './use-service-mutation';
import { useServiceQuery } from './use-service-query';
import { useServices } from './use-services';

interface SyncControls {
  /** Picks a directory, which turns sync on. */
  chooseDirectory(): Promise<void>;
  turnOff(): Promise<unknown>;
  syncNow(): Promise<void>;
}

const SYNC_STATUS_QUERY_KEY = ['syncStatus'];
const CAPTURE_ROUTE_NAMES: readonly string[] = [
  'CheckIn',
  'HandBack',
  'AbsentSignature',
] satisfies (keyof RootParamList)[];

/** A merge must neither slow the shutter nor change a draft between its review and its signature. */
export function isSyncPaused(): boolean {
  const routes = navigationRef.isReady() ? (navigationRef.getRootState()?.routes ?? []) : [];

  return isHandOverActive() || routes.some((route) => CAPTURE_ROUTE_NAMES.includes(route.name));
}

export function useSyncStatusQuery(): UseQueryResult<SyncStatus> {
  return useServiceQuery(SYNC_STATUS_QUERY_KEY, ({ database }) => getSyncStatus(database));
}

export function useDuplicateInvoiceNumbersQuery(): UseQueryResult<string[]> {
  return useServiceQuery(['duplicateInvoiceNumbers'], ({ database }) =>
    listDuplicateInvoiceNumbers(database),
  );
}

/** Returns a function that syncs if sync is on. It never rejects: a problem is shown in the sync status. */
export function useRunSync(): (options: { isManual: boolean }) => Promise<void> {
  const services = useServices();
  const queryClient = useQueryClient();

  return useCallback(
    async ({ isManual }) => {
      try {
        if (!(await getSyncStatus(services.database)).directory) return;

        await trackSync(async (isCancelled) => {
          await runSync(services, {
            isManual,
            isCancelled: () => isCancelled() || isSyncPaused(),
            onRecordsMerged: () => void queryClient.invalidateQueries(),
          });
          await queryClient.invalidateQueries({ queryKey: SYNC_STATUS_QUERY_KEY });
          await queryClient.invalidateQueries({ queryKey: BACKUP_STATUS_QUERY_KEY });
        });
      } catch {
        // The database itself is failing, which the screens report. The next sync tries again.
      }
    },
    [services, queryClient],
  );
}

export function useSyncControls(): SyncControls {
  const runSyncIfOn = useRunSync();

  const pickMutation = useServiceMutation(
    async ({ database, platform }) => {
      const directory = await platform.directories.pickDirectory();
      if (!directory) return false;

      cancelActiveSyncs();
      await setSyncDirectory(database, directory);
      return true;
    },
    { errorMessage: 'Couldn’t open that folder. Choose another.' },
  );

  const turnOffMutation = useServiceMutation(({ database }) => {
    cancelActiveSyncs();
    return setSyncDirectory(database, null);
  });

  return {
    async chooseDirectory() {
      const outcome = await pickMutation.run();
      // Not awaited: the first sync can take minutes, during which the switch must still turn off.
      if (outcome.isSuccess && outcome.result) void runSyncIfOn({ isManual: true });
    },
    turnOff: () => turnOffMutation.run(),
    syncNow: () => runSyncIfOn({ isManual: true }),
  };
}
