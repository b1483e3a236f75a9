import type { ReactElement } from 'react';

import { PackageForm } from '@/components/catalog/package-form';
import { QueryScreen } from '@/components/layouts/query-content';
import { usePackageQuery } from '@/hooks/use-catalog';
import type { RootScreenProps } from '@/navigation/route-types';

export function PackageEditorScreen({ route }: RootScreenProps<'PackageEditor'>): ReactElement {
  return (
    <QueryScreen title="Package" query={usePackageQuery(route.params?.packageId)}>
      {(servicePackage) => <PackageForm servicePackage={servicePackage ?? undefined} />}
    </QueryScreen>
  );
}
