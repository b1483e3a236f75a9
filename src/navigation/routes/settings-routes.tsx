import type { ReactElement } from 'react';

import type { PaidFeature } from '@/domain/tier';
import { RootStack } from '@/navigation/root-stack';
import { PaywallScreen } from '@/screens/settings/paywall-screen';

export type SettingsParamList = {
  Settings: undefined;
  BusinessProfile: undefined;
  Paywall: { feature?: PaidFeature } | undefined;
};

export function renderSettingsRoutes(): ReactElement {
  return <RootStack.Screen name="Paywall" component={PaywallScreen} />;
}
