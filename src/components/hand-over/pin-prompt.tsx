import IconKey from '@tabler/icons-react-native/IconKey';
import { type ReactElement, useState } from 'react';

import { PIN_LENGTH, RECOVERY_CODE_LENGTH } from '@/domain/pin';
import { SECONDS_PER_MINUTE } from '@/domain/time-units';
import { usePinDelaySeconds } from '@/hooks/use-pin';
import type { OwnerProof } from '@/services/hand-over/hand-over-session';
import { startPinRecovery, verifyPin, verifyRecoveryCode } from '@/services/hand-over/pin';
import type { ServiceContext } from '@/services/service-context';
import { formatCount } from '@/utils/format-text';

import { DigitEntry, type DigitEntryHeading } from './digit-entry';

interface PinPromptProps extends DigitEntryHeading {
  /** A rejection is shown above the keypad. */
  onVerified(proof: OwnerProof): unknown;
}

function formatDelay(delaySeconds: number): string {
  if (delaySeconds < SECONDS_PER_MINUTE) return formatCount(delaySeconds, 'second');

  return formatCount(Math.ceil(delaySeconds / SECONDS_PER_MINUTE), 'minute');
}

/** Asks for the PIN, and offers recovery when it is forgotten. */
export function PinPrompt({ onVerified, ...heading }: PinPromptProps): ReactElement {
  const delaySeconds = usePinDelaySeconds();
  const [isEnteringRecoveryCode, setIsEnteringRecoveryCode] = useState(false);

  async function submitPin(context: ServiceContext, pin: string): Promise<void> {
    await verifyPin(context, pin);
    await onVerified('pin');
  }

  async function submitRecoveryCode(context: ServiceContext, code: string): Promise<void> {
    await verifyRecoveryCode(context, code);
    await onVerified('recovery');
  }

  async function recoverPin(context: ServiceContext): Promise<void> {
    if ((await startPinRecovery(context)) === 'verified') await onVerified('recovery');
    else setIsEnteringRecoveryCode(true);
  }

  if (isEnteringRecoveryCode) {
    return (
      <DigitEntry
        key="recoveryCode"
        icon={IconKey}
        title="Enter your recovery code"
        message="It was shown when you chose your PIN."
        digitCount={RECOVERY_CODE_LENGTH}
        onComplete={submitRecoveryCode}
        cornerAction={{ label: 'Use PIN', onPress: () => setIsEnteringRecoveryCode(false) }}
      />
    );
  }

  return (
    <DigitEntry
      key="pin"
      {...heading}
      digitCount={PIN_LENGTH}
      onComplete={submitPin}
      cornerAction={{ label: 'Forgot PIN', onPress: recoverPin }}
      blockedMessage={delaySeconds > 0 ? `Too many tries. Wait ${formatDelay(delaySeconds)}.` : undefined}
    />
  );
}
