import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';

import { AdaptiveRow } from '@/components/ui/adaptive-row';
import { Card } from '@/components/ui/card';
import { DateTimeField } from '@/components/ui/date-time-field';
import { FieldFrame } from '@/components/ui/field-frame';
import { FormTextField } from '@/components/ui/form-text-field';
import { Notice } from '@/components/ui/notice';
import { OptionGrid } from '@/components/ui/option-grid';
import { SwitchRow } from '@/components/ui/switch-row';
import { PAYMENT_METHOD_LABELS } from '@/constants/labels';
import { PAYMENT_METHODS, type PaymentKind } from '@/domain/invoice';
import { parseLocalDate, toLocalDate } from '@/domain/local-date';
import { formatMoney } from '@/domain/money';
import type { PaymentFields, PaymentFormValues } from '@/schemas/payment';

interface PaymentFormFieldsProps {
  control: Control<PaymentFormValues, unknown, PaymentFields>;
  kind: PaymentKind;
  refundableCents: number;
  hasDepositSwitch: boolean;
}

export function PaymentFormFields({
  control,
  kind,
  refundableCents,
  hasDepositSwitch,
}: PaymentFormFieldsProps): ReactElement {
  const method = useController({ control, name: 'method' });
  const paidOn = useController({ control, name: 'paidOn' });
  const isDeposit = useController({ control, name: 'isDeposit' });

  return (
    <>
      <Card>
        <AdaptiveRow>
          {kind !== 'tip' && (
            <FormTextField fill control={control} name="cents" label="Amount" kind="money" size="large" />
          )}
          {kind !== 'refund' && (
            <FormTextField
              fill
              control={control}
              name="tipCents"
              label="Tip"
              placeholder="0.00"
              kind="money"
              size="large"
            />
          )}
        </AdaptiveRow>
        <FieldFrame
          label="Method"
          hint="Card covers Stripe, Square and PayPal."
          error={method.fieldState.error?.message}
        >
          <OptionGrid
            label="Method"
            size="large"
            columnCount={3}
            values={PAYMENT_METHODS}
            getLabel={(value) => PAYMENT_METHOD_LABELS[value]}
            selectedValue={method.field.value}
            onSelect={(value) => void method.field.onChange(value)}
          />
        </FieldFrame>
      </Card>
      <Card>
        <DateTimeField
          label="Date"
          mode="date"
          timestamp={parseLocalDate(paidOn.field.value)}
          onChange={(timestamp) => paidOn.field.onChange(toLocalDate(timestamp))}
        />
        {hasDepositSwitch && (
          <SwitchRow
            label="This is the deposit"
            isOn={isDeposit.field.value}
            onChange={isDeposit.field.onChange}
          />
        )}
        {kind === 'refund' && (
          <Notice
            message={`Record money that you’ve returned, up to ${formatMoney(refundableCents)}. Anything beyond an overpayment also comes off the total, so the customer doesn’t owe it again.`}
          />
        )}
      </Card>
    </>
  );
}
