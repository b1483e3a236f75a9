import IconPhoto from '@tabler/icons-react-native/IconPhoto';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/flex';
import { SectionCard } from '@/components/ui/section-card';
import { usePickLogo, useRemoveLogo } from '@/hooks/use-settings';
import { confirmAction } from '@/stores/dialog-store';

export function LogoCard({ hasLogo }: { hasLogo: boolean }): ReactElement {
  const pickLogo = usePickLogo();
  const removeLogo = useRemoveLogo();

  async function confirmRemoval(): Promise<void> {
    if (await confirmAction({ title: 'Remove your logo?', confirmLabel: 'Remove', isDestructive: true }))
      await removeLogo.run();
  }

  return (
    <SectionCard icon={IconPhoto} title="Logo">
      <Row align="stretch">
        {hasLogo && <Button fill label="Remove logo" variant="outline" onPress={confirmRemoval} />}
        <Button
          fill
          label={hasLogo ? 'Change logo' : 'Choose logo'}
          variant="outline"
          onPress={() => pickLogo.run()}
        />
      </Row>
    </SectionCard>
  );
}
