import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { EditorLayout } from '@/components/layouts/editor-layout';
import { Card } from '@/components/ui/card';
import { FormTextField } from '@/components/ui/form-text-field';
import { Notice } from '@/components/ui/notice';
import { useNow } from '@/hooks/use-now';
import { useAddAddendum } from '@/hooks/use-signed-report';
import type { RootScreenProps } from '@/navigation/route-types';
import { addendumFormSchema } from '@/schemas/report-forms';
import { showToast } from '@/stores/toast';
import { formatDate } from '@/utils/format-date';

export function AddAddendumScreen({ navigation, route }: RootScreenProps<'AddAddendum'>): ReactElement {
  const now = useNow();
  const addAddendum = useAddAddendum(route.params.reportId);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(addendumFormSchema),
    defaultValues: { text: '' },
  });

  const submitForm = handleSubmit(async ({ text }) => {
    const { isSuccess } = await addAddendum.run(text);
    if (!isSuccess) return;

    showToast('Addendum added');
    navigation.goBack();
  });

  return (
    <EditorLayout
      title="Add addendum"
      submitLabel="Save addendum"
      isDirty={formState.isDirty}
      onSubmit={submitForm}
    >
      <Card>
        <FormTextField
          autoFocus
          control={control}
          name="text"
          kind="note"
          label="Note"
          placeholder="What happened, or what was agreed"
        />
        <Notice
          message={`It will be dated ${formatDate(now)} and printed on the PDF. Once saved, it can’t be edited or removed.`}
        />
      </Card>
    </EditorLayout>
  );
}
