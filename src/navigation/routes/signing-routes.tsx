import type { ReactElement } from 'react';

import type { ReportPhase } from '@/domain/report';
import { RootStack } from '@/navigation/root-stack';
import { AbsentSignatureScreen } from '@/screens/hand-over/absent-signature-screen';
import { PinEditorScreen } from '@/screens/hand-over/pin-editor-screen';
import { PinSettingsScreen } from '@/screens/hand-over/pin-settings-screen';
import type { HandOverSession } from '@/services/hand-over/hand-over-session';

export type SigningParamList = {
  /** The detailer signs for an absent customer. */
  AbsentSignature: { jobId: string; reportId: string; phase: ReportPhase };
  PinSettings: undefined;
  /** Creates or changes the PIN, then starts `session` if there is one. */
  PinEditor: { session: HandOverSession } | undefined;
};

export function renderSigningRoutes(): ReactElement {
  return (
    <>
      <RootStack.Screen
        name="AbsentSignature"
        component={AbsentSignatureScreen}
        options={{ gestureEnabled: false }}
      />
      <RootStack.Screen name="PinSettings" component={PinSettingsScreen} />
      <RootStack.Screen name="PinEditor" component={PinEditorScreen} options={{ gestureEnabled: false }} />
    </>
  );
}
