import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { EditorLayout } from '@/components/layouts/editor-layout';
import { Card } from '@/components/ui/card';
import { FormTextField } from '@/components/ui/form-text-field';
import { Notice } from '@/components/ui/notice';
import type { AddOn } from '@/db/schema/catalog-tables';
import { formatDecimalAmount } from '@/domain/money';
import { useDeleteAddOn, useSaveAddOn } from '@/hooks/use-catalog';
import { useRootNavigation } from '@/navigation/use-root-navigation';
import { addOnFormSchema } from '@/schemas/catalog';

import { confirmCatalogDeletion } from './confirm-catalog-deletion';

export function AddOnForm({ addOn }: { addOn?: AddOn }): ReactElement {
  const navigation = useRootNavigation();
  const saveMutation = useSaveAddOn();
  const deleteMutation = useDeleteAddOn();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(addOnFormSchema),
    defaultValues: { name: addOn?.name ?? '', price: addOn ? formatDecimalAmount(addOn.priceCents) : '' },
  });

  const submitForm = handleSubmit(async (fields) => {
    if ((await saveMutation.run({ ...fields, id: addOn?.id })).isSuccess) navigation.goBack();
  });

  async function deleteAddOn({ id, name }: AddOn): Promise<void> {
    if (!(await confirmCatalogDeletion(name))) return;
    if ((await deleteMutation.run(id)).isSuccess) navigation.goBack();
  }

  return (
    <EditorLayout
      title={addOn ? 'Edit add-on' : 'New add-on'}
      isDirty={formState.isDirty}
      onSubmit={submitForm}
      destructiveAction={addOn && { label: 'Delete add-on', onPress: () => deleteAddOn(addOn) }}
    >
      <Card>
        <FormTextField control={control} name="name" label="Name" returnKeyType="next" />
        <FormTextField control={control} name="price" label="Price" kind="money" />
        {addOn && <Notice message="Existing quotes, jobs and invoices keep their prices." />}
      </Card>
    </EditorLayout>
  );
}
