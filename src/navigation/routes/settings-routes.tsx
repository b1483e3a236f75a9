import type { ReactElement } from 'react';

import type { PaidFeature } from '@/domain/tier';
import { RootStack } from '@/navigation/root-stack';
import { AboutScreen } from '@/screens/settings/about-screen';
import { BrandingScreen } from '@/screens/settings/branding-screen';
import { BusinessProfileScreen } from '@/screens/settings/business-profile-screen';
import { InvoicingScreen } from '@/screens/settings/invoicing-screen';
import { PaywallScreen } from '@/screens/settings/paywall-screen';
import { SettingsScreen } from '@/screens/settings/settings-screen';
import { WaiverScreen } from '@/screens/settings/waiver-screen';

export type SettingsParamList = {
  Settings: undefined;
  BusinessProfile: undefined;
  Branding: undefined;
  Invoicing: undefined;
  Waiver: undefined;
  About: undefined;
  Paywall: { feature?: PaidFeature } | undefined;
};

export function renderSettingsRoutes(): ReactElement {
  return (
    <>
      <RootStack.Screen name="Settings" component={SettingsScreen} />
      <RootStack.Screen name="BusinessProfile" component={BusinessProfileScreen} />
      {/* The swipe-back gesture would take over a drag on the color picker. */}
      <RootStack.Screen name="Branding" component={BrandingScreen} options={{ gestureEnabled: false }} />
      <RootStack.Screen name="Invoicing" component={InvoicingScreen} />
      <RootStack.Screen name="Waiver" component={WaiverScreen} />
      <RootStack.Screen name="About" component={AboutScreen} />
      <RootStack.Screen name="Paywall" component={PaywallScreen} />
    </>
  );
}
