import IconRocket from '@tabler/icons-react-native/IconRocket';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/flex';
import { ListRow } from '@/components/ui/list-row';
import { SectionCard } from '@/components/ui/section-card';
import { StepCircle } from '@/components/ui/step-indicator';
import { useDismissSetup, useSetupProgressQuery } from '@/hooks/use-settings';
import { useRootNavigation } from '@/navigation/use-root-navigation';

export function SetupCard(): ReactElement | null {
  const navigation = useRootNavigation();
  const { data: progress } = useSetupProgressQuery();
  const dismissSetup = useDismissSetup();

  if (!progress) return null;

  const steps = [
    { title: 'Add your business details', routeName: 'BusinessProfile', isDone: progress.hasProfile },
    { title: 'Set your prices', routeName: 'Packages', isDone: progress.hasOwnPrices },
    { title: 'Add your payment links', routeName: 'PaymentLinks', isDone: progress.hasPaymentLink },
  ] as const;

  return (
    <SectionCard
      icon={IconRocket}
      title="Make it yours"
      action={{ label: 'Dismiss', onPress: () => dismissSetup.run() }}
    >
      <Column>
        {steps.map(({ title, routeName, isDone }, index) => (
          <ListRow
            key={routeName}
            title={title}
            accessibilityHint={isDone ? 'Done' : undefined}
            leading={<StepCircle stepNumber={index + 1} state={isDone ? 'done' : 'upcoming'} />}
            onPress={() => navigation.navigate(routeName)}
          />
        ))}
      </Column>
      <Button
        label="Restore a backup"
        variant="outline"
        onPress={() => navigation.navigate('RestoreBackup')}
      />
    </SectionCard>
  );
}
