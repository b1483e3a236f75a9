import type { ReactElement } from 'react';

import { Screen } from '@/components/layouts/screen';
import { ScrollBody } from '@/components/layouts/scroll-body';
import { PaidFeaturesCard } from '@/components/tier/paid-features-card';
import { PlanOffer } from '@/components/tier/plan-offer';
import { formatPaidPeriod } from '@/components/tier/subscription-card';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { usePurchasePlan, useRestorePurchase } from '@/hooks/use-billing';
import type { MutationOutcome } from '@/hooks/use-service-mutation';
import type { RootScreenProps } from '@/navigation/route-types';
import { useEntitlementStore } from '@/stores/entitlement-store';
import { showToast } from '@/stores/toast';

export function PaywallScreen({ navigation, route }: RootScreenProps<'Paywall'>): ReactElement {
  const { entitlement, tier } = useEntitlementStore();
  const purchasePlan = usePurchasePlan();
  const restorePurchase = useRestorePurchase();

  function closeOnSuccess({ isSuccess }: MutationOutcome<void>): void {
    if (!isSuccess) return;

    showToast('Curbshine Pro is on');
    // The user can leave while a slow store answers.
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen title="Curbshine Pro">
      {tier === 'pro' ? (
        <ScrollBody footer={<Button label="Done" onPress={() => navigation.goBack()} />}>
          <PaidFeaturesCard title="You have Pro" message={formatPaidPeriod(entitlement)} />
          {entitlement.expiresAt !== undefined && (
            <Notice message="Change or cancel your plan under Subscriptions in your app store account." />
          )}
        </ScrollBody>
      ) : (
        <PlanOffer
          feature={route.params?.feature}
          onPurchase={(planId) => purchasePlan.run(planId).then(closeOnSuccess)}
          onRestore={() => restorePurchase.run().then(closeOnSuccess)}
        />
      )}
    </Screen>
  );
}
