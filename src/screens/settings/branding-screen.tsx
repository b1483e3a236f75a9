import type { ReactElement } from 'react';

import { QueryScreen } from '@/components/layouts/query-content';
import { BrandingForm } from '@/components/settings/branding-form';
import { LetterheadPreview } from '@/components/settings/letterhead-preview';
import { LockedFeature } from '@/components/tier/locked-feature';
import { useSettingsQuery } from '@/hooks/use-settings';
import { useHasFeature } from '@/hooks/use-tier';

const LOCKED_MESSAGE =
  'With Pro, your PDFs carry your logo and color like this, without the “Made with Curbshine” line.';

export function BrandingScreen(): ReactElement {
  const settingsQuery = useSettingsQuery();
  const hasBranding = useHasFeature('branding');

  return (
    <QueryScreen title="Logo and color" query={settingsQuery}>
      {(settings) =>
        hasBranding ? (
          <BrandingForm settings={settings} />
        ) : (
          <LockedFeature title="Logo and color" feature="branding" message={LOCKED_MESSAGE}>
            <LetterheadPreview settings={settings} />
          </LockedFeature>
        )
      }
    </QueryScreen>
  );
}
