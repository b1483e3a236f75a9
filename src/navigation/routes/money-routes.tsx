import type { ReactElement } from 'react';

import type { Payment } from '@/db/schema/invoice-tables';
import type { PaymentKind } from '@/domain/invoice';
import type { PaymentLinkKind } from '@/domain/payment-links';
import { RootStack } from '@/navigation/root-stack';
import { DepositEditorScreen } from '@/screens/money/deposit-editor-screen';
import { InvoiceScreen } from '@/screens/money/invoice-screen';
import { PaymentCodeScreen } from '@/screens/money/payment-code-screen';
import { PaymentEditorScreen } from '@/screens/money/payment-editor-screen';
import { PaymentLinksScreen } from '@/screens/money/payment-links-screen';

export type MoneyParamList = {
  Invoice: { invoiceId: string };
  DepositEditor: { invoiceId: string };
  /** Corrects `payment`, or records a new one of `kind`. */
  PaymentEditor: { invoiceId: string; kind: PaymentKind; payment?: Payment };
  PaymentCode: { invoiceId: string; kind: PaymentLinkKind };
  PaymentLinks: undefined;
};

export function renderMoneyRoutes(): ReactElement {
  return (
    <>
      <RootStack.Screen name="Invoice" component={InvoiceScreen} />
      <RootStack.Screen name="DepositEditor" component={DepositEditorScreen} />
      <RootStack.Screen name="PaymentEditor" component={PaymentEditorScreen} />
      <RootStack.Screen name="PaymentCode" component={PaymentCodeScreen} />
      <RootStack.Screen name="PaymentLinks" component={PaymentLinksScreen} />
    </>
  );
}
