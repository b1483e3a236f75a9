import IconLock from '@tabler/icons-react-native/IconLock';
import { type ReactElement, useState } from 'react';

import { LargeBackButton } from '@/components/hand-over/large-back-button';
import { NewPinEntry } from '@/components/hand-over/new-pin-entry';
import { PinPrompt } from '@/components/hand-over/pin-prompt';
import { RecoveryCodeStep } from '@/components/hand-over/recovery-code-step';
import { QueryContent } from '@/components/layouts/query-content';
import { Screen } from '@/components/layouts/screen';
import { useHasPinQuery } from '@/hooks/use-pin';
import { useStartHandOver } from '@/hooks/use-start-hand-over';
import type { RootScreenProps } from '@/navigation/route-types';
import { showToast } from '@/stores/toast';

export function PinEditorScreen({ route, navigation }: RootScreenProps<'PinEditor'>): ReactElement {
  const session = route.params?.session;
  const hasPinQuery = useHasPinQuery();
  const startHandOver = useStartHandOver();
  const [isOwnerVerified, setIsOwnerVerified] = useState(false);
  const [recoveryCode, setRecoveryCode] = useState<string | null>(null);

  async function closeEditor(): Promise<void> {
    if (session) {
      await startHandOver(session);
      return;
    }

    showToast('PIN saved');
    navigation.goBack();
  }

  async function handleSaved(newRecoveryCode: string | null): Promise<void> {
    setIsOwnerVerified(true);

    if (newRecoveryCode) setRecoveryCode(newRecoveryCode);
    else await closeEditor();
  }

  function renderStep(hasPin: boolean): ReactElement {
    if (recoveryCode) return <RecoveryCodeStep code={recoveryCode} onDone={closeEditor} />;
    if (!hasPin || isOwnerVerified) return <NewPinEntry onSaved={handleSaved} />;

    return (
      <PinPrompt
        icon={IconLock}
        title="Enter your current PIN"
        message="Then choose a new one."
        onVerified={() => setIsOwnerVerified(true)}
      />
    );
  }

  return (
    <Screen title={session ? 'Before you hand it over' : 'New PIN'} headerLeading={<LargeBackButton />}>
      <QueryContent query={hasPinQuery}>{renderStep}</QueryContent>
    </Screen>
  );
}
