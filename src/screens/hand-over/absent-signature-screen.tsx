import { CommonActions } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AbsentSignatureForm } from '@/components/hand-over/absent-signature-form';
import { LargeBackButton } from '@/components/hand-over/large-back-button';
import { QueryScreen } from '@/components/layouts/query-content';
import { Screen } from '@/components/layouts/screen';
import { useOfferReport } from '@/hooks/use-hand-over';
import { useSettingsQuery } from '@/hooks/use-settings';
import { getRoutesAfterSigning } from '@/navigation/return-routes';
import type { RootScreenProps } from '@/navigation/route-types';

const HEADER = { title: 'Sign in your own name', headerLeading: <LargeBackButton /> };

export function AbsentSignatureScreen({
  route,
  navigation,
}: RootScreenProps<'AbsentSignature'>): ReactElement {
  const { jobId, reportId, phase } = route.params;
  const settingsQuery = useSettingsQuery();
  const offerReport = useOfferReport();

  function returnToJob(): void {
    const routes = getRoutesAfterSigning(navigation.getState().routes, jobId);

    navigation.dispatch(CommonActions.reset({ index: routes.length - 1, routes }));
    offerReport(reportId, phase);
  }

  return (
    <QueryScreen {...HEADER} query={settingsQuery}>
      {({ ownerName }) => (
        <Screen {...HEADER}>
          <AbsentSignatureForm
            reportId={reportId}
            phase={phase}
            defaultName={ownerName}
            onSigned={returnToJob}
          />
        </Screen>
      )}
    </QueryScreen>
  );
}
