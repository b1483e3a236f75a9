import { type ReactElement, useState } from 'react';

import { ArchiveProgressBody } from '@/components/backup/archive-progress-body';
import { RestoreChooseBody } from '@/components/backup/restore-choose-body';
import { RestoreDoneBody } from '@/components/backup/restore-done-body';
import { RestorePreviewBody } from '@/components/backup/restore-preview-body';
import { RestoreUnlockBody } from '@/components/backup/restore-unlock-body';
import { Screen } from '@/components/layouts/screen';
import { useRestore } from '@/hooks/use-restore';
import type { RootScreenProps } from '@/navigation/route-types';

export function RestoreBackupScreen({ navigation, route }: RootScreenProps<'RestoreBackup'>): ReactElement {
  const restore = useRestore();
  // Kept here, because the progress view replaces the field while a password is checked.
  const [password, setPassword] = useState('');

  function renderBody(): ReactElement {
    const { stage, progress } = restore;
    if (progress) return <ArchiveProgressBody progress={progress} onCancel={restore.cancelTask} />;

    switch (stage.name) {
      case 'choose':
        return <RestoreChooseBody restore={restore} />;
      case 'unlock':
        return (
          <RestoreUnlockBody
            restore={restore}
            fileName={stage.fileName}
            password={password}
            onChangePassword={setPassword}
          />
        );
      case 'preview':
        return <RestorePreviewBody restore={restore} fileName={stage.fileName} preview={stage.preview} />;
      case 'done':
        return (
          <RestoreDoneBody preview={stage.preview} result={stage.result} onDone={() => navigation.goBack()} />
        );
    }
  }

  return (
    <Screen title={route.params?.isReceivingChanges ? 'Receive changes' : 'Restore a backup'}>
      {renderBody()}
    </Screen>
  );
}
