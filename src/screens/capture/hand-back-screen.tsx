import IconClipboardCheck from '@tabler/icons-react-native/IconClipboardCheck';
import type { ReactElement } from 'react';

import { AnglesStep } from '@/components/capture/angles-step';
import { SigningButtons } from '@/components/capture/signing-buttons';
import { QueryScreen } from '@/components/layouts/query-content';
import { Screen } from '@/components/layouts/screen';
import { EmptyState } from '@/components/ui/empty-state';
import { useHandBackQuery } from '@/hooks/use-report-draft';
import type { RootScreenProps } from '@/navigation/route-types';
import type { OpenHandBack } from '@/services/capture/load-hand-back';

export function HandBackScreen({ navigation, route }: RootScreenProps<'HandBack'>): ReactElement {
  const { jobId } = route.params;
  const handBackQuery = useHandBackQuery(jobId);

  function renderHandBack({ reportId, body, checkInPhotos, handBackPhotos }: OpenHandBack): ReactElement {
    return (
      <AnglesStep
        series={{ reportId, phase: 'out', body, photos: handBackPhotos, checkInPhotos }}
        completeFooter={
          <SigningButtons
            jobId={jobId}
            reportId={reportId}
            phase="handBack"
            onBack={() => navigation.pop()}
          />
        }
        onBack={() => navigation.pop()}
      />
    );
  }

  return (
    <QueryScreen title="Hand-back" query={handBackQuery}>
      {(handBack) =>
        handBack ? (
          renderHandBack(handBack)
        ) : (
          <Screen title="Hand-back">
            <EmptyState
              icon={IconClipboardCheck}
              title="Nothing to hand back"
              message="A hand-back follows a signed check-in, and is locked once it’s signed too."
              action={{ label: 'Open job', onPress: () => navigation.popTo('Job', { jobId }) }}
            />
          </Screen>
        )
      }
    </QueryScreen>
  );
}
