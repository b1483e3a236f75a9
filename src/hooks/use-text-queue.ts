import type { UseQueryResult } from '@tanstack/react-query';

import {
  countRecipients,
  endTextQueue,
  getTextQueueProgress,
  hasTextQueue,
  prepareTextQueue,
  type RecipientSelection,
  skipQueuedCustomer,
  startTextQueue,
  type TextQueueProgress,
} from '@/services/reminders/text-queue';

import { type ServiceMutation, useServiceMutation } from './use-service-mutation';
import { useServiceQuery } from './use-service-query';

export function useHasTextQueueQuery(): UseQueryResult<boolean> {
  return useServiceQuery(['hasTextQueue'], ({ database }) => hasTextQueue(database));
}

export function useTextQueueQuery(): UseQueryResult<TextQueueProgress | null> {
  return useServiceQuery(['textQueue'], ({ database }) => getTextQueueProgress(database));
}

export function useRecipientCountQuery(selection: RecipientSelection): UseQueryResult<number> {
  return useServiceQuery(
    ['recipientCount', selection],
    ({ database }) => countRecipients(database, selection),
    {
      keepsPreviousData: true,
    },
  );
}

export function usePrepareTextQueue(): ServiceMutation {
  return useServiceMutation(({ database }) => prepareTextQueue(database));
}

export function useStartTextQueue(): ServiceMutation<RecipientSelection> {
  return useServiceMutation(({ database }, selection: RecipientSelection) =>
    startTextQueue(database, selection),
  );
}

/** The mutation's input is the customer's ID. */
export function useSkipQueuedCustomer(): ServiceMutation<string> {
  return useServiceMutation(({ database }, customerId: string) => skipQueuedCustomer(database, customerId));
}

export function useEndTextQueue(): ServiceMutation {
  return useServiceMutation(({ database }) => endTextQueue(database));
}
