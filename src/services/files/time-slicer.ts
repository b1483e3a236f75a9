import type { Clock } from '@/platform/clock';

export const TIME_SLICE_MS = 40;

/**
 * Returns a function to await inside a long loop. Once per time slice it yields to the event loop,
 * which awaiting a resolved promise does not, so that touches and renders are handled.
 */
export function createTimeSlicer(clock: Clock): () => Promise<void> {
  let sliceStartedAt = clock.getNow();

  return async function yieldIfDue() {
    if (Math.abs(clock.getNow() - sliceStartedAt) < TIME_SLICE_MS) return;

    await new Promise((resolve) => setTimeout(resolve, 0));
    sliceStartedAt = clock.getNow();
  };
}
