import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { ContactFieldsCard } from '@/components/customers/contact-fields-card';
import { VehicleFieldsCard } from '@/components/customers/vehicle-fields-card';
import { EditorLayout } from '@/components/layouts/editor-layout';
import { Notice } from '@/components/ui/notice';
import { useQuickAddCustomer } from '@/hooks/use-customers';
import { useFinishVehiclePick } from '@/hooks/use-finish-vehicle-pick';
import type { RootScreenProps } from '@/navigation/route-types';
import { quickAddFormSchema } from '@/schemas/vehicle-form';
import { getContactFromSearch } from '@/utils/contact-from-search';

const EMPTY_VALUES = { email: '', address: '', size: null, year: '', make: '', model: '' };

export function QuickAddCustomerScreen({
  navigation,
  route,
}: RootScreenProps<'QuickAddCustomer'>): ReactElement {
  const { requestId, searchText } = route.params;
  const quickAddCustomer = useQuickAddCustomer();
  const finishVehiclePick = useFinishVehiclePick();
  const form = useForm({
    resolver: zodResolver(quickAddFormSchema),
    defaultValues: { ...EMPTY_VALUES, ...getContactFromSearch(searchText) },
  });
  const { isDirty, errors } = form.formState;

  const submitForm = form.handleSubmit(async (input) => {
    const outcome = await quickAddCustomer.run(input);
    if (outcome.isSuccess) finishVehiclePick(requestId, outcome.result);
  });

  return (
    <FormProvider {...form}>
      <EditorLayout
        title="New customer"
        subtitle="A name and a size are enough"
        isDirty={isDirty}
        summary={errors.size && <Notice tone="danger" message="The vehicle needs a size." />}
        onSubmit={submitForm}
      >
        <ContactFieldsCard
          getDuplicateAction={(duplicate) => ({
            label: `Use ${duplicate.name}`,
            onPress: () => navigation.popTo('VehiclePicker', { requestId, firstCustomerId: duplicate.id }),
          })}
        />
        <VehicleFieldsCard />
      </EditorLayout>
    </FormProvider>
  );
}
