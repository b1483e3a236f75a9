import IconLock from '@tabler/icons-react-native/IconLock';
import IconSignature from '@tabler/icons-react-native/IconSignature';
import type { ReactElement } from 'react';

import { Screen } from '@/components/layouts/screen';
import { ScrollBody } from '@/components/layouts/scroll-body';
import { QuoteReview } from '@/components/quotes/quote-review';
import { ReportReview } from '@/components/report/report-review';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import type { HandOverScreenProps } from '@/navigation/hand-over-route-types';

export function HandOverReviewScreen({
  route,
  navigation,
}: HandOverScreenProps<'HandOverReview'>): ReactElement {
  const { session } = route.params;

  const unlockButton = (
    <IconButton
      icon={IconLock}
      label="Unlock"
      size="large"
      onPress={() => navigation.navigate('HandOverUnlock', { session })}
    />
  );
  const signButton = (
    <Button
      label="Looks right — sign"
      icon={IconSignature}
      size="large"
      onPress={() => navigation.navigate('HandOverSignature', { session })}
    />
  );

  return (
    <Screen
      title={session.kind === 'quote' ? 'Review your quote' : 'Review your vehicle'}
      headerLeading={unlockButton}
    >
      <ScrollBody footer={signButton}>
        {session.kind === 'quote' ? (
          <QuoteReview quoteId={session.quoteId} />
        ) : (
          <ReportReview
            reportId={session.reportId}
            phase={session.phase}
            onOpenPhoto={(selection) => navigation.navigate('HandOverPhotos', selection)}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
