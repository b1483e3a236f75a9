import type { ReactElement } from 'react';

import { QueryScreen } from '@/components/layouts/query-content';
import { BusinessProfileForm } from '@/components/settings/business-profile-form';
import { useSettingsQuery } from '@/hooks/use-settings';

export function BusinessProfileScreen(): ReactElement {
  const settingsQuery = useSettingsQuery();

  return (
    <QueryScreen title="Business profile" query={settingsQuery}>
      {(settings) => <BusinessProfileForm settings={settings} />}
    </QueryScreen>
  );
}
