import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** Returns the device-local day of `timestamp` as `YYYY-MM-DD`. */
export function toLocalDate(timestamp: number): string {
  return lightFormat(timestamp, 'yyyy-MM-dd');
}

/** Returns the device-local month of `timestamp` as `YYYY-MM`. */
export function toLocalMonth(timestamp: number): string {
  return lightFormat(timestamp, 'yyyy-MM');
}

/** Returns the timestamp at which the `YYYY-MM-DD` day starts on this device. */
export function parseLocalDate(localDate: string): number {
  return parseISO(localDate).getTime();
}
