import { useEffect, useId } from 'react';

import type { ResultListeners } from '@/stores/screen-results';

/** Returns the `requestId` to pass to another screen, whose `sendScreenResult` then calls `onResult`. */
export function useScreenResult<Result>(
  listeners: ResultListeners<Result>,
  onResult: (result: Result) => void,
): string {
  const requestId = useId();

  useEffect(() => {
    listeners.set(requestId, onResult);
    return () => void listeners.delete(requestId);
  }, [listeners, requestId, onResult]);

  return requestId;
}
