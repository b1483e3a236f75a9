import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { SECOND_MS } from '@/domain/time-units';
import { getPinDelayMs, hasPin } from '@/services/hand-over/pin';

import { useServiceQuery } from './use-service-query';

export function useHasPinQuery(): UseQueryResult<boolean> {
  return useServiceQuery(['hasPin'], ({ database }) => hasPin(database));
}

/** Counts down the seconds until a PIN is accepted again. */
export function usePinDelaySeconds(): number {
  const { data: delayMs = 0, refetch } = useServiceQuery(['pinDelay'], ({ database }) =>
    getPinDelayMs(database),
  );
  const isDelayed = delayMs > 0;

  useEffect(() => {
    if (!isDelayed) return undefined;

    const timer = setInterval(() => void refetch(), SECOND_MS);
    return () => clearInterval(timer);
  }, [isDelayed, refetch]);

  return Math.ceil(delayMs / SECOND_MS);
}
