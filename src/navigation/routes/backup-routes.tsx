import type { ReactElement } from 'react';

export type BackupParamList = {
  Backup: undefined;
  RestoreBackup: undefined;
  Sync: undefined;
};

export function renderBackupRoutes(): ReactElement {
  return <></>;
}
