import { z } from 'zod';

import type { Database } from '@/db/database';
import { type LocalValue, readLocalValue, writeLocalValue } from '@/db/repositories/local-state-repository';
import type { ServiceContext } from '@/services/service-context';

const mirrorStateSchema = z.object({
  isEnabled: z.boolean(),
  problem: z.enum(['permissionDenied', 'updateFailed']).nullable(),
});

export type MirrorState = z.infer<typeof mirrorStateSchema>;

export const PERMISSION_DENIED_STATE: MirrorState = { isEnabled: false, problem: 'permissionDenied' };

const MIRROR_STATE: LocalValue<MirrorState> = {
  key: 'calendarMirror',
  schema: mirrorStateSchema,
  defaultValue: { isEnabled: false, problem: null },
};

export function getMirrorState(database: Database): Promise<MirrorState> {
  return readLocalValue(database, MIRROR_STATE);
}

export function saveMirrorState(database: Database, state: MirrorState): Promise<void> {
  return writeLocalValue(database, MIRROR_STATE, state);
}

/** Records the result of a reconciliation, unless the user disabled the mirror while it ran. */
export function saveMirrorProblem(database: Database, problem: 'updateFailed' | null): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const { isEnabled } = await getMirrorState(transaction);
    if (isEnabled) await saveMirrorState(transaction, { isEnabled, problem });
  });
}

/** Returns the new state, which is disabled when the user denies the permission. */
export async function setMirrorEnabled(
  { database, platform }: ServiceContext,
  isEnabled: boolean,
): Promise<MirrorState> {
  const isDenied = isEnabled && !(await platform.calendar.requestPermission());
  const state = isDenied ? PERMISSION_DENIED_STATE : { isEnabled, problem: null };

  await saveMirrorState(database, state);
  return state;
}
