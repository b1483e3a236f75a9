import type { ReactElement } from 'react';

import { LargeBackButton } from '@/components/hand-over/large-back-button';
import { SignatureForm } from '@/components/hand-over/signature-form';
import { QueryScreen } from '@/components/layouts/query-content';
import { Screen } from '@/components/layouts/screen';
import { Text } from '@/components/ui/text';
import { useConsumeBackButton } from '@/hooks/use-consume-back-button';
import { useSigningTermsQuery } from '@/hooks/use-hand-over';
import type { HandOverScreenProps } from '@/navigation/hand-over-route-types';
import { signHandOver } from '@/services/hand-over/sign-hand-over';
import type { ServiceContext } from '@/services/service-context';
import { useHandOverStore } from '@/stores/hand-over-store';

const HEADER = { title: 'Your signature', headerLeading: <LargeBackButton /> };

export function HandOverSignatureScreen({ route }: HandOverScreenProps<'HandOverSignature'>): ReactElement {
  const { session } = route.params;
  const termsQuery = useSigningTermsQuery(session);

  // A stroke that starts near the edge of the screen can trigger the back gesture.
  useConsumeBackButton();

  async function saveSignature(context: ServiceContext, signatureSvg: string): Promise<void> {
    await signHandOver(context, session, signatureSvg);
    context.platform.haptics.playFeedback('success');
    useHandOverStore.setState({ isSigned: true });
  }

  return (
    <QueryScreen {...HEADER} query={termsQuery}>
      {({ customerName, statement }) => (
        <Screen {...HEADER}>
          <SignatureForm signerName={customerName} onSubmit={saveSignature}>
            <Text size="lg" weight="semibold" maxFontSizeMultiplier={1.4}>
              {statement}
            </Text>
          </SignatureForm>
        </Screen>
      )}
    </QueryScreen>
  );
}
