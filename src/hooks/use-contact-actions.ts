import { buildTelUrl } from '@/domain/dial-string';
import { UserFacingError } from '@/domain/errors';

import { type ServiceMutation, useServiceMutation } from './use-service-mutation';

export function useOpenMap(): ServiceMutation<string> {
  return useServiceMutation(({ platform }, address: string) => platform.linking.openMap(address), {
    errorMessage: 'Couldn’t open a maps app.',
    isReadOnly: true,
  });
}

export function useCallPhone(): ServiceMutation<string> {
  return useServiceMutation(({ platform }, phone: string) => platform.linking.openUrl(buildTelUrl(phone)), {
    errorMessage: 'This device can’t make calls.',
    isReadOnly: true,
  });
}

/** Opens an empty text to a phone number. */
export function useOpenTextComposer(): ServiceMutation<string> {
  return useServiceMutation(
    async ({ platform }, phone: string) => {
      const result = await platform.messaging.composeText({ phone, body: '' });
      if (result === 'unavailable')
        throw new UserFacingError('composeText returned unavailable', 'This device can’t send texts.');
    },
    { errorMessage: 'Couldn’t open your messages app.', isReadOnly: true },
  );
}
