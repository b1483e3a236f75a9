import IconMapPin from '@tabler/icons-react-native/IconMapPin';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';

import { FormTextField } from '@/components/ui/form-text-field';
import { SectionCard } from '@/components/ui/section-card';
import type { JobDetails } from '@/schemas/job-details';

import { DurationField } from './duration-field';

export function JobDetailsCard({ control }: { control: Control<JobDetails> }): ReactElement {
  const { field, fieldState } = useController({ control, name: 'durationMinutes' });

  return (
    <SectionCard icon={IconMapPin} title="Details">
      <FormTextField control={control} name="address" label="Address" kind="address" returnKeyType="done" />
      <DurationField
        durationMinutes={field.value}
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
      <FormTextField control={control} name="notes" label="Job notes" kind="note" hint="Only you see these" />
    </SectionCard>
  );
}
