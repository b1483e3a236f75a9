import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { getUserMessage } from '@/domain/errors';
import type { ServiceContext } from '@/services/service-context';

import { useServices } from './use-services';

interface InlineAction {
  /** Never rejects: a failure sets `errorMessage`. */
  run(action: (context: ServiceContext) => unknown): Promise<void>;
  errorMessage: string | null;
  clearError(): void;
}

/** As `useServiceMutation`, but the screen shows the failure itself, because hand-over has no toasts. */
export function useInlineAction(fallbackMessage: string): InlineAction {
  const services = useServices();
  const queryClient = useQueryClient();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function runAction(action: (context: ServiceContext) => unknown): Promise<void> {
    setErrorMessage(null);

    try {
      await action(services);
    } catch (error) {
      services.platform.haptics.playFeedback('error');
      setErrorMessage(getUserMessage(error, fallbackMessage));
    }

    await queryClient.invalidateQueries();
  }

  return { run: runAction, errorMessage, clearError: () => setErrorMessage(null) };
}
