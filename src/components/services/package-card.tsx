import IconSparkles from '@tabler/icons-react-native/IconSparkles';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/flex';
import { OptionRow } from '@/components/ui/option-row';
import { SectionCard } from '@/components/ui/section-card';
import type { ServicePackage } from '@/db/schema/catalog-tables';
import { formatMoney } from '@/domain/money';
import { findCatalogDraft, getPackagePriceCents, selectPackage } from '@/domain/service-selection';
import type { ServiceForm } from '@/hooks/use-service-selection';
import { useRootNavigation } from '@/navigation/use-root-navigation';
import { formatDuration } from '@/utils/format-date';

import { LineEditor } from './line-editor';

export function PackageCard({ form }: { form: ServiceForm }): ReactElement {
  const navigation = useRootNavigation();
  const [isEditing, setIsEditing] = useState(false);
  const { catalog, selection, size } = form;

  const packageDrafts = selection.drafts.filter((draft) => draft.kind === 'package');
  const listedDrafts = catalog.packages.map(({ id }) => findCatalogDraft(selection, id));
  // A line without a row in the catalog is visible only as its fields.
  const editedDrafts = packageDrafts.filter((draft) => isEditing || !listedDrafts.includes(draft));
  const editAction = { label: 'Edit price', onPress: () => setIsEditing(true) };

  function formatPrice(servicePackage: ServicePackage): string {
    const line = form.lines.find(({ catalogItemId }) => catalogItemId === servicePackage.id);
    const price = formatMoney(line?.cents ?? getPackagePriceCents(servicePackage, size));

    return size ? price : `From ${price}`;
  }

  return (
    <SectionCard
      icon={IconSparkles}
      title="Package"
      action={size && editedDrafts.length < packageDrafts.length ? editAction : undefined}
    >
      <Column gap="sm">
        {catalog.packages.map((servicePackage) => (
          <OptionRow
            key={servicePackage.id}
            role="radio"
            title={findCatalogDraft(selection, servicePackage.id)?.label || servicePackage.name}
            subtitle={formatDuration(servicePackage.durationMinutes)}
            value={formatPrice(servicePackage)}
            isSelected={findCatalogDraft(selection, servicePackage.id) !== undefined}
            onPress={() => form.setSelection(selectPackage(selection, servicePackage, size))}
          />
        ))}
        {editedDrafts.map((draft) => (
          <LineEditor key={draft.key} form={form} draft={draft} />
        ))}
        {catalog.packages.length === 0 && (
          <Button label="Set up packages" variant="outline" onPress={() => navigation.navigate('Packages')} />
        )}
      </Column>
    </SectionCard>
  );
}
