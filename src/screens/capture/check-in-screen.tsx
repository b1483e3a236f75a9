import IconClipboardCheck from '@tabler/icons-react-native/IconClipboardCheck';
import type { ReactElement } from 'react';

import { CheckInWizard } from '@/components/capture/check-in-wizard';
import { QueryScreen } from '@/components/layouts/query-content';
import { Screen } from '@/components/layouts/screen';
import { EmptyState } from '@/components/ui/empty-state';
import { useCheckInQuery } from '@/hooks/use-report-draft';
import type { RootScreenProps } from '@/navigation/route-types';

export function CheckInScreen({ navigation, route }: RootScreenProps<'CheckIn'>): ReactElement {
  const { jobId } = route.params;
  const checkInQuery = useCheckInQuery(jobId);

  return (
    <QueryScreen title="Check-in" query={checkInQuery}>
      {(checkIn) =>
        checkIn ? (
          <CheckInWizard key={checkIn.draft.id} checkIn={checkIn} />
        ) : (
          <Screen title="Check-in">
            <EmptyState
              icon={IconClipboardCheck}
              title="No check-in in progress"
              message="Once a check-in is signed, it’s locked and can’t be edited."
              action={{ label: 'Open job', onPress: () => navigation.popTo('Job', { jobId }) }}
            />
          </Screen>
        )
      }
    </QueryScreen>
  );
}
