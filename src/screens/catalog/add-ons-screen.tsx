import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
import IconCirclePlus from '@tabler/icons-react-native/IconCirclePlus';
import type { ReactElement } from 'react';

import { ListLayout } from '@/components/layouts/list-layout';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { formatMoney } from '@/domain/money';
import { useCatalogQuery } from '@/hooks/use-catalog';
import type { RootScreenProps } from '@/navigation/route-types';

export function AddOnsScreen({ navigation }: RootScreenProps<'AddOns'>): ReactElement {
  const { data, error, refetch } = useCatalogQuery();
  const createAction = { label: 'New add-on', onPress: () => navigation.navigate('AddOnEditor') };

  return (
    <ListLayout
      title="Add-ons"
      query={{ data: data?.addOns, error, refetch }}
      getKey={(addOn) => addOn.id}
      renderItem={(addOn) => (
        <Card variant="row">
          <ListRow
            title={addOn.name}
            accessibilityHint={formatMoney(addOn.priceCents)}
            trailing={
              <>
                <Text weight="semibold">{formatMoney(addOn.priceCents)}</Text>
                <Icon icon={IconChevronRight} color="secondaryText" />
              </>
            }
            onPress={() => navigation.navigate('AddOnEditor', { addOnId: addOn.id })}
          />
        </Card>
      )}
      emptyState={{ icon: IconCirclePlus, title: 'No add-ons yet', action: createAction }}
      createAction={createAction}
    />
  );
}
