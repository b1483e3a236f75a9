import IconCalendarWeek from '@tabler/icons-react-native/IconCalendarWeek';
import type { ReactElement } from 'react';

import { Screen } from '@/components/layouts/screen';
import { EmptyState } from '@/components/ui/empty-state';

export function WeekScreen(): ReactElement {
  return (
    <Screen title="Week">
      <EmptyState icon={IconCalendarWeek} title="No jobs this week" />
    </Screen>
  );
}
