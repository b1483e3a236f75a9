import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { EditorLayout } from '@/components/layouts/editor-layout';
import { PAYMENT_KIND_LABELS } from '@/constants/money-labels';
import type { InvoiceSummary } from '@/db/repositories/invoice-repository';
import type { Payment } from '@/db/schema/invoice-tables';
import { canRequestDeposit, type PaymentKind } from '@/domain/invoice';
import { toLocalDate } from '@/domain/local-date';
import { formatDecimalAmount } from '@/domain/money';
import { useNow } from '@/hooks/use-now';
import { useRemovePayment, useSavePayment } from '@/hooks/use-payments';
import { useRootNavigation } from '@/navigation/use-root-navigation';
import {
  createPaymentFormSchema,
  createRefundFormSchema,
  type PaymentFields,
  type PaymentFormValues,
} from '@/schemas/payment';
import { confirmAction } from '@/stores/dialog-store';
import { joinDetails } from '@/utils/format-text';

import { confirmOverpayment } from './confirm-overpayment';
import { PaymentFormFields } from './payment-form-fields';

interface PaymentFormProps {
  invoice: InvoiceSummary;
  kind: PaymentKind;
  /** The payment to correct. */
  payment?: Payment;
}

function formatAmountField(cents: number): string {
  return cents > 0 ? formatDecimalAmount(cents) : '';
}

function getDefaultValues({ invoice, kind, payment }: PaymentFormProps, now: number): PaymentFormValues {
  if (payment) {
    const { cents, tipCents, method, isDeposit, paidOn } = payment;
    return {
      cents: formatAmountField(Math.abs(cents)),
      tipCents: formatAmountField(tipCents),
      method,
      isDeposit,
      paidOn,
    };
  }

  const suggestedCents: Record<PaymentKind, number> = {
    payment: invoice.balanceCents,
    deposit: invoice.depositDueCents,
    refund: -invoice.balanceCents,
    tip: 0,
  };

  return {
    cents: formatAmountField(suggestedCents[kind]),
    tipCents: '',
    method: null,
    isDeposit: kind === 'deposit',
    paidOn: toLocalDate(now),
  };
}

export function PaymentForm({ invoice, kind, payment }: PaymentFormProps): ReactElement {
  const navigation = useRootNavigation();
  const saveMutation = useSavePayment(invoice.id, payment?.id);
  const removeMutation = useRemovePayment();
  const kindName = PAYMENT_KIND_LABELS[kind].toLowerCase();
  const refundableCents = invoice.paidCents - (payment?.cents ?? 0);
  const { control, formState, handleSubmit } = useForm<PaymentFormValues, unknown, PaymentFields>({
    resolver: zodResolver(
      kind === 'refund' ? createRefundFormSchema(refundableCents) : createPaymentFormSchema(kind),
    ),
    defaultValues: getDefaultValues({ invoice, kind, payment }, useNow()),
  });

  async function savePayment(fields: PaymentFields): Promise<void> {
    const confirmedFields = await confirmOverpayment(invoice.job, fields, payment?.cents);

    if (confirmedFields && (await saveMutation.run(confirmedFields)).isSuccess) navigation.goBack();
  }

  async function removePayment(paymentId: string): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Remove this ${kindName}?`,
      message: 'It comes off the invoice and your revenue, as if it had never been recorded.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });

    if (isConfirmed && (await removeMutation.run(paymentId)).isSuccess) navigation.goBack();
  }

  return (
    <EditorLayout
      title={`${payment ? 'Edit' : 'Record'} ${kindName}`}
      subtitle={joinDetails([`Invoice ${invoice.number}`, invoice.job.customer.name])}
      isDirty={formState.isDirty}
      submitLabel={`Save ${kindName}`}
      onSubmit={handleSubmit(savePayment)}
      destructiveAction={payment && { label: `Remove ${kindName}`, onPress: () => removePayment(payment.id) }}
    >
      <PaymentFormFields
        control={control}
        kind={kind}
        refundableCents={refundableCents}
        hasDepositSwitch={kind === 'deposit' || (kind === 'payment' && canRequestDeposit(invoice.job.status))}
      />
    </EditorLayout>
  );
}
