import { deriveId } from '@/domain/derive-id';

export const DEMO_PIN = '1234';

/** Returns the fixed ID of a demo record, so that screenshots can open it. */
export function getDemoId(kind: 'customer' | 'vehicle' | 'job' | 'quote' | 'report', key: string): string {
  return deriveId(`demo-${kind}`, key);
}
