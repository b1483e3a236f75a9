import IconShieldExclamation from '@tabler/icons-react-native/IconShieldExclamation';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { useBackupStatusQuery } from '@/hooks/use-backup';
import { useNow } from '@/hooks/use-now';
import { useRootNavigation } from '@/navigation/use-root-navigation';
import { isBackupDue } from '@/services/backup/backup-status';
import { formatDate } from '@/utils/format-date';

/** Suggests a backup once work more than a week old exists only on this device. */
export function BackupReminderCard(): ReactElement | null {
  const navigation = useRootNavigation();
  const status = useBackupStatusQuery().data;
  const now = useNow();

  if (!status?.uncopiedSince || !isBackupDue(status, now)) return null;

  return (
    <Card variant="row">
      <ListRow
        leading={<Icon icon={IconShieldExclamation} size={24} color="warningText" />}
        title="Time to back up"
        subtitle={`Your work since ${formatDate(status.uncopiedSince)} is only on this device.`}
        onPress={() => navigation.navigate('Backup')}
      />
    </Card>
  );
}
