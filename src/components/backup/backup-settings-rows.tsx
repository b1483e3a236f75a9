import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/badge';
import { ListRow } from '@/components/ui/list-row';
import { useBackupStatusQuery } from '@/hooks/use-backup';
import { useNow } from '@/hooks/use-now';
import { useSyncStatusQuery } from '@/hooks/use-sync';
import { useRootNavigation } from '@/navigation/use-root-navigation';

import { describeBackupStatus, describeSyncStatus } from './status-text';

export function BackupSettingsRows(): ReactElement {
  const navigation = useRootNavigation();
  const backupStatus = useBackupStatusQuery().data;
  const syncStatus = useSyncStatusQuery().data;
  const now = useNow();

  return (
    <>
      <ListRow
        title="Back up"
        subtitle={backupStatus && describeBackupStatus(backupStatus, now)}
        onPress={() => navigation.navigate('Backup')}
      />
      <ListRow
        title="Restore a backup"
        subtitle="From a file you saved"
        onPress={() => navigation.navigate('RestoreBackup')}
      />
      <ListRow
        title="Sync"
        subtitle={syncStatus && describeSyncStatus(syncStatus, now)}
        trailing={syncStatus?.problem ? <Badge label="Check" tone="warning" /> : undefined}
        onPress={() => navigation.navigate('Sync')}
      />
    </>
  );
}
