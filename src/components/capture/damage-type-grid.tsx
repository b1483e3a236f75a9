import type { ReactElement } from 'react';

import { OptionGrid } from '@/components/ui/option-grid';
import { DAMAGE_TYPE_LABELS } from '@/constants/labels';
import { DAMAGE_TYPES, type DamageType } from '@/domain/report';

interface DamageTypeGridProps {
  selectedType: DamageType | null;
  onSelect(type: DamageType): unknown;
}

export function DamageTypeGrid({ selectedType, onSelect }: DamageTypeGridProps): ReactElement {
  return (
    <OptionGrid
      label="Type of damage"
      values={DAMAGE_TYPES}
      getLabel={(type) => DAMAGE_TYPE_LABELS[type]}
      selectedValue={selectedType}
      onSelect={onSelect}
      columnCount={4}
      size="large"
    />
  );
}
