import { openSettings, openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { nativeLinking } from './native-linking';

jest.mock('expo-linking', () => ({ openURL: jest.fn(), openSettings: jest.fn() }));
jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));

beforeEach(() => jest.resetAllMocks());

test.each([
  ['ios', 'https://maps.apple.com/?q=5th%20%26%20Main%20%232'],
  ['android', 'geo:0,0?q=5th%20%26%20Main%20%232'],
])('opens the maps app of %s with the encoded address', async (operatingSystem, expectedUrl) => {
  Platform.OS = operatingSystem;

  await nativeLinking.openMap('5th & Main #2');

  expect(openURL.mock.calls).toEqual([[expectedUrl]]);
});

test('opens a web map when no app handles the geo: scheme', async () => {
  Platform.OS = 'android';
  openURL.mockRejectedValueOnce(new Error('No Activity found to handle Intent'));

  await nativeLinking.openMap('90 Mill Road');

  expect(openURL).toHaveBeenLastCalledWith(
    'https://www.google.com/maps/search/?api=1&query=90%20Mill%20Road',
  );
});

test('rejects when no app handles a URL', async () => {
  openURL.mockRejectedValue(new Error('Unable to open URL'));

  await expect(nativeLinking.openUrl('tel:5125550110')).rejects.toThrow('Unable to open URL');
});

test('opens the app’s page in the system settings', async () => {
  await nativeLinking.openAppSettings();

  expect(openSettings).toHaveBeenCalledTimes(1);
});
