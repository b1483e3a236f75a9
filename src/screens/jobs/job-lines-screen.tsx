import { type ReactElement, useState } from 'react';

import { VehiclePickerCard } from '@/components/customers/vehicle-picker-card';
import { EditorLayout } from '@/components/layouts/editor-layout';
import { QueryScreen } from '@/components/layouts/query-content';
import { ServicePicker } from '@/components/services/service-picker';
import { TotalRow } from '@/components/services/total-row';
import { Notice } from '@/components/ui/notice';
import { getDurationMinutes } from '@/domain/job-time';
import { formatMoney } from '@/domain/money';
import { calculateTotals } from '@/domain/pricing';
import { type JobWithCatalog, useJobWithCatalogQuery, useUpdateJobOrder } from '@/hooks/use-jobs';
import { useServiceSelection } from '@/hooks/use-service-selection';
import type { RootScreenProps } from '@/navigation/route-types';
import { useRootNavigation } from '@/navigation/use-root-navigation';

const TITLE = 'Edit services';

function JobLinesForm({ job, catalog, isCheckedIn }: JobWithCatalog): ReactElement {
  const navigation = useRootNavigation();
  const updateOrder = useUpdateJobOrder(job.id);
  const [vehicle, setVehicle] = useState(job.vehicle);
  const form = useServiceSelection({
    catalog,
    size: vehicle.size,
    initialLines: job.lines,
    initialDurationMinutes: getDurationMinutes(job),
  });
  const totals = calculateTotals(form.lines, job.taxRateMilliPercent);

  async function saveOrder(): Promise<void> {
    if (!form.validateLines()) return;

    const { isSuccess } = await updateOrder.run({
      vehicleId: vehicle.id,
      lines: form.lines,
      durationMinutes: form.durationMinutes,
    });
    if (isSuccess) navigation.goBack();
  }

  const summary = (
    <>
      {totals.totalCents < job.paidCents && (
        <Notice tone="warning" message={`This is less than the ${formatMoney(job.paidCents)} already paid`} />
      )}
      <TotalRow totals={totals} />
    </>
  );

  return (
    <EditorLayout
      title={TITLE}
      subtitle={job.customer.name}
      isDirty={form.isDirty || vehicle.id !== job.vehicleId}
      summary={summary}
      onSubmit={saveOrder}
    >
      {!isCheckedIn && (
        <VehiclePickerCard vehicleId={vehicle.id} onChange={(selection) => setVehicle(selection.vehicle)} />
      )}
      <ServicePicker form={form} />
    </EditorLayout>
  );
}

export function JobLinesScreen({ route }: RootScreenProps<'JobLines'>): ReactElement {
  return (
    <QueryScreen title={TITLE} query={useJobWithCatalogQuery(route.params.jobId)}>
      {(jobWithCatalog) => <JobLinesForm {...jobWithCatalog} />}
    </QueryScreen>
  );
}
