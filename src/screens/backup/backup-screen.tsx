import { zodResolver } from '@hookform/resolvers/zod';
import IconFolder from '@tabler/icons-react-native/IconFolder';
import IconShare from '@tabler/icons-react-native/IconShare';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import { ArchiveErrorCard } from '@/components/backup/archive-error-card';
import { ArchiveProgressBody } from '@/components/backup/archive-progress-body';
import { BackupPasswordCard } from '@/components/backup/backup-password-card';
import { BackupSavedBody } from '@/components/backup/backup-saved-body';
import { BackupScopeCard } from '@/components/backup/backup-scope-card';
import { BackupStatusCard } from '@/components/backup/backup-status-card';
import { DetailLayout } from '@/components/layouts/detail-layout';
import { Screen } from '@/components/layouts/screen';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/flex';
import { useBackupExport, useBackupStatusQuery } from '@/hooks/use-backup';
import type { RootScreenProps } from '@/navigation/route-types';
import { type BackupForm, backupFormSchema } from '@/schemas/backup-form';
import type { ExportedArchive } from '@/services/backup/export-archive';

const TITLE = 'Back up';

export function BackupScreen({ navigation }: RootScreenProps<'Backup'>): ReactElement {
  const statusQuery = useBackupStatusQuery();
  const { progress, error, cancelTask, saveToDirectory, shareBackup } = useBackupExport();
  const [savedBackup, setSavedBackup] = useState<ExportedArchive | null>(null);
  const { control, handleSubmit } = useForm<BackupForm>({
    resolver: zodResolver(backupFormSchema),
    defaultValues: { hasPassword: false, password: '', passwordConfirmation: '' },
  });

  function submitForm(saveBackup: typeof shareBackup): Promise<void> {
    return handleSubmit(async ({ hasPassword, password }) => {
      setSavedBackup(await saveBackup(hasPassword ? password : null));
    })();
  }

  if (savedBackup) {
    return (
      <Screen title={TITLE}>
        <BackupSavedBody backup={savedBackup} onDone={() => navigation.goBack()} />
      </Screen>
    );
  }

  if (progress) {
    return (
      <Screen title={TITLE}>
        <ArchiveProgressBody progress={progress} onCancel={cancelTask} />
      </Screen>
    );
  }

  return (
    <DetailLayout
      title={TITLE}
      query={statusQuery}
      renderFooter={() => (
        <Row align="stretch">
          <Button
            fill
            variant="outline"
            icon={IconShare}
            label="Share file"
            onPress={() => submitForm(shareBackup)}
          />
          <Button fill icon={IconFolder} label="Save to folder" onPress={() => submitForm(saveToDirectory)} />
        </Row>
      )}
    >
      {(status) => (
        <>
          <ArchiveErrorCard title="No backup was saved" error={error} />
          <BackupStatusCard status={status} />
          <BackupPasswordCard control={control} />
          <BackupScopeCard />
        </>
      )}
    </DetailLayout>
  );
}
