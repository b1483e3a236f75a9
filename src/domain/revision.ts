/**
 * A revision is a hybrid logical clock value, `<milliseconds>-<counter>-<deviceId>`.
 * The numbers are zero-padded, so string order is revision order.
 */
const TIMESTAMP_DIGITS = 15;
const COUNTER_DIGITS = 6;
const MAX_COUNTER = 999_999;

export interface RevisionParts {
  timestamp: number;
  counter: number;
  deviceId: string;
}

export function formatRevision({ timestamp, counter, deviceId }: RevisionParts): string {
  const timestampText = String(timestamp).padStart(TIMESTAMP_DIGITS, '0');
  const counterText = String(counter).padStart(COUNTER_DIGITS, '0');

  return `${timestampText}-${counterText}-${deviceId}`;
}

export function parseRevision(revision: string): RevisionParts {
  const [timestampText, counterText, ...deviceIdParts] = revision.split('-');

  return {
    timestamp: Number(timestampText),
    counter: Number(counterText),
    deviceId: deviceIdParts.join('-'),
  };
}

/** The revision of built-in records, which loses to every edit. */
export const OLDEST_REVISION: string = formatRevision({ timestamp: 0, counter: 0, deviceId: '0' });

/** Returns a revision greater than `lastRevision`, even when `now` is earlier than its timestamp. */
export function getNextRevision(lastRevision: string, now: number, deviceId: string): string {
  const last = parseRevision(lastRevision);

  if (now > last.timestamp) return formatRevision({ timestamp: now, counter: 0, deviceId });
  if (last.counter >= MAX_COUNTER)
    return formatRevision({ timestamp: last.timestamp + 1, counter: 0, deviceId });

  return formatRevision({ timestamp: last.timestamp, counter: last.counter + 1, deviceId });
}
