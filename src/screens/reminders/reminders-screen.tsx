import IconBell from '@tabler/icons-react-native/IconBell';
import type { ReactElement } from 'react';

import { Screen } from '@/components/layouts/screen';
import { EmptyState } from '@/components/ui/empty-state';

export function RemindersScreen(): ReactElement {
  return (
    <Screen title="Reminders">
      <EmptyState icon={IconBell} title="Nobody is due" />
    </Screen>
  );
}
