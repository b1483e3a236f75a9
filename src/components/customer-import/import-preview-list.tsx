import IconFileSpreadsheet from '@tabler/icons-react-native/IconFileSpreadsheet';
import { type ReactElement, useState } from 'react';

import { ReturnIntervalCard } from '@/components/customers/return-interval-card';
import { ActionFooter } from '@/components/layouts/action-footer';
import { ListBody } from '@/components/layouts/list-body';
import { Toolbar } from '@/components/layouts/list-layout';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { SegmentedControl } from '@/components/ui/segmented-control';
import type { ImportProgress } from '@/hooks/use-customer-import';
import type { ImportRequest } from '@/services/customer-import/import-customers';
import type { ImportPreview } from '@/services/customer-import/preview-import';
import { formatCount } from '@/utils/format-text';

import { ImportPreviewRow, type PreviewItem } from './import-preview-row';
import { ImportProgressBar } from './import-progress-bar';

interface ImportPreviewListProps {
  preview: ImportPreview;
  progress: ImportProgress | null;
  onImport(request: ImportRequest): unknown;
  onChooseFile(): unknown;
}

const SECTIONS = ['newCustomers', 'duplicates', 'skippedRows'] as const;
type Section = (typeof SECTIONS)[number];

const SECTION_TEXT: Record<Section, { label: string; emptyTitle: string }> = {
  newCustomers: { label: 'New', emptyTitle: 'No new customers in this file' },
  duplicates: { label: 'Duplicates', emptyTitle: 'No duplicates' },
  skippedRows: { label: 'Skipped', emptyTitle: 'No rows were skipped' },
};

const DEFAULT_RETURN_INTERVAL_DAYS = 90;

export function ImportPreviewList({
  preview,
  progress,
  onImport,
  onChooseFile,
}: ImportPreviewListProps): ReactElement {
  const [section, setSection] = useState<Section>('newCustomers');
  const [returnIntervalDays, setReturnIntervalDays] = useState<number | null>(DEFAULT_RETURN_INTERVAL_DAYS);
  const customers = preview.newCustomers;
  const hasLastVisits = customers.some((customer) => customer.lastVisitOn !== null);
  const hasIgnoredColumns = preview.ignoredColumns.length > 0;

  const listHeader = (
    <>
      {hasIgnoredColumns && (
        <Notice message={`Columns that won’t be imported: ${preview.ignoredColumns.join(', ')}`} />
      )}
      {hasLastVisits && (
        <ReturnIntervalCard
          days={returnIntervalDays}
          description="For customers with a last visit"
          onChange={setReturnIntervalDays}
        />
      )}
    </>
  );
  const primaryAction =
    customers.length === 0
      ? { label: 'Choose another file', onPress: onChooseFile }
      : {
          label: `Import ${formatCount(customers.length, 'customer')}`,
          onPress: () => onImport({ customers, returnIntervalDays }),
        };

  return (
    <>
      <Toolbar>
        <SegmentedControl<Section>
          label="Preview"
          values={SECTIONS}
          getLabel={(value) => `${SECTION_TEXT[value].label} (${preview[value].length})`}
          selectedValue={section}
          onSelect={setSection}
        />
      </Toolbar>
      <ListBody<PreviewItem>
        key={section}
        query={{ data: preview[section], error: null, refetch: onChooseFile }}
        getKey={(item) => String(item.rowNumber)}
        renderItem={(item) => <ImportPreviewRow item={item} />}
        listHeader={section === 'newCustomers' && (hasLastVisits || hasIgnoredColumns) && listHeader}
        emptyState={{ icon: IconFileSpreadsheet, title: SECTION_TEXT[section].emptyTitle }}
      />
      <ActionFooter>
        {progress ? <ImportProgressBar {...progress} /> : <Button {...primaryAction} />}
      </ActionFooter>
    </>
  );
}
