import type { ReactElement } from 'react';

import { QueryContent } from '@/components/layouts/query-content';
import { Column } from '@/components/ui/flex';
import { Text } from '@/components/ui/text';
import { formatMoney } from '@/domain/money';
import { useQuoteQuery } from '@/hooks/use-quotes';
import { formatDuration } from '@/utils/format-date';
import { formatVehicleName, getFirstName } from '@/utils/format-text';

import { QuoteLinesCard } from './quote-lines-card';

/** What the customer reads before signing a quote. */
export function QuoteReview({ quoteId }: { quoteId: string }): ReactElement {
  return (
    <QueryContent query={useQuoteQuery(quoteId)}>
      {({ customer, vehicle, totals, durationMinutes }) => (
        <>
          <Column gap="xs">
            <Text role="heading" size="xl" weight="bold">
              {`${getFirstName(customer.name)}, your quote is ${formatMoney(totals.totalCents)}`}
            </Text>
            <Text color="secondaryText">
              {`For your ${formatVehicleName(vehicle)}. The work takes about ${formatDuration(durationMinutes)}.`}
            </Text>
          </Column>
          <QuoteLinesCard totals={totals} />
        </>
      )}
    </QueryContent>
  );
}
