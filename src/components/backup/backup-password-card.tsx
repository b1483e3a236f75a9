import IconLock from '@tabler/icons-react-native/IconLock';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';

import { FormTextField } from '@/components/ui/form-text-field';
import { Notice } from '@/components/ui/notice';
import { SectionCard } from '@/components/ui/section-card';
import { SwitchRow } from '@/components/ui/switch-row';
import { type BackupForm, MIN_BACKUP_PASSWORD_LENGTH } from '@/schemas/backup-form';

export function BackupPasswordCard({ control }: { control: Control<BackupForm> }): ReactElement {
  const {
    field: { value: hasPassword, onChange },
  } = useController({ control, name: 'hasPassword' });

  return (
    <SectionCard icon={IconLock} title="Privacy">
      <SwitchRow
        label="Protect with a password"
        description={hasPassword ? undefined : 'Without one, anyone with the file can open it.'}
        isOn={hasPassword}
        onChange={(isOn) => void onChange(isOn)}
      />
      {hasPassword && (
        <>
          <Notice tone="warning" message="Write it down. A lost password can’t be recovered." />
          <FormTextField
            control={control}
            name="password"
            label="Password"
            hint={`At least ${MIN_BACKUP_PASSWORD_LENGTH} characters`}
            kind="password"
            returnKeyType="next"
          />
          <FormTextField
            control={control}
            name="passwordConfirmation"
            label="Repeat password"
            kind="password"
            returnKeyType="done"
          />
        </>
      )}
    </SectionCard>
  );
}
