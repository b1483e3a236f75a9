import { useEffect, useState } from 'react';

import { MINUTE_MS } from '@/domain/time-units';

import { useServices } from './use-services';

/** Returns the current time, updated at the start of each minute and on returning to the foreground. */
export function useNow(): number {
  const { clock, lifecycle } = useServices().platform;
  const [now, setNow] = useState(() => clock.getNow());

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;

    function scheduleUpdate(): void {
      timer = setTimeout(updateNow, MINUTE_MS - (clock.getNow() % MINUTE_MS));
    }

    function updateNow(): void {
      clearTimeout(timer);
      setNow(clock.getNow());
      scheduleUpdate();
    }

    scheduleUpdate();
    const unsubscribe = lifecycle.subscribeToForeground(updateNow);

    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [clock, lifecycle]);

  return now;
}
