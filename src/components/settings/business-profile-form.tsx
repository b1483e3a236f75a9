import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { EditorLayout } from '@/components/layouts/editor-layout';
import { Card } from '@/components/ui/card';
import { FormTextField } from '@/components/ui/form-text-field';
import { Notice } from '@/components/ui/notice';
import { useSaveSettings } from '@/hooks/use-save-settings';
import type { Settings } from '@/schemas/settings';
import { businessProfileSchema } from '@/schemas/settings-forms';

export function BusinessProfileForm({ settings }: { settings: Settings }): ReactElement {
  const saveSettings = useSaveSettings();
  const { businessName, ownerName, businessPhone, businessEmail, businessAddress } = settings;
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(businessProfileSchema),
    defaultValues: { businessName, ownerName, businessPhone, businessEmail, businessAddress },
  });

  return (
    <EditorLayout title="Business profile" isDirty={formState.isDirty} onSubmit={handleSubmit(saveSettings)}>
      <Card>
        <FormTextField
          control={control}
          name="businessName"
          label="Business name"
          kind="name"
          autoComplete="organization"
          returnKeyType="next"
        />
        <FormTextField
          control={control}
          name="ownerName"
          label="Your name"
          kind="name"
          autoComplete="name"
          returnKeyType="next"
        />
        <FormTextField
          control={control}
          name="businessPhone"
          label="Phone"
          kind="phone"
          returnKeyType="next"
        />
        <FormTextField
          control={control}
          name="businessEmail"
          label="Email"
          kind="email"
          returnKeyType="next"
        />
        <FormTextField
          control={control}
          name="businessAddress"
          label="Address or service area"
          kind="address"
        />
      </Card>
      <Notice message="Customers see these details on your quotes, reports and invoices." />
    </EditorLayout>
  );
}
