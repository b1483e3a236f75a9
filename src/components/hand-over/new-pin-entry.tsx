import IconLock from '@tabler/icons-react-native/IconLock';
import { type ReactElement, useState } from 'react';

import { UserFacingError } from '@/domain/errors';
import { PIN_LENGTH } from '@/domain/pin';
import { savePin } from '@/services/hand-over/pin';
import type { ServiceContext } from '@/services/service-context';

import { DigitEntry } from './digit-entry';

/** Takes a new PIN twice and saves it. */
export function NewPinEntry({ onSaved }: { onSaved(recoveryCode: string | null): unknown }): ReactElement {
  const [firstPin, setFirstPin] = useState<string | null>(null);

  async function submitPin(context: ServiceContext, pin: string): Promise<void> {
    if (firstPin === null) {
      setFirstPin(pin);
      return;
    }

    if (pin !== firstPin) {
      setFirstPin(null);
      throw new UserFacingError('pin differs from firstPin', 'Those didn’t match. Start again.');
    }

    await onSaved(await savePin(context, pin));
  }

  return (
    <DigitEntry
      icon={IconLock}
      title={firstPin === null ? `Choose a ${PIN_LENGTH}-digit PIN` : 'Enter it once more'}
      message="It keeps customers out of the rest of Curbshine while they sign."
      digitCount={PIN_LENGTH}
      onComplete={submitPin}
    />
  );
}
