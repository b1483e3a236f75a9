import { MutationCache, QueryClient } from '@tanstack/react-query';

import { getUserMessage, UserFacingError } from '@/domain/errors';
import { type PaidFeature, PaidFeatureError } from '@/domain/tier';
import { showErrorToast } from '@/stores/toast';

const DEFAULT_ERROR_MESSAGE = 'Couldn’t save that. Check your free storage and try again.';

/** Every mutation reports its failure here, so that no failed write goes unnoticed. */
export function createQueryClient(openPaywall: (feature: PaidFeature) => void): QueryClient {
  const mutationCache = new MutationCache({
    onError(error, _variables, _context, mutation) {
      if (error instanceof PaidFeatureError) {
        openPaywall(error.feature);
        return;
      }

      if (!(error instanceof UserFacingError)) console.warn(error);
      showErrorToast(getUserMessage(error, String(mutation.meta?.errorMessage ?? DEFAULT_ERROR_MESSAGE)));
    },
  });

  return new QueryClient({
    mutationCache,
    defaultOptions: {
      // Data changes only through this app's writes, each of which invalidates the cache.
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
      mutations: { networkMode: 'always' },
    },
  });
}
