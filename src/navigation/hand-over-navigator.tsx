import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useConsumeBackButton } from '@/hooks/use-consume-back-button';
import { useWakeLock } from '@/hooks/use-wake-lock';
import { HandOverPhotosScreen } from '@/screens/hand-over/hand-over-photos-screen';
import { HandOverReviewScreen } from '@/screens/hand-over/hand-over-review-screen';
import { HandOverSignatureScreen } from '@/screens/hand-over/hand-over-signature-screen';
import { HandOverUnlockScreen } from '@/screens/hand-over/hand-over-unlock-screen';
import type { HandOverSession } from '@/services/hand-over/hand-over-session';
import { useHandOverStore } from '@/stores/hand-over-store';

import type { HandOverParamList } from './hand-over-route-types';

const Stack = createNativeStackNavigator<HandOverParamList>();

/** The only routes that exist while a customer holds the device. After signing, only the PIN remains. */
export function HandOverNavigator({ session }: { session: HandOverSession }): ReactElement {
  const isSigned = useHandOverStore((state) => state.isSigned);

  // The container subscribes later and so runs first: this consumes only a press that would leave the app.
  useConsumeBackButton();
  useWakeLock(!isSigned);

  return (
    <Stack.Navigator screenOptions={{ headerShown: false, gestureEnabled: false }}>
      {!isSigned && (
        <>
          <Stack.Screen name="HandOverReview" component={HandOverReviewScreen} initialParams={{ session }} />
          <Stack.Screen name="HandOverPhotos" component={HandOverPhotosScreen} />
          <Stack.Screen name="HandOverSignature" component={HandOverSignatureScreen} />
        </>
      )}
      <Stack.Screen name="HandOverUnlock" component={HandOverUnlockScreen} initialParams={{ session }} />
    </Stack.Navigator>
  );
}
