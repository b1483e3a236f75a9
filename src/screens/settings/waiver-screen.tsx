import IconFileText from '@tabler/icons-react-native/IconFileText';
import type { ReactElement } from 'react';

import { QueryScreen } from '@/components/layouts/query-content';
import { WaiverForm } from '@/components/settings/waiver-form';
import { LockedFeature } from '@/components/tier/locked-feature';
import { SectionCard } from '@/components/ui/section-card';
import { Text } from '@/components/ui/text';
import { DEFAULT_WAIVER_TEXT } from '@/constants/legal-text';
import { useSettingsQuery } from '@/hooks/use-settings';
import { useHasFeature } from '@/hooks/use-tier';

const LOCKED_MESSAGE = 'Customers sign this at check-in. With Pro you can write your own.';
const LAPSED_MESSAGE = 'Customers sign this at check-in. Your own wording is saved and comes back with Pro.';

export function WaiverScreen(): ReactElement {
  const settingsQuery = useSettingsQuery();
  const hasCustomWaiver = useHasFeature('customWaiver');

  return (
    <QueryScreen title="Waiver" query={settingsQuery}>
      {({ customWaiverText }) =>
        hasCustomWaiver ? (
          <WaiverForm customWaiverText={customWaiverText} />
        ) : (
          <LockedFeature
            title="Waiver"
            feature="customWaiver"
            message={customWaiverText ? LAPSED_MESSAGE : LOCKED_MESSAGE}
          >
            <SectionCard icon={IconFileText} title="Standard wording">
              <Text>{DEFAULT_WAIVER_TEXT}</Text>
            </SectionCard>
          </LockedFeature>
        )
      }
    </QueryScreen>
  );
}
