import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { EditorLayout } from '@/components/layouts/editor-layout';
import { Card } from '@/components/ui/card';
import { FormTextField } from '@/components/ui/form-text-field';
import { Notice } from '@/components/ui/notice';
import { formatVerificationCode } from '@/domain/verification-code';
import { useFindSnapshotByCode } from '@/hooks/use-signed-report';
import type { RootScreenProps } from '@/navigation/route-types';
import { findReportFormSchema } from '@/schemas/report-forms';

export function FindReportScreen({ navigation }: RootScreenProps<'FindReport'>): ReactElement {
  const findSnapshot = useFindSnapshotByCode();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(findReportFormSchema),
    defaultValues: { code: '' },
  });

  const submitForm = handleSubmit(async ({ code }) => {
    const outcome = await findSnapshot.run(code);
    if (!outcome.isSuccess) return;

    const snapshot = outcome.result;
    if (snapshot) {
      navigation.navigate('Report', { reportId: snapshot.reportId, snapshotId: snapshot.id });
    } else {
      setError('code', { message: `${formatVerificationCode(code)} matches no report on this device` });
    }
  });

  return (
    <EditorLayout title="Find a report" submitLabel="Find report" isDirty={false} onSubmit={submitForm}>
      <Card>
        <FormTextField
          autoFocus
          control={control}
          name="code"
          kind="code"
          label="Code"
          placeholder="XXXXX-XXXXX"
          returnKeyType="search"
          onSubmitEditing={() => submitForm()}
        />
        <Notice message="It’s on the first page of the customer’s PDF. The check-in code and the verification code both work." />
      </Card>
    </EditorLayout>
  );
}
