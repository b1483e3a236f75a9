import IconUser from '@tabler/icons-react-native/IconUser';
import type { ReactElement, ReactNode } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';

import { type Action, Button } from '@/components/ui/button';
import { FormTextField } from '@/components/ui/form-text-field';
import { Notice } from '@/components/ui/notice';
import { SectionCard } from '@/components/ui/section-card';
import type { Customer } from '@/db/schema/customer-tables';
import { useDuplicatePhoneQuery, usePickContact } from '@/hooks/use-customers';
import type { PickedContact } from '@/platform/contacts';

interface ContactFieldsCardProps {
  /** The customer being edited, whose own number is not a duplicate. */
  customerId?: string;
  getDuplicateAction(duplicate: Customer): Action;
  /** Further fields, below the address. */
  children?: ReactNode;
}

const CONTACT_FIELD_NAMES = ['name', 'phone', 'email', 'address'] as const;

/** The name, phone and address of the form in the enclosing `FormProvider`. */
export function ContactFieldsCard({
  customerId,
  getDuplicateAction,
  children,
}: ContactFieldsCardProps): ReactElement {
  const { control, setValue } = useFormContext<PickedContact>();
  const { isSubmitting, isSubmitSuccessful } = useFormState({ control });
  const pickContact = usePickContact();
  const { data: duplicate } = useDuplicatePhoneQuery(useWatch({ control, name: 'phone' }), customerId);
  // Once saved, a new customer has the typed number too, and would show as a duplicate while the screen closes.
  const isSaved = isSubmitting || isSubmitSuccessful;

  async function fillFromContacts(): Promise<void> {
    const outcome = await pickContact.run();
    if (!outcome.isSuccess || !outcome.result) return;

    for (const name of CONTACT_FIELD_NAMES) {
      const value = outcome.result[name];
      if (value !== '') setValue(name, value, { shouldDirty: true, shouldValidate: true });
    }
  }

  // Autofill is off because it would offer the detailer's own details.
  return (
    <SectionCard
      icon={IconUser}
      title="Customer"
      action={{ label: 'From contacts', onPress: fillFromContacts }}
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        kind="name"
        autoComplete="off"
        returnKeyType="next"
      />
      <FormTextField
        control={control}
        name="phone"
        label="Phone"
        kind="phone"
        autoComplete="off"
        returnKeyType="next"
      />
      {duplicate && !isSaved && (
        <>
          <Notice tone="warning" message={`${duplicate.name} already has this number.`} />
          <Button {...getDuplicateAction(duplicate)} variant="outline" />
        </>
      )}
      <FormTextField
        control={control}
        name="address"
        label="Address"
        kind="address"
        autoComplete="off"
        returnKeyType={children ? 'next' : 'done'}
      />
      {children}
    </SectionCard>
  );
}
