import { useEffect, useEffectEvent, useRef } from 'react';

import { PaidFeatureError } from '@/domain/tier';
import { useRootNavigation } from '@/navigation/use-root-navigation';
import { startReport } from '@/services/capture/start-report';

import { useIsScreenFocused } from './use-is-screen-focused';
import { useServiceMutation } from './use-service-mutation';
import { useHasFeature } from './use-tier';

/**
 * Returns a function that starts or resumes the job's check-in and opens the wizard.
 * When the allowance is used up it opens the paywall, and continues if that closes after a purchase.
 */
export function useStartCheckIn(): (jobId: string) => Promise<void> {
  const navigation = useRootNavigation();
  const isFocused = useIsScreenFocused();
  const hasUnlimitedJobs = useHasFeature('unlimitedJobs');
  const refusedJobIdRef = useRef<string | null>(null);
  const startMutation = useServiceMutation(({ database }, jobId: string) =>
    startReport(database, jobId).catch((error: unknown) => {
      if (error instanceof PaidFeatureError) refusedJobIdRef.current = jobId;
      throw error;
    }),
  );

  async function startCheckIn(jobId: string): Promise<void> {
    const outcome = await startMutation.run(jobId);

    if (outcome.isSuccess) navigation.navigate('CheckIn', { jobId });
  }

  const continueAfterPaywall = useEffectEvent(() => {
    const jobId = refusedJobIdRef.current;
    refusedJobIdRef.current = null;

    if (jobId !== null && hasUnlimitedJobs) void startCheckIn(jobId);
  });

  useEffect(() => {
    if (isFocused) continueAfterPaywall();
  }, [isFocused]);

  return startCheckIn;
}
