import { type ReactElement, useState } from 'react';

import { QueryContent } from '@/components/layouts/query-content';
import { ScrollBody } from '@/components/layouts/scroll-body';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/flex';
import { Notice } from '@/components/ui/notice';
import { OptionRow } from '@/components/ui/option-row';
import { Text } from '@/components/ui/text';
import { FREE_CHECK_INS_PER_MONTH, type PaidFeature } from '@/domain/tier';
import { usePlansQuery } from '@/hooks/use-billing';
import type { Plan, PlanId } from '@/platform/billing';

import { PaidFeaturesCard } from './paid-features-card';

interface PlanOfferProps {
  feature: PaidFeature | undefined;
  onPurchase(planId: PlanId): Promise<void>;
  onRestore(): Promise<void>;
}

const HEADLINES: Record<PaidFeature, string> = {
  unlimitedJobs: `You’ve used this month’s ${FREE_CHECK_INS_PER_MONTH} free check-ins`,
  branding: 'Put your brand on it',
  csvExport: 'Export your revenue',
  textAll: 'Text everyone who’s due',
  customWaiver: 'Use your own waiver',
};

const PLAN_TEXTS: Record<PlanId, { title: string; subtitle: string; terms: string }> = {
  monthly: { title: 'Monthly', subtitle: 'Billed each month', terms: 'a month. Renews until you cancel.' },
  yearly: { title: 'Yearly', subtitle: 'Billed each year', terms: 'a year. Renews until you cancel.' },
  lifetime: { title: 'One-time purchase', subtitle: 'Pay once and keep it', terms: 'once. Nothing renews.' },
};

function PurchaseAction({
  plan,
  onPurchase,
}: { plan: Plan } & Pick<PlanOfferProps, 'onPurchase'>): ReactElement {
  const hasTrial = plan.trialDays > 0;
  const terms = `${plan.priceText} ${PLAN_TEXTS[plan.id].terms}`;

  return (
    <>
      <Button
        label={hasTrial ? `Start ${plan.trialDays}-day free trial` : 'Get Curbshine Pro'}
        onPress={() => onPurchase(plan.id)}
      />
      <Text size="sm" color="secondaryText" align="center">
        {hasTrial ? `Then ${terms}` : terms}
      </Text>
    </>
  );
}

export function PlanOffer({ feature, onPurchase, onRestore }: PlanOfferProps): ReactElement {
  const plansQuery = usePlansQuery();
  const [selectedPlanId, setSelectedPlanId] = useState<PlanId>('yearly');
  const selectedPlan = plansQuery.data?.find((plan) => plan.id === selectedPlanId) ?? plansQuery.data?.[0];

  return (
    <ScrollBody footer={selectedPlan && <PurchaseAction plan={selectedPlan} onPurchase={onPurchase} />}>
      <PaidFeaturesCard
        title={feature ? HEADLINES[feature] : 'Cover every job'}
        message="Your records always open and back up, with or without Pro."
      />
      <QueryContent query={plansQuery}>
        {(plans) => (
          <Column role="radiogroup" accessibilityLabel="Plan" gap="sm">
            {plans.length === 0 && (
              <Notice message="Purchases aren’t available in this version of Curbshine." />
            )}
            {plans.map((plan) => (
              <OptionRow
                key={plan.id}
                role="radio"
                title={PLAN_TEXTS[plan.id].title}
                subtitle={
                  plan.trialDays > 0 ? `First ${plan.trialDays} days free` : PLAN_TEXTS[plan.id].subtitle
                }
                value={plan.priceText}
                isSelected={plan === selectedPlan}
                onPress={() => setSelectedPlanId(plan.id)}
              />
            ))}
          </Column>
        )}
      </QueryContent>
      <Button label="Restore purchase" variant="link" onPress={onRestore} />
    </ScrollBody>
  );
}
