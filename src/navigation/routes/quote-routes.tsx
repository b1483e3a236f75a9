import type { ReactElement } from 'react';

export type QuoteParamList = {
  /** Opens `quoteId`, or starts a new quote. */
  Quote: { quoteId?: string; customerId?: string; vehicleId?: string } | undefined;
  Packages: undefined;
  AddOns: undefined;
};

export function renderQuoteRoutes(): ReactElement {
  return <></>;
}
