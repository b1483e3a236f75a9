import type { ReactElement } from 'react';

import type { PaidFeature } from '@/domain/tier';

export type SettingsParamList = {
  Settings: undefined;
  BusinessProfile: undefined;
  Paywall: { feature?: PaidFeature } | undefined;
};

export function renderSettingsRoutes(): ReactElement {
  return <></>;
}
