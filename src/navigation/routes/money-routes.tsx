import type { ReactElement } from 'react';

export type MoneyParamList = {
  Invoice: { invoiceId: string };
  PaymentLinks: undefined;
};

export function renderMoneyRoutes(): ReactElement {
  return <></>;
}
