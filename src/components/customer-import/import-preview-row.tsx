import type { ReactElement } from 'react';

import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/flex';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { VEHICLE_SIZE_LABELS } from '@/constants/labels';
import { parseLocalDate } from '@/domain/local-date';
import type { DuplicateCustomer } from '@/services/customer-import/find-duplicates';
import type { ImportedCustomer } from '@/services/customer-import/merge-customer-rows';
import type { SkippedRow } from '@/services/customer-import/read-customer-row';
import { summarizeVehicles } from '@/utils/describe-vehicle';
import { formatDate } from '@/utils/format-date';
import { joinDetails } from '@/utils/format-text';

export type PreviewItem = ImportedCustomer | DuplicateCustomer | SkippedRow;

interface RowContent {
  title: string;
  detailLines: string[];
  warnings: string[];
}

function describeItem(item: PreviewItem): RowContent {
  if ('reason' in item) return { title: item.text, detailLines: [], warnings: [item.reason] };

  const contactLine = joinDetails([item.phone, item.email]);
  if ('existingCustomer' in item) {
    return {
      title: item.name,
      detailLines: [contactLine, `Already here as ${item.existingCustomer.name}`],
      warnings: [],
    };
  }

  const [onlyVehicle] = item.vehicles.length === 1 ? item.vehicles : [];
  const vehicleLine = joinDetails([
    summarizeVehicles(item.vehicles),
    onlyVehicle && VEHICLE_SIZE_LABELS[onlyVehicle.size],
  ]);
  const visitLine =
    item.lastVisitOn === null ? '' : `Last visit ${formatDate(parseLocalDate(item.lastVisitOn))}`;

  return {
    title: item.name,
    detailLines: [contactLine, item.address, vehicleLine, visitLine],
    warnings: item.warnings,
  };
}

export function ImportPreviewRow({ item }: { item: PreviewItem }): ReactElement {
  const { title, detailLines, warnings } = describeItem(item);
  const detailText = detailLines.filter(Boolean).join('\n');

  return (
    <Card>
      <Column gap="xs">
        <Row align="flex-start">
          <Column fill>
            <Text weight="semibold">{title}</Text>
          </Column>
          <Text size="sm" color="secondaryText">
            Row {item.rowNumber}
          </Text>
        </Row>
        {detailText !== '' && (
          <Text size="sm" color="secondaryText">
            {detailText}
          </Text>
        )}
        {warnings.map((warning) => (
          <Notice key={warning} tone="warning" message={warning} />
        ))}
      </Column>
    </Card>
  );
}
