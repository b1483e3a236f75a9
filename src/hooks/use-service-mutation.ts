import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { ServiceContext } from '@/services/service-context';

import { useServices } from './use-services';

export type MutationOutcome<Result> =
  { isSuccess: true; result: Result } | { isSuccess: false; error: unknown };

export interface ServiceMutation<Input = void, Result = void> {
  /** Never rejects: by the time a failure resolves, the user has seen its toast or the paywall. */
  run(input: Input): Promise<MutationOutcome<Result>>;
  isPending: boolean;
}

interface ServiceMutationOptions {
  /** Shown for a failure that is not a `UserFacingError`. The default says that saving failed. */
  errorMessage?: string;
  /** Set for an action that writes nothing, to skip refetching the screen's queries. */
  isReadOnly?: boolean;
}

/** Runs a write or a device action, then refetches the focused screen's queries. */
export function useServiceMutation<Input = void, Result = void>(
  performAction: (context: ServiceContext, input: Input) => Promise<Result>,
  { errorMessage, isReadOnly = false }: ServiceMutationOptions = {},
): ServiceMutation<Input, Result> {
  const services = useServices();
  const queryClient = useQueryClient();

  const { mutateAsync, isPending } = useMutation({
    mutationFn: (input: Input) => performAction(services, input),
    onSettled: () => (isReadOnly ? undefined : queryClient.invalidateQueries()),
    meta: { errorMessage },
  });

  const runMutation = useCallback(
    async (input: Input): Promise<MutationOutcome<Result>> => {
      try {
        return { isSuccess: true, result: await mutateAsync(input) };
      } catch (error) {
        return { isSuccess: false, error };
      }
    },
    [mutateAsync],
  );

  return { run: runMutation, isPending };
}
