import type { ReactElement } from 'react';

import { RootStack } from '@/navigation/root-stack';
import { BackupScreen } from '@/screens/backup/backup-screen';
import { RestoreBackupScreen } from '@/screens/backup/restore-backup-screen';
import { SyncScreen } from '@/screens/backup/sync-screen';

export type BackupParamList = {
  Backup: undefined;
  /** Imports any archive; `isReceivingChanges` changes only the title. */
  RestoreBackup: { isReceivingChanges: boolean } | undefined;
  Sync: undefined;
};

export function renderBackupRoutes(): ReactElement {
  return (
    <>
      <RootStack.Screen name="Backup" component={BackupScreen} />
      <RootStack.Screen name="RestoreBackup" component={RestoreBackupScreen} />
      <RootStack.Screen name="Sync" component={SyncScreen} />
    </>
  );
}
