import type { ReactElement } from 'react';

import { ScrollBody } from '@/components/layouts/scroll-body';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import type { MergeResult } from '@/services/archive/merge-archive';
import type { ArchivePreview } from '@/services/backup/restore-session';

import { ArchiveContentsCard } from './archive-contents-card';
import { DuplicateNumbersCard } from './duplicate-numbers-card';
import { OutcomeCard } from './outcome-card';

interface RestoreDoneBodyProps {
  preview: ArchivePreview;
  result: MergeResult;
  onDone(): void;
}

export function RestoreDoneBody({ preview, result, onDone }: RestoreDoneBodyProps): ReactElement {
  return (
    <ScrollBody footer={<Button label="Done" onPress={onDone} />}>
      <OutcomeCard
        title={preview.kind === 'backup' ? 'Backup restored' : 'Changes added'}
        message={
          result.writtenCount > 0
            ? 'The file is now combined with the work on this device.'
            : 'This device already had every record in the file.'
        }
      />
      <ArchiveContentsCard contents={preview.contents} byteSize={preview.byteSize} />
      <DuplicateNumbersCard />
      {preview.kind === 'backup' && (
        <Notice message="New device? Sync, the calendar switch and your hand-over PIN aren’t in a backup, so set them again in Settings." />
      )}
    </ScrollBody>
  );
}
