import IconSparkles from '@tabler/icons-react-native/IconSparkles';
import type { ReactElement, ReactNode } from 'react';

import { Screen } from '@/components/layouts/screen';
import { ScrollBody } from '@/components/layouts/scroll-body';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import type { PaidFeature } from '@/domain/tier';
import { openPaywall } from '@/navigation/navigation-ref';

interface LockedFeatureProps {
  title: string;
  feature: PaidFeature;
  message: string;
  /** A read-only view of the setting. */
  children: ReactNode;
}

/** What the free tier sees in place of a paid setting's form. */
export function LockedFeature({ title, feature, message, children }: LockedFeatureProps): ReactElement {
  return (
    <Screen title={title}>
      <ScrollBody
        footer={<Button label="Unlock with Pro" icon={IconSparkles} onPress={() => openPaywall(feature)} />}
      >
        {children}
        <Notice message={message} />
      </ScrollBody>
    </Screen>
  );
}
