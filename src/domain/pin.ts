export const PIN_LENGTH = 4;
export const RECOVERY_CODE_LENGTH = 8;

export interface PinFailures {
  /** Consecutive wrong entries. */
  count: number;
  lastFailedAt: number;
}

const FIRST_DELAYED_FAILURE_COUNT = 5;
const FIRST_DELAY_MS = 30_000;
const MAX_DELAY_MS = 900_000;

/** Returns the time until the next attempt. The delay doubles with each failure, up to `MAX_DELAY_MS`. */
export function getRemainingDelayMs({ count, lastFailedAt }: PinFailures, now: number): number {
  if (count < FIRST_DELAYED_FAILURE_COUNT) return 0;

  const delayMs = Math.min(MAX_DELAY_MS, FIRST_DELAY_MS * 2 ** (count - FIRST_DELAYED_FAILURE_COUNT));
  // The absolute value keeps a clock that was set back from blocking the keypad until it catches up.
  return Math.max(0, delayMs - Math.abs(now - lastFailedAt));
}
