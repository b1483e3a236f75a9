import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';

import { getMirrorState, type MirrorState, setMirrorEnabled } from '@/services/calendar/mirror-state';
import { reconcileCalendar, type ReconcileScope } from '@/services/calendar/reconcile-calendar';
import { confirmAction } from '@/stores/dialog-store';
import { showErrorToast } from '@/stores/toast';

import { useServiceMutation } from './use-service-mutation';
import { useServiceQuery } from './use-service-query';
import { useServices } from './use-services';

const MIRROR_STATE_KEY = ['calendarMirror'];
// Lets the screen refetch first, and merges a burst of writes into one run.
const DEBOUNCE_MS = 300;

function useReconcileCalendar(): (scope: ReconcileScope) => Promise<void> {
  const services = useServices();
  const queryClient = useQueryClient();

  return useCallback(
    async (scope) => {
      const result = await reconcileCalendar(services, scope);

      if (result === 'permissionRevoked') {
        showErrorToast('Calendar access was turned off, so your calendar no longer follows your jobs.');
      }
      if (result !== 'skipped') await queryClient.invalidateQueries({ queryKey: MIRROR_STATE_KEY });
    },
    [queryClient, services],
  );
}

/** Reconciles the device calendar at launch, on returning to the foreground and after each write. */
export function useCalendarMirror(): void {
  const { database, platform } = useServices();
  const runReconciliation = useReconcileCalendar();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;

    const unsubscribeFromChanges = database.subscribeToRecordChanges(() => {
      clearTimeout(timer);
      timer = setTimeout(() => void runReconciliation('changedJobs'), DEBOUNCE_MS);
    });
    const unsubscribeFromForeground = platform.lifecycle.subscribeToForeground(
      () => void runReconciliation('allJobs'),
    );
    void runReconciliation('allJobs');

    return () => {
      clearTimeout(timer);
      unsubscribeFromChanges();
      unsubscribeFromForeground();
    };
  }, [database, platform, runReconciliation]);
}

export function useMirrorStateQuery(): UseQueryResult<MirrorState> {
  return useServiceQuery(MIRROR_STATE_KEY, ({ database }) => getMirrorState(database));
}

export function useSetMirrorEnabled(): (isEnabled: boolean) => Promise<void> {
  const runReconciliation = useReconcileCalendar();
  const setEnabled = useServiceMutation(setMirrorEnabled, {
    errorMessage: 'Couldn’t reach your calendar. Try again.',
  });
  const openAppSettings = useServiceMutation(({ platform }) => platform.linking.openAppSettings(), {
    errorMessage: 'Couldn’t open Settings.',
    isReadOnly: true,
  });

  async function offerAppSettings(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Allow calendar access',
      message:
        'Curbshine needs full access to your calendar to add jobs and to move them when you reschedule.',
      confirmLabel: 'Open Settings',
      cancelLabel: 'Not now',
    });

    if (isConfirmed) await openAppSettings.run();
  }

  return async function changeMirror(isEnabled) {
    const outcome = await setEnabled.run(isEnabled);
    if (!outcome.isSuccess) return;

    if (outcome.result.problem === 'permissionDenied') await offerAppSettings();
    else void runReconciliation('allJobs');
  };
}
