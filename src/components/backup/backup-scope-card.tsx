import IconArchive from '@tabler/icons-react-native/IconArchive';
import type { ReactElement } from 'react';

import { SectionCard } from '@/components/ui/section-card';
import { Text } from '@/components/ui/text';
import { useBackupSizeQuery } from '@/hooks/use-backup';
import { formatBytes } from '@/utils/format-bytes';

export function BackupScopeCard(): ReactElement {
  const byteSize = useBackupSizeQuery().data;
  const sizeText = byteSize !== undefined && (
    <Text size="sm" color="secondaryText">
      About {formatBytes(byteSize)}
    </Text>
  );

  return (
    <SectionCard icon={IconArchive} title="What’s saved" trailing={sizeText}>
      <Text>Every customer, job, signed report, photo, invoice and price, in one file.</Text>
      <Text size="sm" color="secondaryText">
        Keep it somewhere other than this device, like your cloud drive or a computer.
      </Text>
    </SectionCard>
  );
}
