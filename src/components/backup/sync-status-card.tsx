import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/flex';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useNow } from '@/hooks/use-now';
import type { SyncStatus } from '@/services/sync/sync-status';

import { formatRecentTime, SYNC_PROBLEM_TEXTS } from './status-text';

interface SyncStatusCardProps {
  status: SyncStatus;
  isSyncing: boolean;
}

export function SyncStatusCard({ status, isSyncing }: SyncStatusCardProps): ReactElement {
  const now = useNow();
  const problemText = status.problem && SYNC_PROBLEM_TEXTS[status.problem];

  return (
    <Card>
      <Row align="flex-start">
        <Column fill>
          <Text size="sm" color="secondaryText">
            Last synced
          </Text>
          <Text size="xl" weight="bold">
            {status.lastSuccessAt === null ? 'Not yet' : formatRecentTime(status.lastSuccessAt, now)}
          </Text>
        </Column>
        {isSyncing && <Badge label="Syncing" tone="active" />}
      </Row>
      {problemText && <Notice tone="warning" message={`${problemText.summary}. ${problemText.advice}`} />}
      {status.clockAheadMs > 0 && (
        <Notice
          tone="warning"
          message={`Your other device’s clock is about ${formatDistanceStrict(status.clockAheadMs, 0)} ahead of this one. Check the date and time on both, so that the latest change wins.`}
        />
      )}
    </Card>
  );
}
