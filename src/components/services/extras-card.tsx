import IconCirclePlus from '@tabler/icons-react-native/IconCirclePlus';
import IconDiscount from '@tabler/icons-react-native/IconDiscount';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/flex';
import { OptionRow } from '@/components/ui/option-row';
import { SectionCard } from '@/components/ui/section-card';
import { ValueRow } from '@/components/ui/value-row';
import type { AddOn } from '@/db/schema/catalog-tables';
import { formatMoney } from '@/domain/money';
import type { LineKind } from '@/domain/pricing';
import { addBlankDraft, findCatalogDraft, toggleAddOn } from '@/domain/service-selection';
import type { ServiceForm } from '@/hooks/use-service-selection';

import { LineEditor } from './line-editor';

const EXTRA_KINDS: readonly LineKind[] = ['addOn', 'travel', 'surcharge', 'discount'];

export function ExtrasCard({ form }: { form: ServiceForm }): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  const { catalog, selection } = form;

  const extraDrafts = EXTRA_KINDS.flatMap((kind) => selection.drafts.filter((draft) => draft.kind === kind));
  const listedDrafts = catalog.addOns.map(({ id }) => findCatalogDraft(selection, id));
  const editedDrafts = extraDrafts.filter((draft) => isEditing || !listedDrafts.includes(draft));
  const creditLines = form.lines.filter((line) => line.kind === 'credit');

  function formatPrice(addOn: AddOn): string {
    const line = form.lines.find(({ catalogItemId }) => catalogItemId === addOn.id);

    return formatMoney(line?.cents ?? addOn.priceCents);
  }

  return (
    <SectionCard
      icon={IconCirclePlus}
      title="Extras"
      action={isEditing ? undefined : { label: 'Edit extras', onPress: () => setIsEditing(true) }}
    >
      <Column gap="sm">
        {catalog.addOns.map((addOn) => (
          <OptionRow
            key={addOn.id}
            role="checkbox"
            title={findCatalogDraft(selection, addOn.id)?.label || addOn.name}
            value={formatPrice(addOn)}
            isSelected={findCatalogDraft(selection, addOn.id) !== undefined}
            onPress={() => form.setSelection(toggleAddOn(selection, addOn))}
          />
        ))}
        {editedDrafts.map((draft) => (
          <LineEditor
            key={draft.key}
            form={form}
            draft={draft}
            isLabelFixed={draft.kind === 'travel' && !isEditing}
          />
        ))}
        {creditLines.map((line, index) => (
          <ValueRow key={index} label={line.label} value={formatMoney(line.cents)} />
        ))}
      </Column>
      <Row align="stretch">
        <Button
          label="Surcharge"
          accessibilityLabel="Add surcharge"
          icon={IconPlus}
          variant="outline"
          fill
          onPress={() => form.setSelection(addBlankDraft(selection, 'surcharge', ''))}
        />
        <Button
          label="Discount"
          accessibilityLabel="Add discount"
          icon={IconDiscount}
          variant="outline"
          fill
          onPress={() => form.setSelection(addBlankDraft(selection, 'discount', 'Discount'))}
        />
      </Row>
    </SectionCard>
  );
}
