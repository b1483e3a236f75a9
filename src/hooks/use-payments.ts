import type { PaymentFields } from '@/schemas/payment';
import { correctPayment } from '@/services/payments/correct-payment';
import { recordPayment } from '@/services/payments/record-payment';
import { removePayment } from '@/services/payments/remove-payment';

import { type ServiceMutation, useServiceMutation } from './use-service-mutation';

/** Corrects `paymentId`, or records a new payment when it is undefined. */
export function useSavePayment(
  invoiceId: string,
  paymentId: string | undefined,
): ServiceMutation<PaymentFields> {
  return useServiceMutation(async ({ database }, fields: PaymentFields) => {
    if (paymentId === undefined) await recordPayment(database, { ...fields, invoiceId });
    else await correctPayment(database, paymentId, fields);
  });
}

export function useRemovePayment(): ServiceMutation<string> {
  return useServiceMutation(({ database }, paymentId: string) => removePayment(database, paymentId));
}
