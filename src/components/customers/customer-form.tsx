import { zodResolver } from '@hookform/resolvers/zod';
import IconNotes from '@tabler/icons-react-native/IconNotes';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { EditorLayout } from '@/components/layouts/editor-layout';
import { FormTextField } from '@/components/ui/form-text-field';
import { SectionCard } from '@/components/ui/section-card';
import { useSaveCustomer } from '@/hooks/use-customers';
import { useRootNavigation } from '@/navigation/use-root-navigation';
import { customerFormSchema, type CustomerFormValues } from '@/schemas/customer-form';

import { ContactFieldsCard } from './contact-fields-card';

interface CustomerFormProps {
  title: string;
  /** Absent for a new customer. */
  customerId?: string;
  defaultValues: CustomerFormValues;
}

export function CustomerForm({ title, customerId, defaultValues }: CustomerFormProps): ReactElement {
  const navigation = useRootNavigation();
  const saveCustomer = useSaveCustomer(customerId);
  const form = useForm({ resolver: zodResolver(customerFormSchema), defaultValues });

  const submitForm = form.handleSubmit(async (input) => {
    const outcome = await saveCustomer.run(input);
    if (!outcome.isSuccess) return;

    if (customerId) navigation.goBack();
    else navigation.replace('Customer', { customerId: outcome.result });
  });

  return (
    <FormProvider {...form}>
      <EditorLayout title={title} isDirty={form.formState.isDirty} onSubmit={submitForm}>
        <ContactFieldsCard
          customerId={customerId}
          getDuplicateAction={(duplicate) => ({
            label: `Open ${duplicate.name}`,
            onPress: () => navigation.navigate('Customer', { customerId: duplicate.id }),
          })}
        >
          <FormTextField
            control={form.control}
            name="email"
            label="Email"
            kind="email"
            autoComplete="off"
            returnKeyType="next"
          />
        </ContactFieldsCard>
        <SectionCard icon={IconNotes} title="Visits">
          <FormTextField
            control={form.control}
            name="notes"
            label="Notes"
            kind="note"
            hint="Gate code, water and power, pets."
          />
          <FormTextField
            control={form.control}
            name="returnIntervalDays"
            label="Return interval in days"
            kind="integer"
            hint="They show in Reminders this long after their last job. Leave blank for no reminder."
          />
        </SectionCard>
      </EditorLayout>
    </FormProvider>
  );
}
