import IconFileDescription from '@tabler/icons-react-native/IconFileDescription';
import type { ReactElement } from 'react';

import { ListBody } from '@/components/layouts/list-body';
import { Card } from '@/components/ui/card';
import { useQuoteListQuery } from '@/hooks/use-quotes';
import { useRootNavigation } from '@/navigation/use-root-navigation';

import { QuoteRow } from './quote-row';

export function QuoteList(): ReactElement {
  const navigation = useRootNavigation();
  const createAction = { label: 'New quote', onPress: () => navigation.navigate('Quote') };

  return (
    <ListBody
      query={useQuoteListQuery()}
      getKey={(quote) => quote.id}
      renderItem={(quote) => (
        <Card variant="row">
          <QuoteRow quote={quote} />
        </Card>
      )}
      emptyState={{ icon: IconFileDescription, title: 'No quotes yet', action: createAction }}
      createAction={createAction}
    />
  );
}
