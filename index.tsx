import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { App } from '@/app';
import { createNativePlatform } from '@/platform/native/create-native-platform';

const platform = createNativePlatform();

function ReleaseApp(): ReactElement {
  return <App platform={platform} />;
}

void preventAutoHideAsync();
registerRootComponent(ReleaseApp);
