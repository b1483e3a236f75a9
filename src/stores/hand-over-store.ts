import { create } from 'zustand';

import type { Database } from '@/db/database';
import type { SavedRoute } from '@/navigation/return-routes';
import { getHandOverSession, type HandOverSession } from '@/services/hand-over/hand-over-session';
import { isHandOverSigned } from '@/services/hand-over/sign-hand-over';

interface HandOverState {
  session: HandOverSession | null;
  isSigned: boolean;
  /** The detailer's stack, to restore after hand-over. A restart loses it. */
  returnRoutes: SavedRoute[] | null;
}

export const useHandOverStore = create<HandOverState>(() => ({
  session: null,
  isSigned: false,
  returnRoutes: null,
}));

/** Runs before the first screen renders, so that a restart cannot leave hand-over mode. */
export async function loadHandOverStore(database: Database): Promise<void> {
  const session = await getHandOverSession(database);
  const isSigned = session !== null && (await isHandOverSigned(database, session));

  useHandOverStore.setState({ session, isSigned, returnRoutes: null });
}

/** Returns whether a customer holds the device. */
export function isHandOverActive(): boolean {
  return useHandOverStore.getState().session !== null;
}
