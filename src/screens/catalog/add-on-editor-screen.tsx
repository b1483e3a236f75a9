import type { ReactElement } from 'react';

import { AddOnForm } from '@/components/catalog/add-on-form';
import { QueryScreen } from '@/components/layouts/query-content';
import { useAddOnQuery } from '@/hooks/use-catalog';
import type { RootScreenProps } from '@/navigation/route-types';

export function AddOnEditorScreen({ route }: RootScreenProps<'AddOnEditor'>): ReactElement {
  return (
    <QueryScreen title="Add-on" query={useAddOnQuery(route.params?.addOnId)}>
      {(addOn) => <AddOnForm addOn={addOn ?? undefined} />}
    </QueryScreen>
  );
}
