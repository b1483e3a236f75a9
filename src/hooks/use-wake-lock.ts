import { useEffect } from 'react';

import { useServices } from './use-services';

/** Keeps the screen on while the component is mounted and `isActive` is true. */
export function useWakeLock(isActive = true): void {
  const { lifecycle } = useServices().platform;

  useEffect(() => (isActive ? lifecycle.acquireWakeLock() : undefined), [isActive, lifecycle]);
}
