import { z } from 'zod';

import type { Database } from '@/db/database';
import { type LocalValue, readLocalValue } from '@/db/repositories/local-state-repository';
import { REPORT_PHASES } from '@/domain/report';

const handOverSessionSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('report'),
    jobId: z.string(),
    reportId: z.string(),
    phase: z.enum(REPORT_PHASES),
  }),
  z.object({ kind: z.literal('quote'), quoteId: z.string() }),
]);

/** What the customer is asked to sign while they hold the device. */
export type HandOverSession = z.infer<typeof handOverSessionSchema>;

const HAND_OVER_SESSION: LocalValue<HandOverSession | null> = {
  key: 'handOverSession',
  schema: handOverSessionSchema.nullable(),
  defaultValue: null,
};

export function getHandOverSession(database: Database): Promise<HandOverSession | null> {
  return readLocalValue(database, HAND_OVER_SESSION);
}
