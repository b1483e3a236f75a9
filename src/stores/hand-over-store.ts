import { create } from 'zustand';

import type { Database } from '@/db/database';
import { getHandOverSession, type HandOverSession } from '@/services/hand-over/hand-over-session';

export const useHandOverStore = create<{ session: HandOverSession | null }>(() => ({ session: null }));

/** Runs before the first screen renders, so that a restart cannot leave hand-over mode. */
export async function loadHandOverStore(database: Database): Promise<void> {
  useHandOverStore.setState({ session: await getHandOverSession(database) });
}

/** Returns whether a customer holds the device. */
export function isHandOverActive(): boolean {
  return useHandOverStore.getState().session !== null;
}
