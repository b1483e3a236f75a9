import { authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';

import { nativeDeviceAuthentication } from './native-device-authentication';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

test.each([
  ['no screen lock', 0, false],
  ['only a passcode', 1, true],
  ['biometrics', 3, true],
])('reports availability with %s', async (_name, level, expectedAvailability) => {
  getEnrolledLevelAsync.mockResolvedValue(level);

  expect(await nativeDeviceAuthentication.isAvailable()).toBe(expectedAvailability);
});

test.each([
  [{ success: true }, true],
  [{ success: false, error: 'user_cancel' }, false],
])('maps the result %o to %s', async (result, expectedResult) => {
  authenticateAsync.mockResolvedValue(result);

  expect(await nativeDeviceAuthentication.authenticateOwner('Reset your PIN')).toBe(expectedResult);
});
