import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { verifyPin } from '@/services/hand-over/pin';
import { enterPin, insertTestPin } from '@tests/support/hand-over-steps';
import { openRoute, pressControls, renderApp } from '@tests/support/render-app';

test('changes the PIN after the current one is entered', async () => {
  const context = await renderApp();
  await insertTestPin(context);
  await openRoute('PinSettings');
  await pressControls('Change PIN');

  for (const pin of ['2468', '9753', '9753']) await enterPin(pin);

  await expect(verifyPin(context, '9753')).resolves.toBeUndefined();
});

test('names the platform’s way to pin the app', async () => {
  await renderApp();

  await openRoute('PinSettings');

  expect(screen.getByText(Platform.OS === 'ios' ? /Guided Access/ : /screen pinning/)).toBeOnTheScreen();
});
