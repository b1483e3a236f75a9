import IconLock from '@tabler/icons-react-native/IconLock';
import type { ReactElement } from 'react';

import { ScrollBody } from '@/components/layouts/scroll-body';
import { Button } from '@/components/ui/button';
import { SectionCard } from '@/components/ui/section-card';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { getUserMessage } from '@/domain/errors';
import type { Restore } from '@/hooks/use-restore';
import { hasArchiveErrorCode } from '@/services/archive/archive-error';

import { ArchiveErrorCard } from './archive-error-card';

interface RestoreUnlockBodyProps {
  restore: Restore;
  fileName: string;
  password: string;
  onChangePassword(password: string): void;
}

export function RestoreUnlockBody({
  restore,
  fileName,
  password,
  onChangePassword,
}: RestoreUnlockBodyProps): ReactElement {
  const isWrongPassword = hasArchiveErrorCode(restore.error, 'wrongPassword');

  function submitPassword(): unknown {
    return password !== '' && restore.unlockFile(password);
  }

  return (
    <ScrollBody footer={<Button label="Unlock" disabled={password === ''} onPress={submitPassword} />}>
      {!isWrongPassword && <ArchiveErrorCard title="Nothing was changed" error={restore.error} />}
      <SectionCard
        icon={IconLock}
        title="Locked backup"
        action={{ label: 'Change file', onPress: restore.chooseFile }}
      >
        <Text color="secondaryText">{fileName}</Text>
        <TextField
          autoFocus
          label="Password"
          hint="The one you chose when you made this backup"
          kind="password"
          returnKeyType="go"
          value={password}
          error={isWrongPassword ? getUserMessage(restore.error, '') : undefined}
          onChangeText={onChangePassword}
          onSubmitEditing={submitPassword}
        />
      </SectionCard>
    </ScrollBody>
  );
}
