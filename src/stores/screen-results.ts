import type { CustomerVehicle } from '@/db/repositories/vehicle-repository';

/**
 * Carries a screen's result back to the screen that opened it. Route parameters must be serializable, so the
 * opener registers its listener here and passes only the `requestId` key.
 */
export type ResultListeners<Result> = Map<string, (result: Result) => void>;

export const vehicleListeners: ResultListeners<CustomerVehicle> = new Map();
export const vinListeners: ResultListeners<string> = new Map();

export function sendScreenResult<Result>(
  listeners: ResultListeners<Result>,
  requestId: string,
  result: Result,
): void {
  listeners.get(requestId)?.(result);
}
