import type { ReactElement } from 'react';

import { VehiclePickerCard } from '@/components/customers/vehicle-picker-card';
import { JobDetailsCard } from '@/components/jobs/job-details-card';
import { OverlapNotice } from '@/components/jobs/overlap-notice';
import { StartTimeFields } from '@/components/jobs/start-time-fields';
import { EditorLayout } from '@/components/layouts/editor-layout';
import { QueryScreen } from '@/components/layouts/query-content';
import { ServicePicker } from '@/components/services/service-picker';
import { TotalRow } from '@/components/services/total-row';
import { Card } from '@/components/ui/card';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useNewJobDefaultsQuery } from '@/hooks/use-booking';
import { useNewJobForm } from '@/hooks/use-new-job-form';
import type { RootScreenProps } from '@/navigation/route-types';
import type { NewJobDefaults } from '@/services/jobs/new-job-defaults';

function NewJobForm({ title, defaults }: { title: string; defaults: NewJobDefaults }): ReactElement {
  const form = useNewJobForm(defaults);

  return (
    <EditorLayout
      title={title}
      isDirty={form.isDirty}
      summary={<TotalRow totals={form.totals} />}
      submitLabel={form.startsNow ? 'Start job' : 'Book'}
      onSubmit={form.submitForm}
    >
      <VehiclePickerCard
        vehicleId={form.vehicleId}
        customerId={defaults.customerId}
        error={form.vehicleError}
        onChange={form.selectVehicle}
      />
      <Card>
        <SegmentedControl
          label="When"
          values={[true, false]}
          getLabel={(startsNow) => (startsNow ? 'Start now' : 'Pick a time')}
          selectedValue={form.startsNow}
          onSelect={form.setStartsNow}
        />
        {!form.startsNow && <StartTimeFields range={form.range} onChange={form.setStartAt} />}
        {/* Once saved, the new job would be reported as overlapping itself. */}
        {!form.isSubmitting && <OverlapNotice range={form.range} />}
      </Card>
      <ServicePicker form={form.serviceForm} />
      <JobDetailsCard control={form.detailsControl} />
    </EditorLayout>
  );
}

export function NewJobScreen({ route }: RootScreenProps<'NewJob'>): ReactElement {
  const origin = route.params ?? {};
  const title = origin.sourceJobId ? 'Book again' : 'New job';

  return (
    <QueryScreen title={title} query={useNewJobDefaultsQuery(origin)}>
      {(defaults) => <NewJobForm title={title} defaults={defaults} />}
    </QueryScreen>
  );
}
