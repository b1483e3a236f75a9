import IconFolder from '@tabler/icons-react-native/IconFolder';
import IconRefresh from '@tabler/icons-react-native/IconRefresh';
import type { ReactElement } from 'react';

import { ArchiveErrorCard } from '@/components/backup/archive-error-card';
import { ArchiveProgressBody } from '@/components/backup/archive-progress-body';
import { DuplicateNumbersCard } from '@/components/backup/duplicate-numbers-card';
import { SendChangesCard } from '@/components/backup/send-changes-card';
import { SyncDirectoryCard } from '@/components/backup/sync-directory-card';
import { SyncStatusCard } from '@/components/backup/sync-status-card';
import { DetailLayout } from '@/components/layouts/detail-layout';
import { Screen } from '@/components/layouts/screen';
import { Button } from '@/components/ui/button';
import { useSendChanges } from '@/hooks/use-send-changes';
import { useSyncControls, useSyncStatusQuery } from '@/hooks/use-sync';
import { useWakeLock } from '@/hooks/use-wake-lock';
import type { SyncStatus } from '@/services/sync/sync-status';
import { useIsSyncing } from '@/stores/sync-store';

export function SyncScreen(): ReactElement {
  const statusQuery = useSyncStatusQuery();
  const { chooseDirectory, turnOff, syncNow } = useSyncControls();
  const { progress, error, cancelTask, sendChanges } = useSendChanges();
  const isSyncing = useIsSyncing();
  useWakeLock(isSyncing);

  function renderFooter({ directory, problem }: SyncStatus): ReactElement {
    if (!directory) return <Button icon={IconFolder} label="Choose folder" onPress={chooseDirectory} />;

    const needsDirectory = problem === 'directoryUnavailable';
    return (
      <>
        <Button
          icon={IconRefresh}
          label="Sync now"
          variant={needsDirectory ? 'outline' : 'primary'}
          disabled={isSyncing}
          onPress={syncNow}
        />
        {needsDirectory && <Button icon={IconFolder} label="Choose folder again" onPress={chooseDirectory} />}
      </>
    );
  }

  if (progress) {
    return (
      <Screen title="Send changes">
        <ArchiveProgressBody progress={progress} onCancel={cancelTask} />
      </Screen>
    );
  }

  return (
    <DetailLayout title="Sync" query={statusQuery} renderFooter={renderFooter}>
      {(status) => (
        <>
          <ArchiveErrorCard title="No changes were sent" error={error} />
          {status.directory && <SyncStatusCard status={status} isSyncing={isSyncing} />}
          <SyncDirectoryCard
            directory={status.directory}
            onChooseDirectory={chooseDirectory}
            onTurnOff={turnOff}
          />
          <SendChangesCard onSend={sendChanges} />
          <DuplicateNumbersCard />
        </>
      )}
    </DetailLayout>
  );
}
