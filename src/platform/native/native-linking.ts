import { openSettings, openURL } from 'expo-linking';
import { Platform } from 'react-native';

import type { Linking } from '@/platform/linking';

// canOpenURL is not consulted: on Android it is false for any scheme that the manifest does not declare.
export const nativeLinking: Linking = {
  async openUrl(url) {
    await openURL(url);
  },

  async openMap(address) {
    const query = encodeURIComponent(address);

    try {
      await openURL(Platform.OS === 'ios' ? `https://maps.apple.com/?q=${query}` : `geo:0,0?q=${query}`);
    } catch {
      await openURL(`https://www.google.com/maps/search/?api=1&query=${query}`);
    }
  },

  openAppSettings: () => openSettings(),
};
