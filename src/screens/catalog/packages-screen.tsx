import IconSparkles from '@tabler/icons-react-native/IconSparkles';
import type { ReactElement } from 'react';

import { PackageSummaryCard } from '@/components/catalog/package-summary-card';
import { ListLayout } from '@/components/layouts/list-layout';
import { useCatalogQuery } from '@/hooks/use-catalog';
import type { RootScreenProps } from '@/navigation/route-types';

export function PackagesScreen({ navigation }: RootScreenProps<'Packages'>): ReactElement {
  const { data, error, refetch } = useCatalogQuery();
  const createAction = { label: 'New package', onPress: () => navigation.navigate('PackageEditor') };

  return (
    <ListLayout
      title="Packages"
      query={{ data: data?.packages, error, refetch }}
      getKey={(servicePackage) => servicePackage.id}
      renderItem={(servicePackage) => (
        <PackageSummaryCard
          servicePackage={servicePackage}
          onPress={() => navigation.navigate('PackageEditor', { packageId: servicePackage.id })}
        />
      )}
      emptyState={{ icon: IconSparkles, title: 'No packages yet', action: createAction }}
      createAction={createAction}
    />
  );
}
