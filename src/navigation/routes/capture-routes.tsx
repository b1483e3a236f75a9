import type { ReactElement } from 'react';

import { RootStack } from '@/navigation/root-stack';
import { CheckInScreen } from '@/screens/capture/check-in-screen';
import { HandBackScreen } from '@/screens/capture/hand-back-screen';

export type CaptureParamList = {
  /** Shows the job's draft. Open it through `useStartCheckIn`, which creates the draft. */
  CheckIn: { jobId: string };
  HandBack: { jobId: string };
};

export function renderCaptureRoutes(): ReactElement {
  return (
    // From iOS 26 swipe-back starts anywhere on the screen, where it would take over the drag of a mark.
    <RootStack.Group screenOptions={{ gestureEnabled: false }}>
      <RootStack.Screen name="CheckIn" component={CheckInScreen} />
      <RootStack.Screen name="HandBack" component={HandBackScreen} />
    </RootStack.Group>
  );
}
