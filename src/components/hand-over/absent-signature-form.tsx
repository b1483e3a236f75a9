import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { FormTextField } from '@/components/ui/form-text-field';
import type { ReportPhase } from '@/domain/report';
import { absentSignatureSchema } from '@/schemas/absent-signature';
import { signReport } from '@/services/evidence/sign-report';
import type { ServiceContext } from '@/services/service-context';

import { SignatureForm } from './signature-form';

interface AbsentSignatureFormProps {
  reportId: string;
  phase: ReportPhase;
  defaultName: string;
  onSigned(): void;
}

export function AbsentSignatureForm({
  reportId,
  phase,
  defaultName,
  onSigned,
}: AbsentSignatureFormProps): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(absentSignatureSchema),
    defaultValues: { signerName: defaultName },
  });
  const typedName = useWatch({ control, name: 'signerName' });

  function saveSignature(context: ServiceContext, signatureSvg: string): Promise<void> {
    const submitForm = handleSubmit(async ({ signerName }) => {
      await signReport(context, {
        reportId,
        phase,
        signer: { role: 'detailer', name: signerName },
        signatureSvg,
      });
      onSigned();
    });

    return submitForm();
  }

  return (
    <SignatureForm signerName={typedName} onSubmit={saveSignature}>
      <FormTextField
        control={control}
        name="signerName"
        label="Your name"
        kind="name"
        size="large"
        autoComplete="name"
        hint="The report locks, and says that the customer was not present."
      />
    </SignatureForm>
  );
}
