import IconFileZip from '@tabler/icons-react-native/IconFileZip';
import type { ReactElement } from 'react';

import { ScrollBody } from '@/components/layouts/scroll-body';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/flex';
import { Notice } from '@/components/ui/notice';
import { SectionCard } from '@/components/ui/section-card';
import { Text } from '@/components/ui/text';
import type { Restore } from '@/hooks/use-restore';
import type { ArchivePreview } from '@/services/backup/restore-session';
import { formatDateTime } from '@/utils/format-date';

import { ArchiveContentsCard } from './archive-contents-card';
import { ArchiveErrorCard } from './archive-error-card';

interface RestorePreviewBodyProps {
  restore: Restore;
  fileName: string;
  preview: ArchivePreview;
}

export function RestorePreviewBody({ restore, fileName, preview }: RestorePreviewBodyProps): ReactElement {
  const isBackup = preview.kind === 'backup';

  return (
    <ScrollBody footer={<Button label={isBackup ? 'Restore' : 'Add changes'} onPress={restore.importFile} />}>
      <ArchiveErrorCard title="Nothing was changed" error={restore.error} />
      <SectionCard
        icon={IconFileZip}
        title={isBackup ? 'Backup' : 'Changes'}
        action={{ label: 'Change file', onPress: restore.chooseFile }}
      >
        <Column>
          <Text size="lg" weight="semibold">
            {formatDateTime(preview.createdAt)}
          </Text>
          <Text size="sm" color="secondaryText">
            {fileName}
          </Text>
        </Column>
        {preview.isPredecessorMissing && (
          <Notice
            tone="warning"
            message="An earlier file from that device hasn’t been opened here. Open it too, or send everything from that device."
          />
        )}
      </SectionCard>
      <ArchiveContentsCard contents={preview.contents} byteSize={preview.byteSize} />
    </ScrollBody>
  );
}
