import type { ReactElement } from 'react';

import { EditorLayout } from '@/components/layouts/editor-layout';
import { QueryScreen } from '@/components/layouts/query-content';
import { ServicePicker } from '@/components/services/service-picker';
import { TotalRow } from '@/components/services/total-row';
import { Notice } from '@/components/ui/notice';
import type { Catalog } from '@/db/repositories/catalog-repository';
import type { JobSummary } from '@/db/repositories/job-summary-repository';
import { formatMoney } from '@/domain/money';
import { calculateTotals } from '@/domain/pricing';
import { useJobWithCatalogQuery, useUpdateJobLines } from '@/hooks/use-jobs';
import { useServiceSelection } from '@/hooks/use-service-selection';
import type { RootScreenProps } from '@/navigation/route-types';
import { useRootNavigation } from '@/navigation/use-root-navigation';

const TITLE = 'Edit services';

function JobLinesForm({ job, catalog }: { job: JobSummary; catalog: Catalog }): ReactElement {
  const navigation = useRootNavigation();
  const updateLines = useUpdateJobLines(job.id);
  const form = useServiceSelection({ catalog, size: job.vehicle.size, initialLines: job.lines });
  const totals = calculateTotals(form.lines, job.taxRateMilliPercent);

  async function saveLines(): Promise<void> {
    if (!form.validateLines()) return;

    const { isSuccess } = await updateLines.run(form.lines);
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
      isDirty={form.isDirty}
      summary={summary}
      onSubmit={saveLines}
    >
      <ServicePicker form={form} />
    </EditorLayout>
  );
}

export function JobLinesScreen({ route }: RootScreenProps<'JobLines'>): ReactElement {
  return (
    <QueryScreen title={TITLE} query={useJobWithCatalogQuery(route.params.jobId)}>
      {({ job, catalog }) => <JobLinesForm job={job} catalog={catalog} />}
    </QueryScreen>
  );
}
