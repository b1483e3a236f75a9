import { useRef, useState } from 'react';

interface SingleFlight {
  runAction(): void;
  isRunning: boolean;
}

/** Ignores calls while the promise that `action` returned is pending, so that a double tap acts once. */
export function useSingleFlight(action: () => unknown): SingleFlight {
  // The ref blocks a second tap that arrives before the state has rendered.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  function runAction(): void {
    if (isRunningRef.current) return;

    const result = action();
    if (!isThenable(result)) return;

    isRunningRef.current = true;
    setIsRunning(true);
    void Promise.resolve(result).finally(() => {
      isRunningRef.current = false;
      setIsRunning(false);
    });
  }

  return { runAction, isRunning };
}

function isThenable(value: unknown): value is PromiseLike<unknown> {
  return typeof value === 'object' && value !== null && 'then' in value;
}
