import type { ReactElement } from 'react';

import { QueryScreen } from '@/components/layouts/query-content';
import { QuoteBuilder } from '@/components/quotes/quote-builder';
import { QuoteDetail } from '@/components/quotes/quote-detail';
import { isQuoteEditable } from '@/domain/quote';
import { useQuoteSourceQuery } from '@/hooks/use-quotes';
import type { RootScreenProps } from '@/navigation/route-types';

export function QuoteScreen({ route, navigation }: RootScreenProps<'Quote'>): ReactElement {
  const target = route.params ?? {};

  return (
    <QueryScreen title="Quote" query={useQuoteSourceQuery(target)}>
      {(source) =>
        source.quote && !isQuoteEditable(source.quote.status) ? (
          <QuoteDetail quote={source.quote} />
        ) : (
          <QuoteBuilder
            source={source}
            customerId={target.customerId}
            onSaved={(quoteId) => navigation.setParams({ quoteId })}
          />
        )
      }
    </QueryScreen>
  );
}
