import IconSun from '@tabler/icons-react-native/IconSun';
import type { ReactElement } from 'react';

import { Screen } from '@/components/layouts/screen';
import { EmptyState } from '@/components/ui/empty-state';

export function TodayScreen(): ReactElement {
  return (
    <Screen title="Today">
      <EmptyState icon={IconSun} title="No jobs today" />
    </Screen>
  );
}
