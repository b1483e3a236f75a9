import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { EditorLayout } from '@/components/layouts/editor-layout';
import { Card } from '@/components/ui/card';
import { FormTextField } from '@/components/ui/form-text-field';
import { Notice } from '@/components/ui/notice';
import { OptionGrid } from '@/components/ui/option-grid';
import type { InvoiceSummary } from '@/db/repositories/invoice-repository';
import { formatDecimalAmount, formatMoney } from '@/domain/money';
import { useRequestDeposit } from '@/hooks/use-invoices';
import { useRootNavigation } from '@/navigation/use-root-navigation';
import { createDepositFormSchema } from '@/schemas/payment';

const PRESET_PERCENTS = [20, 25, 50];

export function DepositForm({ invoice }: { invoice: InvoiceSummary }): ReactElement {
  const navigation = useRootNavigation();
  const depositRequest = useRequestDeposit(invoice.id);
  const hasRequest = invoice.depositCents > 0;
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(createDepositFormSchema(invoice.totalCents)),
    defaultValues: { cents: hasRequest ? formatDecimalAmount(invoice.depositCents) : '' },
  });
  const amountText = useWatch({ control, name: 'cents' });

  function formatPresetAmount(percent: number): string {
    return formatDecimalAmount(Math.round((invoice.totalCents * percent) / 100));
  }

  async function saveDeposit(cents: number): Promise<void> {
    if ((await depositRequest.run(cents)).isSuccess) navigation.goBack();
  }

  return (
    <EditorLayout
      title="Deposit"
      subtitle={`${formatMoney(invoice.totalCents)} total`}
      isDirty={formState.isDirty}
      submitLabel="Request deposit"
      onSubmit={handleSubmit(({ cents }) => saveDeposit(cents))}
      destructiveAction={
        hasRequest ? { label: 'Don’t ask for a deposit', onPress: () => saveDeposit(0) } : undefined
      }
    >
      <Card>
        <FormTextField control={control} name="cents" label="Deposit amount" kind="money" size="large" />
        <OptionGrid
          label="Share of the total"
          values={PRESET_PERCENTS}
          columnCount={PRESET_PERCENTS.length}
          getLabel={(percent) => `${percent}%`}
          selectedValue={
            PRESET_PERCENTS.find((percent) => formatPresetAmount(percent) === amountText) ?? null
          }
          onSelect={(percent) =>
            setValue('cents', formatPresetAmount(percent), { shouldDirty: true, shouldValidate: true })
          }
        />
        <Notice message="Until you record the deposit or start the job, your QR codes, text and PDF ask for this amount." />
      </Card>
    </EditorLayout>
  );
}
