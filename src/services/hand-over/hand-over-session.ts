import { z } from 'zod';

import type { Database } from '@/db/database';
import { type LocalValue, readLocalValue, writeLocalValue } from '@/db/repositories/local-state-repository';
import { REPORT_PHASES, type ReportPhase } from '@/domain/report';
import { assertCheckInAllowed } from '@/services/tier/allowance';

import { clearPin, hasPin } from './pin';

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

/** How the detailer was verified: by the PIN, or through "Forgot PIN". */
export type OwnerProof = 'pin' | 'recovery';

const HAND_OVER_SESSION: LocalValue<HandOverSession | null> = {
  key: 'handOverSession',
  schema: handOverSessionSchema.nullable(),
  defaultValue: null,
};

export function getHandOverSession(database: Database): Promise<HandOverSession | null> {
  return readLocalValue(database, HAND_OVER_SESSION);
}

/** Runs before a signature is drawn, so that a customer never meets the paywall. Hand-back is always allowed. */
export async function assertSigningAllowed(database: Database, phase: ReportPhase): Promise<void> {
  if (phase === 'checkIn') await assertCheckInAllowed(database);
}

/** Stores the lock, unless there is no PIN to open it with. */
export function startHandOver(database: Database, session: HandOverSession): Promise<'started' | 'needsPin'> {
  return database.runTransaction(async (transaction) => {
    if (session.kind === 'report') await assertSigningAllowed(transaction, session.phase);
    if (!(await hasPin(transaction))) return 'needsPin';

    await writeLocalValue(transaction, HAND_OVER_SESSION, session);
    return 'started';
  });
}

/** Removes the lock. A forgotten PIN is cleared, so that the next hand-over asks for a new one. */
export function endHandOver(database: Database, proof: OwnerProof): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await writeLocalValue(transaction, HAND_OVER_SESSION, null);
    if (proof === 'recovery') await clearPin(transaction);
  });
}
