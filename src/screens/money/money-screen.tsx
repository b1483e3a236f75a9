import IconCash from '@tabler/icons-react-native/IconCash';
import type { ReactElement } from 'react';

import { Screen } from '@/components/layouts/screen';
import { EmptyState } from '@/components/ui/empty-state';

export function MoneyScreen(): ReactElement {
  return (
    <Screen title="Money">
      <EmptyState icon={IconCash} title="No payments yet" />
    </Screen>
  );
}
