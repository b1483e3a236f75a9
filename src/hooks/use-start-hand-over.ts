import { Keyboard } from 'react-native';

import { navigationRef } from '@/navigation/navigation-ref';
import type { RootParamList } from '@/navigation/route-types';
import { useRootNavigation } from '@/navigation/use-root-navigation';
import {
  assertSigningAllowed,
  type HandOverSession,
  startHandOver,
} from '@/services/hand-over/hand-over-session';
import { dismissDialog } from '@/stores/dialog-store';
import { useHandOverStore } from '@/stores/hand-over-store';
import { hideToast } from '@/stores/toast';

import { useServiceMutation } from './use-service-mutation';

function showHandOverScreens(session: HandOverSession): void {
  const returnRoutes = navigationRef.getRootState()?.routes.filter((route) => route.name !== 'PinEditor');

  Keyboard.dismiss();
  hideToast();
  dismissDialog();
  useHandOverStore.setState({ session, isSigned: false, returnRoutes: returnRoutes ?? null });
}

/** The returned function locks the app for the customer, first asking for a PIN if there is none. */
export function useStartHandOver(): (session: HandOverSession) => Promise<void> {
  const navigation = useRootNavigation();
  const mutation = useServiceMutation(
    ({ database }, session: HandOverSession) => startHandOver(database, session),
    { isReadOnly: true },
  );

  return async function lockForCustomer(session) {
    const outcome = await mutation.run(session);
    if (!outcome.isSuccess) return;

    if (outcome.result === 'needsPin') navigation.navigate('PinEditor', { session });
    else showHandOverScreens(session);
  };
}

/** The returned function opens the screen on which the detailer signs for an absent customer. */
export function useStartAbsentSignature(): (params: RootParamList['AbsentSignature']) => Promise<void> {
  const navigation = useRootNavigation();
  const mutation = useServiceMutation(
    ({ database }, params: RootParamList['AbsentSignature']) => assertSigningAllowed(database, params.phase),
    { isReadOnly: true },
  );

  return async function openAbsentSignature(params) {
    if ((await mutation.run(params)).isSuccess) navigation.navigate('AbsentSignature', params);
  };
}
