import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import type { z } from 'zod';

import { EditorLayout } from '@/components/layouts/editor-layout';
import { Card } from '@/components/ui/card';
import { FormTextField } from '@/components/ui/form-text-field';
import { Notice } from '@/components/ui/notice';
import { formatDecimalAmount } from '@/domain/money';
import { useSaveSettings } from '@/hooks/use-save-settings';
import { invoicingSchema } from '@/schemas/settings-forms';
import type { InvoicingSettings } from '@/services/settings/invoicing-settings';

export function InvoicingForm({ settings }: { settings: InvoicingSettings }): ReactElement {
  const saveSettings = useSaveSettings();
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(invoicingSchema),
    defaultValues: {
      taxRateMilliPercent: String(settings.taxRateMilliPercent / 1000),
      defaultTravelFeeCents: formatDecimalAmount(settings.defaultTravelFeeCents),
      nextInvoiceNumber: String(settings.nextInvoiceNumber),
    },
  });

  async function saveInvoicing(values: z.output<typeof invoicingSchema>): Promise<void> {
    if (values.nextInvoiceNumber <= settings.lastInvoiceNumber) {
      setError('nextInvoiceNumber', {
        message: `You’ve already issued ${settings.lastInvoiceNumber}. Enter a higher number.`,
      });
      return;
    }

    await saveSettings(values);
  }

  return (
    <EditorLayout title="Tax and invoices" isDirty={formState.isDirty} onSubmit={handleSubmit(saveInvoicing)}>
      <Card>
        <FormTextField
          control={control}
          name="taxRateMilliPercent"
          label="Sales tax (%)"
          hint="Leave at 0 if you don’t charge tax."
          kind="decimal"
          returnKeyType="next"
        />
        <FormTextField
          control={control}
          name="defaultTravelFeeCents"
          label="Default travel fee"
          hint="You can change it on each quote or job."
          kind="money"
          returnKeyType="next"
        />
        <FormTextField
          control={control}
          name="nextInvoiceNumber"
          label="Next invoice number"
          kind="integer"
        />
      </Card>
      <Notice message="Existing quotes, jobs and invoices keep their tax, fee and number." />
    </EditorLayout>
  );
}
