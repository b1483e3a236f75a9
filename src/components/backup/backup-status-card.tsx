import type { ReactElement } from 'react';

import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/flex';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useNow } from '@/hooks/use-now';
import { type BackupStatus, isBackupDue } from '@/services/backup/backup-status';
import { formatDate } from '@/utils/format-date';

import { formatRecentTime } from './status-text';

export function BackupStatusCard({ status }: { status: BackupStatus }): ReactElement {
  const now = useNow();

  return (
    <Card>
      <Column>
        <Text size="sm" color="secondaryText">
          Last backup
        </Text>
        <Text size="xl" weight="bold">
          {status.lastBackupAt === null ? 'None yet' : formatRecentTime(status.lastBackupAt, now)}
        </Text>
      </Column>
      {status.uncopiedSince !== null && (
        <Notice
          tone={isBackupDue(status, now) ? 'warning' : 'info'}
          message={`Your work since ${formatDate(status.uncopiedSince)} is only on this device.`}
        />
      )}
    </Card>
  );
}
