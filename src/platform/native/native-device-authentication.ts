import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import type { DeviceAuthentication } from '@/platform/device-authentication';

export const nativeDeviceAuthentication: DeviceAuthentication = {
  isAvailable: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  authenticateOwner: async (promptMessage) => (await authenticateAsync({ promptMessage })).success,
};
