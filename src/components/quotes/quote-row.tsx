import type { ReactElement } from 'react';

import { Column } from '@/components/ui/flex';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { QUOTE_STATUS_LABELS } from '@/constants/labels';
import type { QuoteSummary } from '@/db/repositories/quote-repository';
import { formatMoney } from '@/domain/money';
import { useRootNavigation } from '@/navigation/use-root-navigation';
import { formatDate } from '@/utils/format-date';
import { formatVehicleName, joinDetails } from '@/utils/format-text';

import { QuoteStatusBadge } from './quote-status-badge';

interface QuoteRowProps {
  quote: QuoteSummary;
  /** For a list that belongs to one customer. */
  isCustomerHidden?: boolean;
}

/** A row, without a card, that opens the quote. */
export function QuoteRow({ quote, isCustomerHidden = false }: QuoteRowProps): ReactElement {
  const navigation = useRootNavigation();
  const vehicleName = formatVehicleName(quote.vehicle);
  const date = formatDate(quote.createdAt);
  const total = formatMoney(quote.totals.totalCents);
  const title = isCustomerHidden ? vehicleName : quote.customer.name;
  const subtitle = isCustomerHidden ? date : joinDetails([vehicleName, date]);

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      accessibilityLabel={`Quote for ${title}`}
      accessibilityHint={joinDetails([subtitle, total, QUOTE_STATUS_LABELS[quote.status]])}
      onPress={() => navigation.navigate('Quote', { quoteId: quote.id })}
      trailing={
        <Column gap="xs" align="flex-end">
          <Text weight="semibold">{total}</Text>
          <QuoteStatusBadge status={quote.status} />
        </Column>
      }
    />
  );
}
