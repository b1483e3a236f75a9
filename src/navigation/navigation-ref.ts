import { createNavigationContainerRef } from '@react-navigation/native';

import type { PaidFeature } from '@/domain/tier';

import type { RootParamList } from './route-types';

/** For navigation from outside a screen. */
export const navigationRef = createNavigationContainerRef<RootParamList>();

export function openPaywall(feature: PaidFeature): void {
  navigationRef.navigate('Paywall', { feature });
}
