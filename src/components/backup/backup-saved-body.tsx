import type { ReactElement } from 'react';

import { ScrollBody } from '@/components/layouts/scroll-body';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import type { ExportedArchive } from '@/services/backup/export-archive';
import { formatCount } from '@/utils/format-text';

import { ArchiveContentsCard } from './archive-contents-card';
import { OutcomeCard } from './outcome-card';

interface BackupSavedBodyProps {
  backup: ExportedArchive;
  onDone(): void;
}

export function BackupSavedBody({ backup, onDone }: BackupSavedBodyProps): ReactElement {
  return (
    <ScrollBody footer={<Button label="Done" onPress={onDone} />}>
      <OutcomeCard title="Backup saved" message={backup.file.fileName}>
        {backup.missingFileCount > 0 && (
          <Notice
            tone="warning"
            message={`Left out ${formatCount(backup.missingFileCount, 'image')} that this device can’t read. Keep your older backups.`}
          />
        )}
      </OutcomeCard>
      <ArchiveContentsCard contents={backup.contents} byteSize={backup.byteSize} />
    </ScrollBody>
  );
}
